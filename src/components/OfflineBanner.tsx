import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement, useIsOffline } from '../hooks';
import { useAppSelector } from '../store/storeHooks';
import { createThemedStyles, spacing } from '../theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Typography } from './Typography';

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
    <Row accessible role="alert" gap={8} style={styles.banner}>
      <Icon name="cloud-off-outline" size={18} color="warning" />
      <Column fill>
        <Typography variant="label" color="warning">
          {message}
        </Typography>
      </Column>
    </Row>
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
