import { isDeepStrictEqual } from 'node:util';
import { and, eq, isNull, notInArray } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { parseReportedState } from '../drivers/capabilityValues.ts';
import { resolveCapabilities } from '../drivers/resolveCapabilities.ts';
import type { HouseholdScope } from '../households/households.ts';
import { applyDeviceState } from './applyDeviceState.ts';
import { lockDeviceRow } from './deviceQueries.ts';
import type { GatewayDevice } from './gatewaySchemas.ts';
import { devices } from './tables.ts';

/** Adds a device, or updates the description and state of a known one. */
export async function upsertDevice(
  dependencies: ServiceDependencies,
  transaction: Transaction,
  scope: HouseholdScope,
  device: GatewayDevice & { observedAt: Date },
): Promise<void> {
  const { externalId, online, observedAt } = device;
  const householdId = scope.household.id;
  const capabilities = resolveCapabilities(device);
  const state = parseReportedState(capabilities, device.state);
  const description = {
    driver: device.driver,
    capabilities: device.capabilities ?? null,
    room: device.room,
    name: device.name,
    englishRoom: device.englishRoom ?? null,
    englishName: device.englishName ?? null,
  };
  await transaction
    .insert(devices)
    .values({
      ...description,
      householdId,
      externalId,
      state,
      online,
      updatedAt: observedAt,
      onlineObservedAt: observedAt,
    })
    .onConflictDoNothing();

  const row = await lockDeviceRow(transaction, householdId, externalId);
  if (row.removedAt && observedAt <= row.removedAt) {
    return;
  }
  if (observedAt >= row.updatedAt) {
    await transaction
      .update(devices)
      .set({ ...description, removedAt: null })
      .where(eq(devices.id, row.id));
  }
  // An offline device reports no current state, so the stored one stays unless the device was replaced.
  const keepsStoredState =
    !online &&
    !row.removedAt &&
    isDeepStrictEqual(resolveCapabilities(row), capabilities);
  await applyDeviceState(dependencies, transaction, scope, {
    source: 'sync',
    externalId,
    online,
    observedAt,
    state: keepsStoredState ? undefined : state,
  });
}

/** Returns the id of the removed device, or undefined if the removal is repeated or outdated. */
export async function removeDevice(
  transaction: Transaction,
  householdId: string,
  { externalId, observedAt }: { externalId: string; observedAt: Date },
): Promise<string | undefined> {
  const row = await lockDeviceRow(transaction, householdId, externalId);
  if (observedAt < (row.removedAt ?? row.updatedAt)) {
    return undefined;
  }
  // A repeated removal advances removedAt, so that a late addition from before it restores nothing.
  await transaction
    .update(devices)
    .set({ removedAt: observedAt })
    .where(eq(devices.id, row.id));
  return row.removedAt ? undefined : row.id;
}

export async function markUnlistedDevicesOffline(
  dependencies: ServiceDependencies,
  transaction: Transaction,
  scope: HouseholdScope,
  {
    listedExternalIds,
    observedAt,
  }: { listedExternalIds: string[]; observedAt: Date },
): Promise<void> {
  const rows = await transaction
    .select({ externalId: devices.externalId })
    .from(devices)
    .where(
      and(
        eq(devices.householdId, scope.household.id),
        isNull(devices.removedAt),
        notInArray(devices.externalId, listedExternalIds),
      ),
    );
  for (const { externalId } of rows) {
    await applyDeviceState(dependencies, transaction, scope, {
      source: 'sync',
      externalId,
      online: false,
      observedAt,
    });
  }
}
