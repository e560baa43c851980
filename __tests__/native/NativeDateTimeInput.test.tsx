import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Platform } from 'react-native';
import { createI18n } from '../../src/i18n/createI18n';
import { NativeDateTimeInput } from '../../src/native/NativeDateTimeInput';
import type { DateTimeInputProps } from '../../src/native/NativeServices';

const i18n = createI18n();
const onChange = jest.fn();

function renderInput(
  props: Pick<DateTimeInputProps, 'mode' | 'value' | 'minimumDate'>,
) {
  render(
    <I18nextProvider i18n={i18n}>
      <NativeDateTimeInput label="Start" onChange={onChange} {...props} />
    </I18nextProvider>,
  );
}

// In the time zone of jest.config.js, this is already 6 April in UTC.
const selectedDate = new Date(2024, 3, 5, 23, 5);
const selectionCases = [
  { mode: 'date', value: '2024-03-04', expectedValue: '2024-04-05' },
  { mode: 'time', value: '07:00', expectedValue: '23:05' },
] as const;

beforeAll(() => i18n.changeLanguage('en'));

describe('on iOS', () => {
  const getPicker = () => screen.UNSAFE_getByType(DateTimePicker);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  it('shows a date as that day in the system time zone', () => {
    renderInput({ mode: 'date', value: '2024-03-04' });

    expect(getPicker().props.value.toDateString()).toBe('Mon Mar 04 2024');
  });

  it('shows a time as that time in the system time zone', () => {
    renderInput({ mode: 'time', value: '07:05' });

    expect(getPicker().props.value.toTimeString()).toMatch(/^07:05:00/);
  });

  it.each(selectionCases)(
    'reports a selected $mode as $expectedValue',
    ({ expectedValue, ...props }) => {
      renderInput(props);

      fireEvent(screen.root, 'change', {
        nativeEvent: { timestamp: selectedDate.getTime() },
      });

      expect(onChange).toHaveBeenCalledWith(expectedValue);
    },
  );
});

describe('on Android', () => {
  const openDialogSpy = jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockReturnValue();

  function openDialog() {
    fireEvent.press(screen.getByRole('button'));
    return openDialogSpy.mock.lastCall?.[0];
  }

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  it('shows the formatted date on a button', () => {
    renderInput({ mode: 'date', value: '2024-03-04' });

    expect(screen.getByRole('button')).toHaveAccessibleName(
      'Start, Mon, Mar 4, 2024',
    );
  });

  it('opens the dialog with the value and the minimum date', () => {
    renderInput({
      mode: 'date',
      value: '2024-03-04',
      minimumDate: '2024-03-01',
    });

    const dialogOptions = openDialog();

    expect(dialogOptions?.value.toDateString()).toBe('Mon Mar 04 2024');
    expect(dialogOptions?.minimumDate?.toDateString()).toBe('Fri Mar 01 2024');
  });

  it.each(selectionCases)(
    'reports a confirmed $mode as $expectedValue',
    ({ expectedValue, ...props }) => {
      renderInput(props);
      const nativeEvent = { timestamp: selectedDate.getTime(), utcOffset: 0 };

      openDialog()?.onValueChange?.({ nativeEvent }, selectedDate);

      expect(onChange).toHaveBeenCalledWith(expectedValue);
    },
  );
});
