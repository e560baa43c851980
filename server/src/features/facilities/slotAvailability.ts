import { and, count, eq, gte, lt } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { QueryExecutor } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { getActiveHousehold } from '../access/accessRules.ts';
import type { ComplexMember } from '../access/callers.ts';
import { getCalendarDate } from '../complexes/calendar.ts';
import { getFacility } from './facilityQueries.ts';
import { generateSlots, type TimeRange } from './generateSlots.ts';
import type { FacilitySlot, SlotList } from './schemas.ts';
import { bookings, type FacilityRow } from './tables.ts';

/** Luxon's weeks run from Monday to Sunday. */
function isBookedDuring(
  facilityId: string,
  day: DateTime,
  period: 'day' | 'week',
) {
  return and(
    eq(bookings.facilityId, facilityId),
    eq(bookings.status, 'booked'),
    gte(bookings.start, day.startOf(period).toJSDate()),
    lt(bookings.start, day.endOf(period).toJSDate()),
  );
}

function getSlotStatus(slot: {
  isPast: boolean;
  isBookedByHousehold: boolean;
  remainingCapacity: number;
}): FacilitySlot['status'] {
  if (slot.isPast) {
    return 'past';
  }
  if (slot.isBookedByHousehold) {
    return 'bookedByHousehold';
  }
  return slot.remainingCapacity > 0 ? 'available' : 'full';
}

export async function computeSlotAvailability(
  executor: QueryExecutor,
  viewer: ComplexMember,
  { facility, date, now }: { facility: FacilityRow; date: string; now: Date },
): Promise<Pick<SlotList, 'slots' | 'remainingWeeklyBookings'>> {
  const { timeZone } = viewer.complex;
  const day = DateTime.fromISO(date, { zone: timeZone });
  const household = getActiveHousehold(viewer);
  const countRows = await executor
    .select({ start: bookings.start, end: bookings.end, bookingCount: count() })
    .from(bookings)
    .where(isBookedDuring(facility.id, day, 'day'))
    .groupBy(bookings.start, bookings.end);
  const householdBookings = household
    ? await executor
        .select()
        .from(bookings)
        .where(
          and(
            eq(bookings.householdId, household.id),
            isBookedDuring(facility.id, day, 'week'),
          ),
        )
    : [];

  const slots = generateSlots(facility, date, timeZone).map(slot => {
    // A booking that was in progress when the facility was edited can be off the current grid.
    const overlapsSlot = ({ start, end }: TimeRange) =>
      start < slot.end && end > slot.start;
    const bookingCount = countRows
      .filter(overlapsSlot)
      .reduce((total, row) => total + row.bookingCount, 0);
    const remainingCapacity = Math.max(0, facility.capacity - bookingCount);
    const status = getSlotStatus({
      isPast: slot.start <= now,
      isBookedByHousehold: householdBookings.some(overlapsSlot),
      remainingCapacity,
    });
    return { ...slot, remainingCapacity, status };
  });
  return {
    slots,
    remainingWeeklyBookings:
      household &&
      Math.max(0, facility.maxBookingsPerWeek - householdBookings.length),
  };
}

export async function listSlots(
  { db, clock }: ServiceDependencies,
  viewer: ComplexMember,
  facilityId: string,
  requestedDate: string | undefined,
): Promise<SlotList> {
  const now = clock.now();
  const today = getCalendarDate(now, viewer.complex.timeZone);
  const date = requestedDate ?? today;
  const facility = await getFacility(db, viewer, facilityId);
  return {
    date,
    today,
    ...(await computeSlotAvailability(db, viewer, { facility, date, now })),
  };
}
