import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, pagedQueryOptions } from '../../../api';
import { EmptyState, PagedList, SubTabs } from '../../../components';
import { ReportedContentCard } from './ReportedContentCard';

const statuses = ['unreviewed', 'keptHidden'] as const;

export function ReportQueueScreen() {
  const { t } = useTranslation();
  const [status, setStatus] = useState<(typeof statuses)[number]>('unreviewed');
  const query = api.useReportedContentPagesInfiniteQuery(
    { status },
    pagedQueryOptions,
  );
  return (
    <>
      <SubTabs
        values={statuses}
        selectedValue={status}
        getLabel={value => t(`moderation.${value}.tab`)}
        onSelect={setStatus}
      />
      <PagedList
        key={status}
        query={query}
        emptyState={
          <EmptyState
            icon="flag-outline"
            title={t(`moderation.${status}.emptyTitle`)}
            message={t(`moderation.${status}.emptyMessage`)}
          />
        }
        renderItem={content => (
          <ReportedContentCard
            content={content}
            isReviewed={status === 'keptHidden'}
          />
        )}
      />
    </>
  );
}
