import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement, useIsOffline } from '../hooks';
import { useAppSelector } from '../store/storeHooks';
import { createThemedStyles, spacing } from '../theme';
import { IconLabel } from './IconLabel';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  const isOffline = useIsOffline();
  const isNetworkConnected = useAppSelector(
    state => state.connectivity.isNetworkConnected,
  );
  const message = t(
    isNetworkConnected ? 'offline.noServer' : 'offline.noNetwork',
  );
  useAnnouncement(isOffline ? message : undefined);
  if (!isOffline) {
    return null;
  }
  return (
    <IconLabel
      accessible
      role="alert"
      icon="cloud-off-outline"
      color="warning"
      text={message}
      style={styles.banner}
    />
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    banner: {
      paddingVertical: 10,
      paddingHorizontal: spacing.gutter,
      backgroundColor: colors.warningTint,
    },
  }),
);
