import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import {
  getSingleRow,
  runTransaction,
  type Transaction,
} from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { computeHash } from '../../hashing.ts';
import type { PushMessage } from '../../jobs/enqueueJob.ts';
import type { ComplexMember } from '../access/callers.ts';
import { getCalendarDate, getZonedTime } from '../complexes/calendar.ts';
import { households } from '../households/tables.ts';
import { enqueueHouseholdPush } from '../push/sendPush.ts';
import { getFacility } from './facilityQueries.ts';
import { generateSlots } from './generateSlots.ts';
import type {
  Facility,
  FacilityInput,
  FacilityUpdateResult,
} from './schemas.ts';
import { bookings, facilities } from './tables.ts';

export async function createFacility(
  { db, realtime }: ServiceDependencies,
  { userId, complex }: ComplexMember,
  input: FacilityInput,
  idempotencyKey: string,
): Promise<Facility> {
  await db
    .insert(facilities)
    .values({
      ...input,
      complexId: complex.id,
      createdBy: userId,
      idempotencyKey,
    })
    .onConflictDoNothing();
  realtime.emitEvent(`complex:${complex.id}`, 'facilities:changed', {});
  return getSingleRow(
    await db
      .select()
      .from(facilities)
      .where(
        and(
          eq(facilities.createdBy, userId),
          eq(facilities.idempotencyKey, idempotencyKey),
        ),
      ),
  );
}

/** Returns the future bookings whose slot no longer exists, and the latest ones that exceed the capacity. */
async function selectAffectedBookings(
  transaction: Transaction,
  facility: Facility,
  timeZone: string,
  now: Date,
) {
  const futureBookings = await transaction
    .select({
      id: bookings.id,
      start: bookings.start,
      end: bookings.end,
      householdId: bookings.householdId,
      building: households.building,
      unit: households.unit,
      positionInSlot:
        sql`row_number() over (partition by ${bookings.start} order by ${bookings.id})`.mapWith(
          Number,
        ),
    })
    .from(bookings)
    .innerJoin(households, eq(households.id, bookings.householdId))
    .where(
      and(
        eq(bookings.facilityId, facility.id),
        eq(bookings.status, 'booked'),
        gt(bookings.start, now),
      ),
    )
    .orderBy(bookings.start, bookings.id);
  return futureBookings.filter(({ start, end, positionInSlot }) => {
    const slots = generateSlots(
      facility,
      getCalendarDate(start, timeZone),
      timeZone,
    );
    const hasSlot = slots.some(
      slot =>
        slot.start.getTime() === start.getTime() &&
        slot.end.getTime() === end.getTime(),
    );
    return !hasSlot || positionInSlot > facility.capacity;
  });
}

function buildCancellationPush(
  facilityName: string,
  booking: { id: string; start: Date },
  timeZone: string,
): PushMessage {
  const start = getZonedTime(booking.start, timeZone);
  return {
    title: { ko: '시설 예약이 취소됐어요', en: 'Booking cancelled' },
    body: {
      ko: `관리사무소에서 ${start.toFormat('M월 d일 HH:mm')} ${facilityName} 예약을 취소했어요.`,
      en: `The office cancelled your ${facilityName} booking for ${start.setLocale('en').toFormat('MMM d, HH:mm')}.`,
    },
    data: { type: 'booking', id: booking.id },
  };
}

/** Saves nothing if the change affects bookings other than those that confirmedBookingsHash identifies. */
export async function updateFacility(
  { db, clock, realtime }: ServiceDependencies,
  manager: ComplexMember,
  facility: Facility,
  confirmedBookingsHash: string | undefined,
): Promise<FacilityUpdateResult> {
  const { id: complexId, timeZone } = manager.complex;
  return runTransaction(db, async transaction => {
    await getFacility(transaction, manager, facility.id, { forUpdate: true });
    const affectedBookings = await selectAffectedBookings(
      transaction,
      facility,
      timeZone,
      clock.now(),
    );
    const bookingIds = affectedBookings.map(booking => booking.id);
    const affectedBookingsHash = computeHash(bookingIds.join());
    if (
      bookingIds.length > 0 &&
      confirmedBookingsHash !== affectedBookingsHash
    ) {
      return { isSaved: false, affectedBookings, affectedBookingsHash };
    }

    await transaction
      .update(facilities)
      .set(facility)
      .where(eq(facilities.id, facility.id));
    await transaction
      .update(bookings)
      .set({ status: 'cancelled', cancelledByManager: true })
      .where(inArray(bookings.id, bookingIds));
    for (const booking of affectedBookings) {
      await enqueueHouseholdPush(
        transaction,
        booking.householdId,
        buildCancellationPush(facility.name, booking, timeZone),
      );
    }
    transaction.afterCommit(() =>
      realtime.emitEvent(`complex:${complexId}`, 'facilities:changed', {}),
    );
    return { isSaved: true, affectedBookings, affectedBookingsHash };
  });
}
