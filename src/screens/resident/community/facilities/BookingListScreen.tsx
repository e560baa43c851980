import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api, pagedQueryOptions } from '../../../../api';
import { EmptyState, PagedList, SubTabs } from '../../../../components';
import { BookingCard } from './BookingCard';

const periods = ['upcoming', 'past'] as const;

export function BookingListScreen() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<(typeof periods)[number]>('upcoming');
  const query = api.useBookingPagesInfiniteQuery({ period }, pagedQueryOptions);
  return (
    <>
      <SubTabs
        values={periods}
        selectedValue={period}
        getLabel={value => t(`bookings.${value}.tab`)}
        onSelect={setPeriod}
      />
      <PagedList
        key={period}
        query={query}
        emptyState={
          <EmptyState
            icon="calendar-blank-outline"
            title={t(`bookings.${period}.emptyTitle`)}
            message={t('bookings.emptyMessage')}
          />
        }
        renderItem={booking => <BookingCard booking={booking} />}
      />
    </>
  );
}
