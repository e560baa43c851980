import { useTranslation } from 'react-i18next';
import { EmptyState, Grid, QueryList, Section } from '../../../components';
import { useColumnCount, useDashboard, useLocale } from '../../../hooks';
import { groupDevicesByRoom } from '../../../utils/groupDevicesByRoom';
import { DashboardSummary } from './DashboardSummary';
import { DeviceTile } from './DeviceTile';

export function DashboardScreen() {
  const { t } = useTranslation();
  const locale = useLocale();
  const columnCount = useColumnCount(120, 2);
  const query = useDashboard();
  const dashboard = query.currentData;

  return (
    <QueryList
      query={query}
      items={groupDevicesByRoom(dashboard?.devices ?? [], locale)}
      header={dashboard && <DashboardSummary dashboard={dashboard} />}
      emptyState={
        dashboard?.deviceSyncPending ? (
          <EmptyState
            icon="sync"
            title={t('dashboard.syncingTitle')}
            message={t('dashboard.syncingMessage')}
          />
        ) : (
          <EmptyState
            icon="home-outline"
            title={t('dashboard.noDevicesTitle')}
            message={t('dashboard.noDevicesMessage')}
          />
        )
      }
      renderItem={room => (
        <Section title={room.name}>
          <Grid columnCount={columnCount}>
            {room.devices.map(device => (
              <DeviceTile key={device.id} device={device} />
            ))}
          </Grid>
        </Section>
      )}
    />
  );
}
