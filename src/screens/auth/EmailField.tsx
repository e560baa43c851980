import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { TextField, type TextFieldProps } from '../../components';

export function EmailField<Values extends FieldValues>(
  fieldProps: Omit<TextFieldProps<Values>, 'label'>,
) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('auth.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
