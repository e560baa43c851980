import { ValidationError } from '../../errors.ts';
import type { CapabilityValue, DeviceState } from '../../schemas/state.ts';
import type { Capability } from './schemas.ts';

export function getCapability(
  capabilities: Capability[],
  key: string,
): Capability {
  const capability = capabilities.find(candidate => candidate.key === key);
  if (!capability) {
    throw new ValidationError(
      'capability_unsupported',
      `Capability ${JSON.stringify(key)} is not declared`,
    );
  }
  return capability;
}

export function isValueAllowed(
  capability: Capability,
  value: CapabilityValue,
): boolean {
  switch (capability.type) {
    case 'boolean':
      return typeof value === 'boolean';
    case 'enum':
      return capability.options.some(option => option.value === value);
    case 'range':
      return (
        typeof value === 'number' &&
        value >= capability.min &&
        value <= capability.max &&
        Number.isInteger((value - capability.min) / capability.step)
      );
  }
}

export function assertValueAllowed(
  capability: Capability,
  value: CapabilityValue,
): void {
  if (!isValueAllowed(capability, value)) {
    throw new ValidationError(
      'value_out_of_range',
      `${capability.key} does not accept ${JSON.stringify(value)}`,
    );
  }
}

/**
 * Keeps the declared keys of a state that a gateway reported. A number outside its range is kept,
 * because it is what the device measured. A read-only value may be absent.
 */
export function parseReportedState(
  capabilities: Capability[],
  reportedState: DeviceState,
): DeviceState {
  const state: DeviceState = {};
  for (const capability of capabilities) {
    const value = reportedState[capability.key];
    if (value === undefined) {
      if (capability.writable) {
        throw new ValidationError(
          'required',
          `state.${capability.key} is missing`,
        );
      }
      continue;
    }
    if (capability.type !== 'range' || typeof value !== 'number') {
      assertValueAllowed(capability, value);
    }
    state[capability.key] = value;
  }
  return state;
}
