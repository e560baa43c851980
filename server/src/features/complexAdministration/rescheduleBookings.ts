import { and, eq, inArray, sql, type Column } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { Complex } from '../complexes/tables.ts';
import { bookings, facilities } from '../facilities/tables.ts';

/** Keeps the local date and time of every booking, so that each still occupies its slot. */
export async function rescheduleBookings(
  transaction: Transaction,
  complex: Complex,
  previousTimeZone: string,
): Promise<void> {
  const isInComplex = inArray(
    bookings.facilityId,
    transaction
      .select({ id: facilities.id })
      .from(facilities)
      .where(eq(facilities.complexId, complex.id)),
  );
  const convertInstant = (column: Column) =>
    sql`${column} at time zone ${previousTimeZone} at time zone ${complex.timeZone}`;

  // bookings_slot_unique is checked after each row, so rows leave that partial index while they move.
  const bookedRows = await transaction
    .update(bookings)
    .set({ status: 'cancelled' })
    .where(and(isInComplex, eq(bookings.status, 'booked')))
    .returning({ id: bookings.id });
  await transaction
    .update(bookings)
    .set({
      start: convertInstant(bookings.start),
      end: convertInstant(bookings.end),
    })
    .where(isInComplex);
  const bookedIds = bookedRows.map(row => row.id);
  await transaction
    .update(bookings)
    .set({ status: 'booked' })
    .where(sql`${bookings.id} = any(${sql.param(bookedIds)})`);
}
