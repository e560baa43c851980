import { useTranslation } from 'react-i18next';
import { api, type Booking } from '../../../../api';
import {
  Card,
  InlineMessage,
  StatusBadge,
  TitleRow,
  WriteButton,
} from '../../../../components';
import { useConfirmedAction, useFormatters } from '../../../../hooks';
import { joinDetails } from '../../../../utils/text';

export function BookingCard({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const { formatDay, formatTimeRange } = useFormatters();
  const periodText = joinDetails([
    formatDay(booking.start),
    formatTimeRange(booking.start, booking.end),
  ]);
  const [cancelBooking] = api.useCancelBookingMutation();
  const cancelAction = useConfirmedAction(
    {
      title: t('bookings.cancelTitle'),
      message: joinDetails([booking.facilityName, periodText]),
      confirmLabel: t('bookings.cancel'),
      cancelLabel: t('common.keep'),
      isDestructive: true,
    },
    () => cancelBooking({ bookingId: booking.id }).unwrap(),
  );

  return (
    <Card>
      <TitleRow
        title={booking.facilityName}
        subtitle={periodText}
        trailing={
          <StatusBadge
            tone={booking.status === 'booked' ? 'success' : 'brand'}
            label={t(`bookings.statuses.${booking.status}`)}
          />
        }
      />
      {booking.cancelledByManager && (
        <InlineMessage
          tone="warning"
          title={t('bookings.cancelledByManager')}
        />
      )}
      {booking.isCancellable && (
        <WriteButton
          variant="tinted"
          isCompact
          label={t('bookings.cancel')}
          action={cancelAction}
        />
      )}
    </Card>
  );
}
