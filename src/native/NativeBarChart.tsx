import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { textStyles, useThemeColors } from '../theme';
import type { BarChartProps } from './NativeServices';

const plotHeight = 160;
const barGap = 6;

export function NativeBarChart({
  bars,
  selectedIndex,
  onSelect,
}: BarChartProps) {
  const colors = useThemeColors();
  const [width, setWidth] = useState(0);
  const maxValue = Math.max(...bars.map(bar => bar.value ?? 0)) || 1;
  // A reading of zero keeps a thin bar, which distinguishes it from a gap.
  const minVisibleValue = maxValue / 80;
  const data = bars.map((bar, index) => ({
    label: bar.label,
    value: bar.value === null ? 0 : Math.max(bar.value, minVisibleValue),
    frontColor: index === selectedIndex ? colors.info : colors.controlOutline,
    onPress: () => onSelect(index),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={bars.map(bar => bar.accessibilityLabel).join(', ')}
      style={styles.container}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <BarChart
          data={data}
          width={width}
          height={plotHeight}
          maxValue={maxValue}
          barWidth={width / bars.length - barGap}
          spacing={barGap}
          initialSpacing={barGap / 2}
          endSpacing={0}
          barBorderTopLeftRadius={4}
          barBorderTopRightRadius={4}
          allowFontScaling={false}
          disableScroll
          hideRules
          hideYAxisText
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisColor={colors.border}
          xAxisLabelTextStyle={{
            ...textStyles.caption,
            color: colors.textSecondary,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: plotHeight + 40 },
});
