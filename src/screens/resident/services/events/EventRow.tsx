import { useTranslation } from 'react-i18next';
import type { HouseholdEvent } from '../../../../api';
import { IconDisc, ListRow, StatusBadge } from '../../../../components';
import { useFormatters, useLocale } from '../../../../hooks';
import { featureAppearances } from '../../../../utils/appearances';
import { getRoomName } from '../../../../utils/deviceText';
import { joinDetails } from '../../../../utils/text';

export function EventRow({ event }: { event: HouseholdEvent }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatTime, formatDateTime } = useFormatters();
  const { payload, collectedAt, read } = event;
  const timeText = formatTime(event.at);

  switch (payload.type) {
    case 'parcel':
      return (
        <ListRow
          isUnread={!read}
          leading={
            <IconDisc
              {...featureAppearances.parcel}
              variant={collectedAt ? 'muted' : 'tinted'}
            />
          }
          title={t('events.locker', { locker: payload.locker })}
          subtitle={joinDetails([
            timeText,
            payload.carrier,
            collectedAt &&
              t('events.collectedAt', { time: formatDateTime(collectedAt) }),
          ])}
          trailing={
            !collectedAt && (
              <StatusBadge tone="warning" label={t('events.waiting')} />
            )
          }
        />
      );
    case 'vehicleEntry':
      return (
        <ListRow
          isUnread={!read}
          leading={<IconDisc {...featureAppearances.vehicleEntry} />}
          title={payload.plate}
          subtitle={t('events.enteredAt', { time: timeText })}
          trailing={
            payload.hasReservation && (
              <StatusBadge tone="success" label={t('events.reservedVehicle')} />
            )
          }
        />
      );
    case 'emergency':
      return (
        <ListRow
          isUnread={!read}
          leading={<IconDisc {...featureAppearances.emergency} />}
          title={t(`events.emergencyKinds.${payload.kind}`)}
          subtitle={joinDetails([
            timeText,
            getRoomName(payload, locale),
            read && t('events.acknowledged'),
          ])}
        />
      );
    case 'visitor':
      return null;
  }
}
