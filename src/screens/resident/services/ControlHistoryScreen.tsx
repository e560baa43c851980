import { useTranslation } from 'react-i18next';
import { api, pagedQueryOptions } from '../../../api';
import { ControlLogRow, EmptyState, GroupedList } from '../../../components';
import { useFormatters } from '../../../hooks';

export function ControlHistoryScreen() {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const query = api.useControlLogPagesInfiniteQuery(
    undefined,
    pagedQueryOptions,
  );
  const devices = query.currentData?.pages.flatMap(page => page.devices) ?? [];
  return (
    <GroupedList
      query={query}
      getGroupTitle={controlLog => formatDay(controlLog.at)}
      emptyState={
        <EmptyState
          icon="history"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
        />
      }
      renderItem={controlLog => (
        <ControlLogRow
          showsDeviceName
          controlLog={controlLog}
          device={devices.find(({ id }) => id === controlLog.deviceId)}
          timeText={formatTime(controlLog.at)}
        />
      )}
    />
  );
}
