import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePendingMemberCount } from '../../../../hooks';
import { SettingsRow } from '../SettingsRow';

export function MembersRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pendingMemberCount = usePendingMemberCount();
  return (
    <SettingsRow
      icon="account-group-outline"
      title={t('titles.Members')}
      value={
        pendingMemberCount > 0
          ? t('settings.waiting', { total: pendingMemberCount })
          : undefined
      }
      onPress={() => navigation.navigate('Members')}
    />
  );
}
