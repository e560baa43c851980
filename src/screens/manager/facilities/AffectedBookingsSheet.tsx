import { useTranslation } from 'react-i18next';
import type { FacilityUpdateResult } from '../../../api';
import {
  BottomSheet,
  InlineMessage,
  ListRow,
  RowGroup,
  SubmitButton,
} from '../../../components';
import { useFormatters, type FormSubmitAction } from '../../../hooks';

interface AffectedBookingsSheetProps {
  bookings: FacilityUpdateResult['affectedBookings'];
  confirmAction: FormSubmitAction;
  onClose: () => void;
}

export function AffectedBookingsSheet({
  bookings,
  confirmAction,
  onClose,
}: AffectedBookingsSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <BottomSheet
      title={t('facilityEditor.affectedTitle', { count: bookings.length })}
      onClose={onClose}
      footer={
        <SubmitButton
          variant="danger"
          label={t('facilityEditor.saveAndCancel')}
          action={confirmAction}
        />
      }
    >
      <InlineMessage
        tone="warning"
        icon="alert-outline"
        title={t('facilityEditor.affectedMessage')}
      />
      <RowGroup>
        {bookings.map(booking => (
          <ListRow
            key={booking.id}
            title={t('household.address', booking)}
            subtitle={formatDateTime(booking.start)}
          />
        ))}
      </RowGroup>
    </BottomSheet>
  );
}
