import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { FacilityUpdateResult } from '../../../api';
import {
  BottomSheetFrame,
  InlineMessage,
  SubmitButton,
  TitleRow,
} from '../../../components';
import { useFormatters, type FormSubmitAction } from '../../../hooks';
import { spacing } from '../../../theme';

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
    <BottomSheetFrame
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
      <FlatList
        tabIndex={0}
        data={bookings}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <InlineMessage
            tone="warning"
            icon="alert-outline"
            title={t('facilityEditor.affectedMessage')}
          />
        }
        renderItem={({ item: { building, unit, start } }) => (
          <TitleRow
            titleVariant="rowTitle"
            title={t('household.address', { building, unit })}
            subtitle={formatDateTime(start)}
          />
        )}
      />
    </BottomSheetFrame>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.card, padding: spacing.gutter, paddingTop: 0 },
});
