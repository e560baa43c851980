import { StyleSheet, View } from 'react-native';
import { Row, Touchable, Typography } from '../src/components';
import type { BarChartProps } from '../src/native/NativeServices';
import { useThemeColors } from '../src/theme';

const plotHeight = 160;

export function BrowserBarChart({
  bars,
  selectedIndex,
  onSelect,
}: BarChartProps) {
  const colors = useThemeColors();
  const maxValue = Math.max(...bars.map(bar => bar.value ?? 0)) || 1;
  return (
    <Row gap={6}>
      {bars.map(({ label, accessibilityLabel, value }, index) => {
        const height =
          value === null ? 0 : Math.max(2, (value / maxValue) * plotHeight);
        const backgroundColor =
          index === selectedIndex ? colors.info : colors.controlOutline;
        return (
          <Touchable
            key={label}
            aria-label={accessibilityLabel}
            onPress={() => onSelect(index)}
            style={styles.column}
          >
            <View style={[styles.bar, { height, backgroundColor }]} />
            <Typography variant="caption" align="center">
              {label}
            </Typography>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: {
    flex: 1,
    height: plotHeight + 30,
    justifyContent: 'flex-end',
    gap: 4,
  },
  bar: { borderTopLeftRadius: 4, borderTopRightRadius: 4 },
});
