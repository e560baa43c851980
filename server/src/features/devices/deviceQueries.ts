import { and, eq, inArray, sql } from 'drizzle-orm';
import {
  definePreparedQuery,
  type QueryExecutor,
  type Transaction,
} from '../../db/database.ts';
import { NotFoundError } from '../../errors.ts';
import { hasFeature } from '../complexes/availability.ts';
import type { Complex } from '../complexes/tables.ts';
import { drivers } from '../drivers/drivers.ts';
import { resolveCapabilities } from '../drivers/resolveCapabilities.ts';
import type { HouseholdScope } from '../households/households.ts';
import type { Device } from './schemas.ts';
import { devices, type DeviceRow } from './tables.ts';

const isInHousehold = eq(devices.householdId, sql.placeholder('householdId'));

const prepareDeviceSelect = definePreparedQuery(executor =>
  executor
    .select()
    .from(devices)
    .where(and(isInHousehold, eq(devices.id, sql.placeholder('deviceId'))))
    .prepare('select_device'),
);

const prepareDeviceLock = definePreparedQuery(executor =>
  executor
    .select()
    .from(devices)
    .where(
      and(isInHousehold, eq(devices.externalId, sql.placeholder('externalId'))),
    )
    .for('no key update')
    .prepare('lock_device'),
);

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
  const [row] = await prepareDeviceSelect(executor).execute({
    householdId: household.id,
    deviceId,
  });
  if (!row || !isDeviceVisible(row, complex)) {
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
  const [row] = await prepareDeviceLock(transaction).execute({
    householdId,
    externalId,
  });
  if (!row) {
    throw new NotFoundError('Device with externalId', externalId);
  }
  return row;
}
