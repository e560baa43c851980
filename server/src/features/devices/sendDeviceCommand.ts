import type { ServiceDependencies } from '../../dependencies.ts';
import { ConflictError, ValidationError } from '../../errors.ts';
import type { DeviceState } from '../../schemas/state.ts';
import {
  executeLoggedCommand,
  type CommandOrigin,
} from '../controlLogs/executeLoggedCommand.ts';
import {
  assertValueAllowed,
  getCapability,
} from '../drivers/capabilityValues.ts';
import type { HouseholdScope } from '../households/households.ts';
import { applyDeviceState } from './applyDeviceState.ts';
import { buildDevice, getDeviceRow } from './deviceQueries.ts';
import { deviceCommandOperation } from './gatewaySchemas.ts';
import type { Device, DeviceCommandResponse } from './schemas.ts';
import type { DeviceRow } from './tables.ts';

interface DeviceCommandInput {
  deviceId: string;
  command: DeviceState;
  origin: CommandOrigin;
}

export function validateDeviceCommand(
  device: Device,
  command: DeviceState,
): void {
  for (const [key, value] of Object.entries(command)) {
    const capability = getCapability(device.capabilities, key);
    if (!capability.writable) {
      throw new ValidationError(
        'capability_unsupported',
        `Capability ${key} is read-only`,
      );
    }
    assertValueAllowed(capability, value);
  }
  if (device.kind === 'gasValve' && command.locked !== true) {
    throw new ValidationError(
      'gas_unlock_forbidden',
      `Gas valve ${device.id} accepts only locked: true`,
    );
  }
}

export async function sendDeviceCommand(
  dependencies: ServiceDependencies,
  scope: HouseholdScope,
  { deviceId, command, origin }: DeviceCommandInput,
): Promise<DeviceCommandResponse> {
  const { db, gatewayClient } = dependencies;
  const row = await getDeviceRow(db, scope, deviceId);
  const device = buildDevice(row, scope.complex);
  validateDeviceCommand(device, command);
  if (!device.online) {
    throw new ConflictError('device_offline', `Device ${deviceId} is offline`);
  }

  const { externalId } = row;
  let reportedRow: DeviceRow | undefined;
  const result = await executeLoggedCommand(dependencies, scope, {
    origin,
    target: 'device',
    deviceId,
    command,
    callGateway: (endpoint, request) =>
      gatewayClient.sendRequest(endpoint, deviceCommandOperation, {
        ...request,
        externalId,
        command,
      }),
    applyResponse: async (transaction, response) => {
      reportedRow = await applyDeviceState(dependencies, transaction, scope, {
        ...response,
        source: 'commandResponse',
        externalId,
        online: true,
      });
      return Object.entries(command).every(
        ([key, value]) => response.state[key] === value,
      );
    },
  });
  return {
    result,
    device: buildDevice(
      reportedRow ?? (await getDeviceRow(db, scope, deviceId)),
      scope.complex,
    ),
  };
}
