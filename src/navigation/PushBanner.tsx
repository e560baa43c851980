import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { PushData } from '../api/generatedSchemas';
import { Card, Column, IconButton, IconDisc, ListRow } from '../components';
import { useAnnouncement, useDashboardField } from '../hooks';
import { useAppDispatch, useAppSelector } from '../store/storeHooks';
import { setPushMessage } from '../store/toastSlice';
import { shadows, spacing } from '../theme';
import { featureAppearances, type Appearance } from '../utils/appearances';

const displayDurationMs = 8_000;

const appearances: Record<PushData['type'], Appearance> = {
  parcel: featureAppearances.parcel,
  visitor: featureAppearances.visitorImage,
  emergency: featureAppearances.emergency,
  notice: { icon: 'bullhorn-outline', tone: 'brand' },
  booking: { icon: 'calendar-remove-outline', tone: 'warning' },
};

const listRouteNames = {
  parcel: 'Parcels',
  visitor: 'VisitorImages',
  emergency: 'Emergencies',
  booking: 'Bookings',
} as const;

export function PushBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const message = useAppSelector(state => state.toasts.pushMessage);
  const [displayedEmergency] =
    useDashboardField('unacknowledgedEmergencies') ?? [];

  // This banner would cover an EmergencyBanner for the same event.
  useEffect(() => {
    if (message && message.data.id === displayedEmergency?.id) {
      dispatch(setPushMessage(null));
    }
  }, [dispatch, message, displayedEmergency]);

  useAnnouncement(message ? `${message.title}. ${message.body}` : undefined);
  useEffect(() => {
    if (!message) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(setPushMessage(null)),
      displayDurationMs,
    );
    return () => clearTimeout(timer);
  }, [dispatch, message]);

  function openItem({ type, id }: PushData) {
    dispatch(setPushMessage(null));
    if (type === 'notice') {
      navigation.navigate('NoticeDetail', { noticeId: id });
    } else {
      navigation.navigate(listRouteNames[type]);
    }
  }

  if (!message) {
    return null;
  }
  return (
    <Card style={[styles.banner, { top: insets.top }]}>
      <Column fill>
        <ListRow
          leading={<IconDisc {...appearances[message.data.type]} />}
          title={message.title}
          subtitle={message.body}
          trailing={null}
          onPress={() => openItem(message.data)}
        />
      </Column>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t('common.close')}
        onPress={() => dispatch(setPushMessage(null))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: spacing.card,
    right: spacing.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    marginTop: 6,
    padding: 0,
    boxShadow: shadows.floating,
  },
});
