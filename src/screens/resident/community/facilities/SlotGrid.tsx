import { useTranslation } from 'react-i18next';
import type { FacilitySlot } from '../../../../api';
import { EmptyState, Grid } from '../../../../components';
import { useColumnCount, useFormatters } from '../../../../hooks';
import type { ColorName } from '../../../../theme';
import { SelectableCell } from './SelectableCell';

const captionColors: Partial<Record<FacilitySlot['status'], ColorName>> = {
  available: 'success',
  bookedByHousehold: 'info',
};

interface SlotGridProps {
  slots: FacilitySlot[];
  selectedStart: string | undefined;
  canBook: boolean;
  onSelect: (start: string) => void;
}

export function SlotGrid({
  slots,
  selectedStart,
  canBook,
  onSelect,
}: SlotGridProps) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const columnCount = useColumnCount(85, 4);
  const futureSlots = slots.filter(slot => slot.status !== 'past');

  if (futureSlots.length === 0) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        title={t(
          slots.length === 0
            ? 'facilities.closedOnDate'
            : 'facilities.noSlotsLeft',
        )}
        message={t('facilities.selectOtherDate')}
      />
    );
  }
  return (
    <Grid columnCount={columnCount} gap={8}>
      {futureSlots.map(({ start, status, remainingCapacity }) => {
        const caption =
          status === 'available'
            ? t('facilities.seatsLeft', { count: remainingCapacity })
            : t(`facilities.slotStatuses.${status}`);
        return (
          <SelectableCell
            key={start}
            title={formatTime(start)}
            caption={caption}
            captionColor={captionColors[status]}
            accessibilityLabel={`${formatTime(start)}, ${caption}`}
            isSelected={start === selectedStart && status === 'available'}
            isMuted={status !== 'available'}
            disabled={!canBook}
            onPress={() => onSelect(start)}
          />
        );
      })}
    </Grid>
  );
}
