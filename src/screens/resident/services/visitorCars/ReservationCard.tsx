import { useTranslation } from 'react-i18next';
import { api, type VisitorCarReservation } from '../../../../api';
import {
  Card,
  InlineMessage,
  StatusBadge,
  TitleRow,
  WriteButton,
} from '../../../../components';
import { useConfirmedAction, useFormatters } from '../../../../hooks';
import type { Tone } from '../../../../theme';
import { formatHourRange } from '../../../../utils/dateTimeFormat';
import { joinDetails } from '../../../../utils/text';

const statusTones: Record<VisitorCarReservation['status'], Tone> = {
  booked: 'info',
  entered: 'success',
  expired: 'brand',
  cancelled: 'brand',
};

export function ReservationCard({
  reservation,
}: {
  reservation: VisitorCarReservation;
}) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const { id, plate, date, fromHour, toHour, status, deliveryPending } =
    reservation;
  const periodText = joinDetails([
    formatCalendarDate(date),
    formatHourRange(fromHour, toHour),
  ]);
  const [cancelReservation] = api.useCancelReservationMutation();
  const cancelAction = useConfirmedAction(
    {
      title: t('visitorCars.cancelTitle'),
      message: joinDetails([plate, periodText]),
      confirmLabel: t('visitorCars.cancel'),
      cancelLabel: t('common.keep'),
      isDestructive: true,
    },
    () => cancelReservation({ reservationId: id }).unwrap(),
  );

  return (
    <Card>
      <TitleRow
        title={plate}
        titleVariant="heading"
        subtitle={periodText}
        trailing={
          <StatusBadge
            tone={statusTones[status]}
            label={t(`visitorCars.statuses.${status}`)}
          />
        }
      />
      {deliveryPending && (
        <InlineMessage
          tone="warning"
          icon="sync"
          title={t('visitorCars.deliveryPending')}
        />
      )}
      {status === 'booked' && (
        <WriteButton
          variant="tinted"
          isCompact
          label={t('visitorCars.cancel')}
          action={cancelAction}
        />
      )}
    </Card>
  );
}
