import { and, eq, gt, isNotNull, lte, type SQL } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { getGatewayEndpoint } from '../complexes/gatewayEndpoint.ts';
import { complexes } from '../complexes/tables.ts';
import type { HouseholdScope } from '../households/households.ts';
import { visitorCarOperation } from './schemas.ts';
import { reservationDeliveries, type ReservationRow } from './tables.ts';

export async function enqueueDelivery(
  transaction: Transaction,
  { complex, household }: HouseholdScope,
  row: ReservationRow,
): Promise<void> {
  const reservation =
    row.status === 'cancelled'
      ? null
      : {
          building: household.building,
          unit: household.unit,
          plate: row.plate,
          startsAt: row.startsAt.toISOString(),
          endsAt: row.endsAt.toISOString(),
        };
  await transaction
    .insert(reservationDeliveries)
    .values({
      reservationId: row.id,
      complexId: complex.id,
      householdId: household.id,
      reservation,
      expiresAt: row.endsAt,
    })
    .onConflictDoUpdate({
      target: reservationDeliveries.reservationId,
      set: { reservation },
    });
  await enqueueJob(transaction, 'deliverVisitorCar', {
    complexId: complex.id,
    reservationId: row.id,
  });
}

async function sendDeliveries(
  dependencies: ServiceDependencies,
  condition: SQL,
  signal?: AbortSignal,
): Promise<void> {
  const { db, clock, gatewayClient, logger, realtime } = dependencies;
  const rows = await db
    .select({ delivery: reservationDeliveries, complex: complexes })
    .from(reservationDeliveries)
    .innerJoin(complexes, eq(complexes.id, reservationDeliveries.complexId))
    .where(
      and(
        condition,
        eq(complexes.gatewayOnline, true),
        gt(reservationDeliveries.expiresAt, clock.now()),
      ),
    )
    .orderBy(reservationDeliveries.expiresAt);

  for (const { delivery, complex } of rows) {
    if (signal?.aborted) {
      return;
    }
    const { reservationId, reservation, householdId } = delivery;
    const endpoint = getGatewayEndpoint(dependencies, complex);
    const outcome = await gatewayClient.sendRequest(
      endpoint,
      visitorCarOperation,
      { reservationId, reservation },
    );
    if (outcome.result !== 'ok') {
      logger.warn(
        { reservationId, reason: outcome.reason },
        'Visitor car delivery failed',
      );
      continue;
    }
    // A cancellation that replaced the row during the request still has to be delivered.
    const isUnchanged = reservation
      ? isNotNull(reservationDeliveries.reservation)
      : undefined;
    await db
      .delete(reservationDeliveries)
      .where(
        and(
          eq(reservationDeliveries.reservationId, reservationId),
          isUnchanged,
        ),
      );
    realtime.emitEvent(`household:${householdId}`, 'visitorCars:changed', {});
  }
}

export function deliverReservation(
  dependencies: ServiceDependencies,
  reservationId: string,
): Promise<void> {
  return sendDeliveries(
    dependencies,
    eq(reservationDeliveries.reservationId, reservationId),
  );
}

export function retryDeliveries(
  dependencies: ServiceDependencies,
  complexId: string,
  signal: AbortSignal,
): Promise<void> {
  return sendDeliveries(
    dependencies,
    eq(reservationDeliveries.complexId, complexId),
    signal,
  );
}

export async function deleteExpiredDeliveries({
  db,
  clock,
}: ServiceDependencies): Promise<void> {
  await db
    .delete(reservationDeliveries)
    .where(lte(reservationDeliveries.expiresAt, clock.now()));
}
