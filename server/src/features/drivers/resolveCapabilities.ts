import { ValidationError } from '../../errors.ts';
import { getCapability, isValueAllowed } from './capabilityValues.ts';
import { drivers, type DriverId } from './drivers.ts';
import type {
  Capability,
  CapabilityDeclaration,
  EnumCapability,
  RangeCapability,
} from './schemas.ts';

function narrowRange(
  capability: RangeCapability,
  declaration: CapabilityDeclaration,
): Capability {
  const {
    min = capability.min,
    max = capability.max,
    step = capability.step,
  } = declaration;
  const narrowedCapability = { ...capability, min, max, step };
  const isSubset =
    min < max &&
    [min, min + step, max].every(value => isValueAllowed(capability, value));
  if (!isSubset || !isValueAllowed(narrowedCapability, max)) {
    throw new ValidationError(
      'value_out_of_range',
      `${capability.key} range (${min} to ${max}, step ${step}) must be a subset of ${capability.min} to ${capability.max}, step ${capability.step}`,
    );
  }
  return narrowedCapability;
}

function narrowOptions(
  capability: EnumCapability,
  { values }: CapabilityDeclaration,
): Capability {
  const unknownValue = values?.find(
    value => !isValueAllowed(capability, value),
  );
  if (unknownValue) {
    throw new ValidationError(
      'value_out_of_range',
      `${capability.key} has no option ${unknownValue}`,
    );
  }
  return {
    ...capability,
    options: capability.options.filter(
      option => values?.includes(option.value) ?? true,
    ),
  };
}

interface DeviceDefinition {
  driver: DriverId;
  /** Null means every capability of the driver. */
  capabilities?: CapabilityDeclaration[] | null;
}

/** Returns the driver's capabilities, narrowed to those that the device declared. */
export function resolveCapabilities({
  driver,
  capabilities: declarations,
}: DeviceDefinition): Capability[] {
  const driverCapabilities = drivers[driver].capabilities;
  if (!declarations) {
    return driverCapabilities;
  }
  const keys = declarations.map(({ key }) => key);
  if (new Set(keys).size < keys.length) {
    throw new ValidationError(
      'invalid_value',
      `capabilities (${keys.join(', ')}) must not repeat a key`,
    );
  }
  return declarations.map(declaration => {
    const capability = getCapability(driverCapabilities, declaration.key);
    switch (capability.type) {
      case 'range':
        return narrowRange(capability, declaration);
      case 'enum':
        return narrowOptions(capability, declaration);
      case 'boolean':
        return capability;
    }
  });
}
