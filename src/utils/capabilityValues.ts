import type {
  Capability,
  CapabilityValue,
  Device,
  RangeCapability,
} from '../api';

/** A device can report a value that is outside its range or between two steps. */
export function snapToRange(
  { min, max, step }: RangeCapability,
  value: number,
): number {
  return Math.min(
    max,
    Math.max(min, min + Math.round((value - min) / step) * step),
  );
}

/** Returns a valid value for a new condition or action. */
export function getInitialValue(
  device: Device,
  capability: Capability,
): CapabilityValue {
  const currentValue = device.state[capability.key];
  switch (capability.type) {
    case 'boolean':
      return true;
    case 'range':
      return snapToRange(capability, Number(currentValue ?? capability.min));
    case 'enum':
      return currentValue ?? capability.options[0]?.value ?? '';
  }
}
