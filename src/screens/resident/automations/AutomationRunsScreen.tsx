import { useTranslation } from 'react-i18next';
import { api, pagedQueryOptions } from '../../../api';
import { EmptyState, PagedList } from '../../../components';
import { useLocale } from '../../../hooks';
import type { ScreenProps } from '../../../navigation/routeParams';
import { RunCard } from './RunCard';

export function AutomationRunsScreen({ route }: ScreenProps<'AutomationRuns'>) {
  const { t } = useTranslation();
  const locale = useLocale();
  const query = api.useAutomationRunPagesInfiniteQuery(
    route.params.automationId,
    pagedQueryOptions,
  );
  // Unlike the dashboard, these include removed devices.
  const devices = query.currentData?.pages.flatMap(page => page.devices) ?? [];
  return (
    <PagedList
      query={query}
      emptyState={
        <EmptyState
          icon="history"
          title={t('automations.noRunsTitle')}
          message={t('automations.noRunsMessage')}
        />
      }
      renderItem={run => (
        <RunCard run={run} textContext={{ t, locale, devices }} />
      )}
    />
  );
}
