import { useTranslation } from 'react-i18next';
import { Section } from '../../../../components';
import { useDashboardField } from '../../../../hooks';
import { EventList } from './EventList';

export function ParcelListScreen() {
  const { t } = useTranslation();
  const waitingCount = useDashboardField('waitingParcelCount');
  return (
    <EventList
      type="parcel"
      summary={
        typeof waitingCount === 'number' && (
          <Section
            title={
              waitingCount > 0
                ? t('events.parcelsWaiting', { count: waitingCount })
                : t('events.parcel.emptyTitle')
            }
          />
        )
      }
    />
  );
}
