import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  api,
  pagedQueryOptions,
  inputLimits,
  type VisitorCarReservation,
} from '../../../../api';
import {
  EmptyState,
  FloatingButton,
  PagedList,
  QueryList,
  SubTabs,
  Typography,
} from '../../../../components';
import type { ScreenProps } from '../../../../navigation/routeParams';
import { ReservationCard } from './ReservationCard';

const periods = ['active', 'past'] as const;

function renderReservation(reservation: VisitorCarReservation) {
  return <ReservationCard reservation={reservation} />;
}

function ActiveReservationList() {
  const { t } = useTranslation();
  const query = api.useGetReservationOverviewQuery();
  const reservations = query.currentData?.activeReservations ?? [];
  return (
    <QueryList
      query={query}
      items={reservations}
      header={
        reservations.length > 0 && (
          <Typography variant="detail">
            {t('visitorCars.usage', {
              used: reservations.length,
              limit: inputLimits.activeReservationCount,
            })}
          </Typography>
        )
      }
      emptyState={
        <EmptyState
          icon="car-clock"
          title={t('visitorCars.active.emptyTitle')}
          message={t('visitorCars.active.emptyMessage')}
        />
      }
      renderItem={renderReservation}
    />
  );
}

function PastReservationList() {
  const { t } = useTranslation();
  return (
    <PagedList
      query={api.usePastReservationPagesInfiniteQuery(
        undefined,
        pagedQueryOptions,
      )}
      emptyState={
        <EmptyState
          icon="history"
          title={t('visitorCars.past.emptyTitle')}
          message={t('visitorCars.past.emptyMessage')}
        />
      }
      renderItem={renderReservation}
    />
  );
}

export function VisitorCarListScreen({
  navigation,
}: ScreenProps<'VisitorCars'>) {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<(typeof periods)[number]>('active');
  return (
    <>
      <SubTabs
        values={periods}
        selectedValue={period}
        getLabel={value => t(`visitorCars.${value}.tab`)}
        onSelect={setPeriod}
      />
      {period === 'active' ? (
        <ActiveReservationList />
      ) : (
        <PastReservationList />
      )}
      <FloatingButton
        label={t('titles.VisitorCarForm')}
        onPress={() => {
          setPeriod('active');
          navigation.navigate('VisitorCarForm');
        }}
      />
    </>
  );
}
