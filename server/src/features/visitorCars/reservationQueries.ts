import {
  and,
  desc,
  eq,
  getTableColumns,
  not,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import {
  buildTimePage,
  isBeforeCursor,
  pageQueryLimit,
  type Page,
  type TimeCursor,
} from '../../db/pagination.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import type { ActiveMember } from '../access/callers.ts';
import { getCalendarDate } from '../complexes/calendar.ts';
import type { Reservation, ReservationOverview } from './schemas.ts';
import { reservationDeliveries, reservations } from './tables.ts';

const maxRecentPlateCount = 5;
const recentReservationCount = 50;

export function isActiveAt(now: Date): SQL {
  return sql`(${reservations.status} <> 'cancelled' and ${reservations.endsAt} > ${now.toISOString()})`;
}

export async function selectReservations(
  executor: QueryExecutor,
  now: Date,
  condition: SQL | undefined,
) {
  const rows = await executor
    .select({
      ...getTableColumns(reservations),
      deliveryId: reservationDeliveries.reservationId,
    })
    .from(reservations)
    .leftJoin(
      reservationDeliveries,
      eq(reservationDeliveries.reservationId, reservations.id),
    )
    .where(condition)
    .orderBy(desc(reservations.endsAt), desc(reservations.id))
    .limit(pageQueryLimit);
  return rows.map(row => ({
    ...row,
    status:
      row.status === 'booked' && row.endsAt <= now
        ? ('expired' as const)
        : row.status,
    deliveryPending: row.deliveryId !== null && row.endsAt > now,
  }));
}

export async function getReservationOverview(
  { db, clock }: ServiceDependencies,
  { complex, household }: ActiveMember,
): Promise<ReservationOverview> {
  const now = clock.now();
  const isInHousehold = eq(reservations.householdId, household.id);
  const activeReservations = await selectReservations(
    db,
    now,
    and(isInHousehold, isActiveAt(now)),
  );
  const recentRows = await db
    .select({ plate: reservations.plate })
    .from(reservations)
    .where(isInHousehold)
    .orderBy(desc(reservations.id))
    .limit(recentReservationCount);
  return {
    today: getCalendarDate(now, complex.timeZone),
    activeReservations: activeReservations.toReversed(),
    recentPlates: [...new Set(recentRows.map(row => row.plate))].slice(
      0,
      maxRecentPlateCount,
    ),
  };
}

export async function listPastReservations(
  { db, clock }: ServiceDependencies,
  { household }: ActiveMember,
  cursor: TimeCursor,
): Promise<Page<Reservation>> {
  const now = clock.now();
  const condition = and(
    eq(reservations.householdId, household.id),
    not(isActiveAt(now)),
    isBeforeCursor(reservations.endsAt, reservations.id, cursor),
  );
  return buildTimePage(
    await selectReservations(db, now, condition),
    row => row.endsAt,
  );
}
