import { defineBatchedUpdate } from '../../db/batchedUpdate.ts';
import type { Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import type { ObservationSource } from '../../gateway/protocol.ts';
import type { DeviceState } from '../../schemas/state.ts';
import { recordWallpadChange } from '../controlLogs/controlLogs.ts';
import { parseReportedState } from '../drivers/capabilityValues.ts';
import { resolveCapabilities } from '../drivers/resolveCapabilities.ts';
import type { HouseholdScope } from '../households/households.ts';
import {
  buildDevice,
  isDeviceVisible,
  lockDeviceRow,
} from './deviceQueries.ts';
import { devices, type DeviceRow } from './tables.ts';

interface DeviceObservation {
  source: ObservationSource;
  externalId: string;
  observedAt: Date;
  online: boolean;
  state?: DeviceState;
  commandId?: string;
}

const updateDeviceState = defineBatchedUpdate(devices, {
  id: devices.id,
  state: devices.state,
  updatedAt: devices.updatedAt,
  online: devices.online,
  onlineObservedAt: devices.onlineObservedAt,
  version: devices.version,
});

/** `state` and `online` each keep their latest observation. Returns undefined if neither is newer. */
function mergeObservation(
  row: DeviceRow,
  { state, online, observedAt }: DeviceObservation,
): DeviceRow | undefined {
  const stateFields =
    state && observedAt > row.updatedAt
      ? {
          state: parseReportedState(resolveCapabilities(row), state),
          updatedAt: observedAt,
        }
      : undefined;
  const onlineFields =
    observedAt > row.onlineObservedAt
      ? { online, onlineObservedAt: observedAt }
      : undefined;
  return (
    (stateFields ?? onlineFields) && {
      ...row,
      ...stateFields,
      ...onlineFields,
      version: row.version + 1,
    }
  );
}

async function recordStateChange(
  dependencies: ServiceDependencies,
  transaction: Transaction,
  { household }: HouseholdScope,
  {
    previousRow,
    row,
    commandId,
  }: { previousRow: DeviceRow; row: DeviceRow; commandId: string | undefined },
): Promise<void> {
  const changedEntries = Object.entries(row.state).filter(
    ([key, value]) => previousRow.state[key] !== value,
  );
  if (changedEntries.length === 0) {
    return;
  }
  const writableKeys = resolveCapabilities(row)
    .filter(({ writable }) => writable)
    .map(({ key }) => key);
  const writableEntries = changedEntries.filter(([key]) =>
    writableKeys.includes(key),
  );
  if (!commandId && writableEntries.length > 0) {
    await recordWallpadChange(transaction, household, {
      target: 'device',
      deviceId: row.id,
      command: Object.fromEntries(writableEntries),
      at: row.updatedAt,
    });
  }
  await dependencies.onStateChange(transaction, {
    type: 'deviceState',
    householdId: household.id,
    deviceId: row.id,
    previousState: previousRow.state,
    state: row.state,
    observedAt: row.updatedAt,
    commandId,
  });
}

/** The only writer of a device's state and online status. Returns the row as it is afterwards. */
export async function applyDeviceState(
  dependencies: ServiceDependencies,
  transaction: Transaction,
  scope: HouseholdScope,
  observation: DeviceObservation,
): Promise<DeviceRow> {
  const { source, externalId, commandId } = observation;
  const previousRow = await lockDeviceRow(
    transaction,
    scope.household.id,
    externalId,
  );
  const updatedRow = previousRow.removedAt
    ? undefined
    : mergeObservation(previousRow, observation);
  const row = updatedRow ?? previousRow;
  if (updatedRow) {
    await updateDeviceState(transaction, updatedRow);
  }
  // The state of a hidden appliance is stored, so that it is current when the feature is added.
  const isVisibleUpdate = updatedRow && isDeviceVisible(row, scope.complex);
  if (isVisibleUpdate && source !== 'sync') {
    await recordStateChange(dependencies, transaction, scope, {
      previousRow,
      row,
      commandId,
    });
  }
  // A command response always emits, because the event also tells clients that its log row is final.
  if (isVisibleUpdate || source === 'commandResponse') {
    const { id, state, online, updatedAt, version } = buildDevice(
      row,
      scope.complex,
    );
    const payload = {
      deviceId: id,
      state,
      online,
      updatedAt: updatedAt.toISOString(),
      version,
    };
    transaction.afterCommit(() =>
      dependencies.realtime.emitEvent(
        `household:${row.householdId}`,
        'device:state',
        payload,
      ),
    );
  }
  return row;
}
