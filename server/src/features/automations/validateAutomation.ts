import type { QueryExecutor } from '../../db/database.ts';
import {
  DomainError,
  FieldValidationError,
  NotFoundError,
} from '../../errors.ts';
import { assertFeatureAvailable } from '../complexes/availability.ts';
import { listDevices } from '../devices/deviceQueries.ts';
import type { Device } from '../devices/schemas.ts';
import { validateDeviceCommand } from '../devices/sendDeviceCommand.ts';
import {
  assertValueAllowed,
  getCapability,
} from '../drivers/capabilityValues.ts';
import type { HouseholdScope } from '../households/households.ts';
import type { AutomationInput, Condition } from './schemas.ts';

/** An instant condition is true at one moment; a device condition is true for a period. */
export function isInstantCondition({ type }: Condition): boolean {
  return type === 'time' || type === 'securityMode';
}

function assertConditionsSatisfiable(conditions: Condition[]): void {
  if (
    conditions.length > 1 &&
    conditions.some(({ type }) => type === 'manual')
  ) {
    throw new FieldValidationError(
      'conditions',
      'manual_condition_combined',
      'A manual condition must be the only condition',
    );
  }
  if (conditions.filter(isInstantCondition).length > 1) {
    throw new FieldValidationError(
      'conditions',
      'multiple_instant_conditions',
      'At most one condition may have type time or securityMode',
    );
  }
  const deviceConditions = conditions.filter(
    condition => condition.type === 'deviceState',
  );
  for (const { deviceId, key, value } of deviceConditions) {
    if (
      deviceConditions.some(
        other =>
          other.deviceId === deviceId &&
          other.key === key &&
          other.value !== value,
      )
    ) {
      throw new FieldValidationError(
        'conditions',
        'contradictory_conditions',
        `Conditions require different values for ${key} of device ${deviceId}`,
      );
    }
  }
}

function getDevice(devices: Device[], deviceId: string): Device {
  const device = devices.find(({ id }) => id === deviceId);
  if (!device) {
    throw new NotFoundError('Device', deviceId);
  }
  return device;
}

function validateField(path: string, validateValue: () => void): void {
  try {
    validateValue();
  } catch (error) {
    throw error instanceof DomainError
      ? new FieldValidationError(path, error.code, error.message)
      : error;
  }
}

export async function validateAutomation(
  executor: QueryExecutor,
  scope: HouseholdScope,
  { conditions, actions }: AutomationInput,
): Promise<void> {
  assertConditionsSatisfiable(conditions);
  const devices = await listDevices(executor, scope);
  for (const [index, condition] of conditions.entries()) {
    if (condition.type === 'securityMode') {
      validateField(`conditions.${index}`, () =>
        assertFeatureAvailable(scope.complex, 'security'),
      );
    }
    if (condition.type === 'deviceState') {
      const { capabilities } = getDevice(devices, condition.deviceId);
      validateField(`conditions.${index}`, () =>
        assertValueAllowed(
          getCapability(capabilities, condition.key),
          condition.value,
        ),
      );
    }
  }
  for (const [index, action] of actions.entries()) {
    const device = getDevice(devices, action.deviceId);
    validateField(`actions.${index}`, () =>
      validateDeviceCommand(device, action.command),
    );
  }
}
