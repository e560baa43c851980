import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import {
  Card,
  ControlLogRow,
  NotFoundState,
  QueryContent,
  RowGroup,
  ScrollScreen,
  Section,
  Typography,
} from '../../../components';
import { useDashboard, useFormatters } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routeParams';
import { DevicePanel } from './DevicePanel';

export function DeviceDetailScreen({ route }: ScreenProps<'DeviceDetail'>) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const { deviceId } = route.params;
  const dashboardQuery = useDashboard();
  const historyQuery = api.useListDeviceHistoryQuery({ deviceId });
  const device = dashboardQuery.currentData?.devices.find(
    ({ id }) => id === deviceId,
  );

  if (!device) {
    return <NotFoundState />;
  }
  return (
    <ScrollScreen
      onRefresh={() =>
        Promise.all([dashboardQuery.refetch(), historyQuery.refetch()])
      }
    >
      <DevicePanel device={device} />
      <Section title={t('devices.history')}>
        <QueryContent query={historyQuery}>
          {controlLogs =>
            controlLogs.length > 0 ? (
              <RowGroup>
                {controlLogs.map(controlLog => (
                  <ControlLogRow
                    key={controlLog.id}
                    controlLog={controlLog}
                    device={device}
                    timeText={formatDateTime(controlLog.at)}
                  />
                ))}
              </RowGroup>
            ) : (
              <Card>
                <Typography color="textSecondary">
                  {t('history.emptyTitle')}
                </Typography>
              </Card>
            )
          }
        </QueryContent>
      </Section>
    </ScrollScreen>
  );
}
