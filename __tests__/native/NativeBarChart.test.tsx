import { fireEvent, render, screen } from '@testing-library/react-native';
import { TouchableOpacity } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { NativeBarChart } from '../../src/native/NativeBarChart';

// The chart starts animations whose timers would otherwise fire after teardown.
jest.useFakeTimers();

const onSelect = jest.fn();

function renderChart(values: (number | null)[]) {
  const bars = values.map((value, index) => ({
    label: `M${index}`,
    accessibilityLabel: `Month ${index}: ${value}`,
    value,
  }));
  render(<NativeBarChart bars={bars} selectedIndex={0} onSelect={onSelect} />);
  fireEvent(screen.getByRole('img'), 'layout', {
    nativeEvent: { layout: { width: 300 } },
  });
}

function getChartProps() {
  return screen.UNSAFE_getByType(BarChart).props;
}

it('draws the label of each bar, gaps included', () => {
  renderChart([80, null]);

  expect(screen.getByRole('img')).toHaveTextContent('M0M1');
});

it('describes all bars to screen readers', () => {
  renderChart([80, 40]);

  expect(screen.getByRole('img')).toHaveAccessibleName(
    'Month 0: 80, Month 1: 40',
  );
});

it('draws a thin bar for zero and no bar for a gap', () => {
  renderChart([80, 0, null]);

  expect(getChartProps().data).toMatchObject([
    { value: 80 },
    { value: 1 },
    { value: 0 },
  ]);
});

it('keeps the scale positive when no value is above zero', () => {
  renderChart([0, null]);

  expect(getChartProps().maxValue).toBe(1);
});

it('divides the measured width among the bars', () => {
  renderChart([10, 20, 30]);

  const { barWidth, spacing } = getChartProps();
  expect(barWidth + spacing).toBe(100);
});

it('highlights the selected bar', () => {
  renderChart([10, 20]);

  expect(getChartProps().data).toMatchObject([
    { frontColor: '#1D4ED8' },
    { frontColor: '#898C92' },
  ]);
});

it('reports the index of each pressed bar', () => {
  renderChart([10, 20]);

  screen
    .UNSAFE_getAllByType(TouchableOpacity)
    .forEach(bar => fireEvent.press(bar));

  expect(onSelect.mock.calls).toEqual([[0], [1]]);
});
