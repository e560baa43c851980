import { and, eq, gt, ne } from 'drizzle-orm';
import { subtractDuration } from '../../clock.ts';
import type { Transaction } from '../../db/database.ts';
import { getInstantAt } from '../complexes/calendar.ts';
import type { Complex } from '../complexes/tables.ts';
import { households } from '../households/tables.ts';
import { enqueueDelivery } from '../visitorCars/deliveries.ts';
import { reservationDeliveries, reservations } from '../visitorCars/tables.ts';

/** A reservation that ended this long ago in one time zone can be active in another. */
const maxTimeZoneDifference = { hours: 26 };

/** Recomputes each reservation's period in the complex's time zone, and delivers it to the current gateway. */
export async function resendReservations(
  transaction: Transaction,
  complex: Complex,
  now: Date,
): Promise<void> {
  const rows = await transaction
    .select({ reservation: reservations, household: households })
    .from(reservations)
    .innerJoin(households, eq(households.id, reservations.householdId))
    .where(
      and(
        eq(households.complexId, complex.id),
        ne(reservations.status, 'cancelled'),
        gt(reservations.endsAt, subtractDuration(now, maxTimeZoneDifference)),
      ),
    )
    .for('no key update', { of: reservations });

  for (const { reservation, household } of rows) {
    const { id, date, fromHour, toHour } = reservation;
    const period = {
      startsAt: getInstantAt(date, fromHour * 60, complex.timeZone),
      endsAt: getInstantAt(date, toHour * 60, complex.timeZone),
    };
    await transaction
      .update(reservations)
      .set(period)
      .where(eq(reservations.id, id));
    // The gateway needs the delivery until both the previous and the new period have ended.
    const expiresAt =
      period.endsAt > reservation.endsAt ? period.endsAt : reservation.endsAt;
    if (expiresAt > now) {
      await enqueueDelivery(
        transaction,
        { complex, household },
        { ...reservation, ...period },
      );
      await transaction
        .update(reservationDeliveries)
        .set({ expiresAt })
        .where(eq(reservationDeliveries.reservationId, id));
    }
  }
}
