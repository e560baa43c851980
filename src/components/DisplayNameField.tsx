import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../api';
import { TextField, type TextFieldProps } from './TextField';

export function DisplayNameField<Values extends FieldValues>(
  fieldProps: Omit<TextFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('titles.DisplayName')}
      hint={t('auth.displayNameHint')}
      characterLimit={inputLimits.displayNameLength}
      textContentType="nickname"
      {...fieldProps}
    />
  );
}
