import { isDeepStrictEqual } from 'node:util';
import { and, eq, inArray } from 'drizzle-orm';
import pMap from 'p-map';
import { runTransaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { enqueueJob, jobPriorities } from '../../jobs/enqueueJob.ts';
import { weatherSchema } from '../../schemas/weather.ts';
import { isHomeControlAvailable } from '../complexes/availability.ts';
import { getComplex } from '../complexes/complexes.ts';
import { getGatewayEndpoint } from '../complexes/gatewayEndpoint.ts';
import { complexes, type Complex } from '../complexes/tables.ts';
import { isCurrentMembership } from '../households/households.ts';
import { households, memberships } from '../households/tables.ts';
import { retryDeliveries } from '../visitorCars/deliveries.ts';
import { lenientStatusOperation } from './schemas.ts';
import { syncHousehold } from './syncHousehold.ts';

export const syncConcurrency = 4;

/** With the gateway timeout of the last request, a poll ends before the next one starts. */
const pollTimeLimitMs = 45_000;

export async function enqueueGatewayPolls({
  db,
}: ServiceDependencies): Promise<void> {
  const allComplexes = await db.select().from(complexes);
  for (const { id } of allComplexes.filter(isHomeControlAvailable)) {
    await enqueueJob(
      db,
      'pollGateway',
      { complexId: id },
      { priority: jobPriorities.low, jobKey: `pollGateway:${id}` },
    );
  }
}

/** Returns whether the gateway is online. */
async function updateGatewayStatus(
  dependencies: ServiceDependencies,
  complex: Complex,
): Promise<boolean> {
  const { db, gatewayClient, logger, realtime } = dependencies;
  const outcome = await gatewayClient.sendRequest(
    getGatewayEndpoint(dependencies, complex),
    lenientStatusOperation,
    {},
  );
  const gatewayOnline = outcome.result === 'ok';
  const weather = gatewayOnline
    ? (weatherSchema.safeParse(outcome.response.weather).data ?? null)
    : null;
  if (!gatewayOnline) {
    logger.warn(
      { complexId: complex.id, reason: outcome.reason },
      'Gateway is unreachable',
    );
  }

  await runTransaction(db, async transaction => {
    await transaction
      .update(complexes)
      .set({ gatewayOnline, weather })
      .where(eq(complexes.id, complex.id));
    if (gatewayOnline && !complex.gatewayOnline) {
      const occupiedHouseholdIds = transaction
        .select({ id: memberships.householdId })
        .from(memberships)
        .where(and(eq(memberships.complexId, complex.id), isCurrentMembership));
      await transaction
        .update(households)
        .set({ deviceSyncPending: true })
        .where(inArray(households.id, occupiedHouseholdIds));
    }
  });
  if (gatewayOnline !== complex.gatewayOnline) {
    realtime.emitEvent(`complex:${complex.id}`, 'gateway:status', {});
  }
  if (!isDeepStrictEqual(weather, complex.weather)) {
    realtime.emitEvent(`complex:${complex.id}`, 'weather:changed', { weather });
  }
  return gatewayOnline;
}

async function syncPendingHouseholds(
  dependencies: ServiceDependencies,
  complexId: string,
  signal: AbortSignal,
): Promise<void> {
  const pendingHouseholds = await dependencies.db
    .select({ id: households.id })
    .from(households)
    .where(
      and(
        eq(households.complexId, complexId),
        eq(households.deviceSyncPending, true),
      ),
    );
  await pMap(
    pendingHouseholds,
    ({ id }) => (signal.aborted ? undefined : syncHousehold(dependencies, id)),
    {
      concurrency: syncConcurrency,
      stopOnError: false,
    },
  );
}

/** Updates the gateway's status and weather, then retries the work that is pending for it. */
export async function pollGateway(
  dependencies: ServiceDependencies,
  complexId: string,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const signal = AbortSignal.any([
    shutdownSignal,
    AbortSignal.timeout(pollTimeLimitMs),
  ]);
  if (
    await updateGatewayStatus(
      dependencies,
      await getComplex(dependencies.db, complexId),
    )
  ) {
    await Promise.all([
      retryDeliveries(dependencies, complexId, signal),
      syncPendingHouseholds(dependencies, complexId, signal),
    ]);
  }
}
