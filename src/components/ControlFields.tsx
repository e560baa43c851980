import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { useAppEnvironment } from '../hooks';
import type { DateTimeInputProps } from '../native/NativeServices';
import { formatHour } from '../utils/dateTimeFormat';
import { LabeledControl } from './LabeledControl';
import { Stepper } from './Stepper';
import { Toggle } from './Toggle';

export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
}

export function DateTimeField<Values extends FieldValues>({
  control,
  name,
  label,
  ...inputProps
}: FieldProps<Values> & Pick<DateTimeInputProps, 'mode' | 'minimumDate'>) {
  const { DateTimeInput } = useAppEnvironment().nativeServices;
  const { field, fieldState } = useController({ control, name });
  return (
    <LabeledControl label={label} errorMessage={fieldState.error?.message}>
      <DateTimeInput
        {...inputProps}
        label={label}
        value={field.value}
        onChange={field.onChange}
      />
    </LabeledControl>
  );
}

export function HourField<Values extends FieldValues>({
  control,
  name,
  label,
  min,
  max,
}: FieldProps<Values> & { min: number; max: number }) {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabeledControl label={label} errorMessage={fieldState.error?.message}>
      <Stepper
        label={label}
        value={field.value}
        min={min}
        max={max}
        formatValue={formatHour}
        onChange={field.onChange}
      />
    </LabeledControl>
  );
}

export function ToggleField<Values extends FieldValues>({
  control,
  name,
  label,
}: FieldProps<Values>) {
  const { field } = useController({ control, name });
  return (
    <LabeledControl label={label}>
      <Toggle label={label} value={field.value} onChange={field.onChange} />
    </LabeledControl>
  );
}
