import { and, eq, inArray, sql } from 'drizzle-orm';
import { defineInputRows, isAnyOf } from '../../db/arrayParameters.ts';
import { defineBatchedQuery } from '../../db/batching.ts';
import type { QueryExecutor, Transaction } from '../../db/database.ts';
import { NotFoundError } from '../../errors.ts';
import { hasFeature } from '../complexes/availability.ts';
import type { Complex } from '../complexes/tables.ts';
import { drivers } from '../drivers/drivers.ts';
import { resolveCapabilities } from '../drivers/resolveCapabilities.ts';
import type { HouseholdScope } from '../households/households.ts';
import type { Device } from './schemas.ts';
import { devices, type DeviceRow } from './tables.ts';

const selectDevice = defineBatchedQuery(executor => {
  const query = executor
    .select()
    .from(devices)
    .where(isAnyOf(devices.id, sql.placeholder('deviceIds')))
    .prepare('select_devices');
  return async (deviceIds: readonly string[]) => {
    const rows = await query.execute({ deviceIds });
    return deviceIds.map(deviceId => rows.find(({ id }) => id === deviceId));
  };
});

const lockDevice = defineBatchedQuery(executor => {
  const { householdId, externalId } = devices;
  const { relation } = defineInputRows({ householdId, externalId });
  const query = executor
    .select()
    .from(devices)
    .where(
      and(
        // Redundant, but makes the planner use the index.
        isAnyOf(householdId, sql.placeholder('householdIds')),
        sql`(${householdId}, ${externalId}) in (select * from ${relation})`,
      ),
    )
    .orderBy(devices.id)
    .for('no key update')
    .prepare('lock_devices');
  return async (
    keys: readonly Pick<DeviceRow, 'householdId' | 'externalId'>[],
  ) => {
    const rows = await query.execute({
      householdIds: keys.map(key => key.householdId),
      rowsJson: JSON.stringify(keys),
    });
    return keys.map(key =>
      rows.find(
        row =>
          row.householdId === key.householdId &&
          row.externalId === key.externalId,
      ),
    );
  };
});

export function isDeviceVisible(row: DeviceRow, complex: Complex): boolean {
  return (
    !row.removedAt &&
    (drivers[row.driver].kind !== 'appliance' ||
      hasFeature(complex, 'appliance'))
  );
}

export function buildDevice(row: DeviceRow, complex: Complex): Device {
  const { kind, statusRule } = drivers[row.driver];
  return {
    ...row,
    kind,
    statusRule,
    capabilities: resolveCapabilities(row),
    online: row.online && complex.gatewayOnline,
  };
}

export async function listDevices(
  executor: QueryExecutor,
  { complex, household }: HouseholdScope,
): Promise<Device[]> {
  const rows = await executor
    .select()
    .from(devices)
    .where(eq(devices.householdId, household.id))
    .orderBy(devices.id);
  return rows
    .filter(row => isDeviceVisible(row, complex))
    .map(row => buildDevice(row, complex));
}

/** For history rows, which can refer to removed and hidden devices. */
export async function listDevicesByIds(
  executor: QueryExecutor,
  complex: Complex,
  deviceIds: string[],
): Promise<Device[]> {
  const rows = await executor
    .select()
    .from(devices)
    .where(inArray(devices.id, deviceIds));
  return rows.map(row => buildDevice(row, complex));
}

export async function getDeviceRow(
  executor: QueryExecutor,
  { complex, household }: HouseholdScope,
  deviceId: string,
): Promise<DeviceRow> {
  const row = await selectDevice(executor, deviceId);
  if (row?.householdId !== household.id || !isDeviceVisible(row, complex)) {
    throw new NotFoundError('Device', deviceId);
  }
  return row;
}

/** Also returns a removed device. */
export async function lockDeviceRow(
  transaction: Transaction,
  householdId: string,
  externalId: string,
): Promise<DeviceRow> {
  const row = await lockDevice(transaction, {
    householdId,
    externalId,
  });
  if (!row) {
    throw new NotFoundError('Device with externalId', externalId);
  }
  return row;
}
