import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { Button } from '../components';
import { useFormatters, useLocale } from '../hooks';
import { useThemeColors } from '../theme';
import type { DateTimeInputProps } from './NativeServices';

type Mode = DateTimeInputProps['mode'];

// The picker shows a Date in the system time zone, so both conversions use local fields.
function parseValue(mode: Mode, value: string): Date {
  const [first = 0, second = 0, third = 0] = value.split(/[-:]/).map(Number);
  return mode === 'date'
    ? new Date(first, second - 1, third, 12)
    : new Date(2000, 0, 1, first, second);
}

function serializeValue(mode: Mode, date: Date): string {
  const fields =
    mode === 'date'
      ? [date.getFullYear(), date.getMonth() + 1, date.getDate()]
      : [date.getHours(), date.getMinutes()];
  return fields
    .map(field => String(field).padStart(2, '0'))
    .join(mode === 'date' ? '-' : ':');
}

export function NativeDateTimeInput({
  mode,
  label,
  value,
  minimumDate,
  onChange,
}: DateTimeInputProps) {
  const locale = useLocale();
  const colors = useThemeColors();
  const { formatCalendarDate } = useFormatters();
  const pickerProps = {
    mode,
    value: parseValue(mode, value),
    minimumDate: minimumDate ? parseValue('date', minimumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(serializeValue(mode, date)),
  };

  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        {...pickerProps}
        display="compact"
        locale={locale}
        accentColor={colors.brand}
        accessibilityLabel={label}
      />
    );
  }
  const valueText = mode === 'date' ? formatCalendarDate(value) : value;
  return (
    <Button
      variant="tinted"
      isCompact
      icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
      label={valueText}
      accessibilityLabel={`${label}, ${valueText}`}
      onPress={() =>
        DateTimePickerAndroid.open({ ...pickerProps, is24Hour: true })
      }
    />
  );
}
