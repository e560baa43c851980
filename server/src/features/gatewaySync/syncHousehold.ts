import { eq } from 'drizzle-orm';
import {
  getSingleRow,
  runTransaction,
  type Transaction,
} from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { DomainError } from '../../errors.ts';
import { assertNotFutureObservation } from '../../gateway/protocol.ts';
import { parseInput } from '../../schemas/parseInput.ts';
import { getComplex } from '../complexes/complexes.ts';
import { getGatewayEndpoint } from '../complexes/gatewayEndpoint.ts';
import {
  markUnlistedDevicesOffline,
  upsertDevice,
} from '../devices/deviceInventory.ts';
import { gatewayDeviceSchema } from '../devices/gatewaySchemas.ts';
import {
  lockOccupancy,
  type HouseholdScope,
} from '../households/households.ts';
import { households } from '../households/tables.ts';
import { applySecurityMode } from '../security/securityMode.ts';
import { lenientHouseholdOperation } from './schemas.ts';

async function applyDeviceSnapshot(
  dependencies: ServiceDependencies,
  transaction: Transaction,
  scope: HouseholdScope,
  { devices, observedAt }: { devices: unknown[]; observedAt: Date },
): Promise<void> {
  const listedExternalIds: string[] = [];
  for (const [index, input] of devices.entries()) {
    try {
      const device = parseInput(gatewayDeviceSchema, input);
      await upsertDevice(dependencies, transaction, scope, {
        ...device,
        observedAt,
      });
      listedExternalIds.push(device.externalId);
    } catch (error) {
      if (!(error instanceof DomainError)) {
        throw error;
      }
      dependencies.logger.warn(
        { householdId: scope.household.id, index, reason: error.message },
        'Gateway listed an invalid device',
      );
    }
  }
  await markUnlistedDevicesOffline(dependencies, transaction, scope, {
    listedExternalIds,
    observedAt,
  });
}

/** On failure, deviceSyncPending stays set and the next gateway poll retries. */
export async function syncHousehold(
  dependencies: ServiceDependencies,
  householdId: string,
): Promise<void> {
  const { db, clock, gatewayClient, logger, realtime } = dependencies;
  const household = getSingleRow(
    await db.select().from(households).where(eq(households.id, householdId)),
  );
  const complex = await getComplex(db, household.complexId);
  if (!complex.gatewayOnline) {
    return;
  }
  const { building, unit } = household;
  const outcome = await gatewayClient.sendRequest(
    getGatewayEndpoint(dependencies, complex),
    lenientHouseholdOperation,
    { building, unit },
  );
  if (outcome.result !== 'ok') {
    logger.warn(
      { householdId, reason: outcome.reason },
      'Household sync failed',
    );
    return;
  }

  const { securityMode, observedAt } = outcome.response;
  assertNotFutureObservation(observedAt, clock.now());
  await runTransaction(db, async transaction => {
    await lockOccupancy(transaction, household);
    await applyDeviceSnapshot(
      dependencies,
      transaction,
      { complex, household },
      outcome.response,
    );
    if (securityMode) {
      await applySecurityMode(dependencies, transaction, household, {
        source: 'sync',
        mode: securityMode,
        observedAt,
      });
    }
    await transaction
      .update(households)
      .set({ deviceSyncPending: false })
      .where(eq(households.id, householdId));
  });
  realtime.emitEvent(`household:${householdId}`, 'devices:changed', {});
}
