import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

interface GridProps {
  columnCount: number;
  gap?: number;
  children: ReactNode;
}

/** Equal columns for a short, fixed set of children. A child with flexGrow fills the height of its row. */
export function Grid({ columnCount, gap = spacing.card, children }: GridProps) {
  // Rounded down, so that rounding in the layout engine cannot wrap the last column.
  const width = `${Math.floor(10_000 / columnCount) / 100}%` as const;
  return (
    <View style={[styles.grid, { margin: -gap / 2 }]}>
      {Children.map(children, child =>
        child ? <View style={{ width, padding: gap / 2 }}>{child}</View> : null,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
