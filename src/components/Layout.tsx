import { StyleSheet, View, type ViewProps } from 'react-native';

interface LayoutProps extends ViewProps {
  gap?: number;
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap = 2, fill, style, ...viewProps }: LayoutProps) {
  return <View style={[{ gap }, fill && styles.fill, style]} {...viewProps} />;
}

export function Row({
  gap = 12,
  fill,
  wrap,
  style,
  ...viewProps
}: LayoutProps & { wrap?: boolean }) {
  return (
    <View
      style={[
        styles.row,
        { gap },
        fill && styles.fill,
        wrap && styles.wrap,
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  wrap: { flexWrap: 'wrap' },
});
