import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, getPagedItems, GroupedList } from '../../../../components';
import { useFormatters } from '../../../../hooks';
import { featureAppearances } from '../../../../utils/appearances';
import { EventRow } from './EventRow';
import { useEventPages } from './useEventPages';

interface EventListProps {
  type: 'parcel' | 'vehicleEntry' | 'emergency';
  /** Shown above a list that has items. */
  summary?: ReactNode;
}

export function EventList({ type, summary }: EventListProps) {
  const { t } = useTranslation();
  const { formatDay } = useFormatters();
  const query = useEventPages(type);
  return (
    <GroupedList
      query={query}
      header={getPagedItems(query).length > 0 && summary}
      getGroupTitle={event => formatDay(event.at)}
      emptyState={
        <EmptyState
          icon={featureAppearances[type].icon}
          title={t(`events.${type}.emptyTitle`)}
          message={t(`events.${type}.emptyMessage`)}
        />
      }
      renderItem={event => <EventRow event={event} />}
    />
  );
}
