import { useTranslation } from 'react-i18next';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextBox } from './TextBox';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextBox
      label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      leading={<Icon name="magnify" />}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            label={t('common.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
