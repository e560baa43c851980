import { StyleSheet, View } from 'react-native';
import { radii, useThemeColors, type ColorName } from '../theme';

interface ProgressBarProps {
  label: string;
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'brand',
}: ProgressBarProps) {
  const colors = useThemeColors();
  const percent = Math.round(Math.min(1, fraction) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.brandTint }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.round },
});
