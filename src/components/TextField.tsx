import { useController, type FieldValues } from 'react-hook-form';
import type { FieldProps } from './ControlFields';
import { LabeledTextBox, type LabeledTextBoxProps } from './LabeledTextBox';

export type TextFieldProps<Values extends FieldValues> = FieldProps<Values> &
  LabeledTextBoxProps;

export function TextField<Values extends FieldValues>({
  control,
  name,
  ...boxProps
}: TextFieldProps<Values>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <LabeledTextBox
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      errorMessage={fieldState.error?.message}
      {...boxProps}
    />
  );
}
