import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { api } from '../api';
import {
  useAnnouncement,
  useDashboardField,
  useFormatters,
  useLocale,
  useWriteAction,
} from '../hooks';
import { createThemedStyles, spacing } from '../theme';
import { getRoomName } from '../utils/deviceText';
import { joinDetails } from '../utils/text';
import { Icon } from './Icon';
import { Column } from './Layout';
import { TextRow } from './TextRow';
import { Typography } from './Typography';
import { WriteButton } from './WriteButton';

/** Stays on every screen until this user has acknowledged each emergency. */
export function EmergencyBanner() {
  const { t } = useTranslation();
  const locale = useLocale();
  const styles = useStyles();
  const { formatDateTime } = useFormatters();
  const [emergency, ...otherEmergencies] =
    useDashboardField('unacknowledgedEmergencies') ?? [];
  const [markEventsRead] = api.useMarkEventsReadMutation();
  const acknowledgeAction = useWriteAction(
    async () => emergency && markEventsRead({ eventId: emergency.id }).unwrap(),
  );

  const payload =
    emergency?.payload.type === 'emergency' ? emergency.payload : undefined;
  const title = payload && t(`events.emergencyKinds.${payload.kind}`);
  useAnnouncement(title);

  if (!emergency || !payload) {
    return null;
  }
  const otherCount = otherEmergencies.length;
  return (
    <TextRow
      style={styles.banner}
      leading={<Icon name="alarm-light" size={26} color="textOnBrand" />}
      trailing={
        <WriteButton
          action={acknowledgeAction}
          variant="tinted"
          isCompact
          label={t('events.acknowledge')}
        />
      }
    >
      <Column accessible role="alert">
        <Typography variant="section" color="textOnBrand">
          {title}
        </Typography>
        <Typography variant="label" color="textOnBrand">
          {joinDetails([
            getRoomName(payload, locale),
            formatDateTime(emergency.at),
            otherCount > 0 && t('events.otherEmergencies', { otherCount }),
          ])}
        </Typography>
      </Column>
    </TextRow>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    banner: {
      paddingVertical: 12,
      paddingHorizontal: spacing.gutter,
      backgroundColor: colors.danger,
    },
  }),
);
