import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function NoticeButton({
  unreadCount = 0,
}: {
  unreadCount: number | undefined;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="bell-outline"
      label={
        unreadCount > 0
          ? t('notices.unreadLabel', { unreadCount })
          : t('titles.Notices')
      }
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notices')}
    />
  );
}
