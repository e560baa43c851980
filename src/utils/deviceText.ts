import type {
  Capability,
  CapabilityValue,
  Device,
  DeviceState,
  Locale,
} from '../api';
import { decapitalizeText, joinDetails, selectLocalizedText } from './text';

export function getDeviceName(device: Device, locale: Locale): string {
  return selectLocalizedText(locale, device.name, device.englishName);
}

export function getRoomName(
  {
    room = '',
    englishRoom = null,
  }: Partial<Pick<Device, 'room' | 'englishRoom'>>,
  locale: Locale,
): string {
  return selectLocalizedText(locale, room, englishRoom);
}

/** Adds the room unless the name contains it, because names repeat across rooms: `Bedroom heating`. */
export function getQualifiedDeviceName(device: Device, locale: Locale): string {
  const name = getDeviceName(device, locale);
  const roomName = getRoomName(device, locale);
  return name.toLowerCase().includes(roomName.toLowerCase())
    ? name
    : `${roomName} ${decapitalizeText(name)}`;
}

export function findCapability(
  device: Device,
  key: string,
): Capability | undefined {
  return device.capabilities.find(capability => capability.key === key);
}

export function isDeviceActive({ state, statusRule }: Device): boolean {
  return statusRule.activeValues.some(value => state[statusRule.key] === value);
}

export function formatCapabilityValue(
  capability: Capability | undefined,
  value: CapabilityValue,
  locale: Locale,
): string {
  switch (capability?.type) {
    case 'boolean':
      return (value ? capability.trueLabel : capability.falseLabel)[locale];
    case 'range':
      return `${value}${capability.unit[locale]}`;
    case 'enum':
      return (
        capability.options.find(option => option.value === value)?.label[
          locale
        ] ?? String(value)
      );
    case undefined:
      return String(value);
  }
}

/** The label is omitted for the device's main control: `On`, but `Brightness 80%`. */
export function describeValues(
  device: Device,
  values: DeviceState,
  locale: Locale,
): string {
  const descriptions = Object.entries(values).map(([key, value]) => {
    const capability = findCapability(device, key);
    const valueText = formatCapabilityValue(capability, value, locale);
    const isMainControl = key === device.statusRule.key && capability?.writable;
    return capability && !isMainControl
      ? `${capability.label[locale]} ${decapitalizeText(valueText)}`
      : valueText;
  });
  return joinDetails(descriptions);
}

/** The short state on a tile: `On`, `22°C` or `Cool · 24°C`. */
export function describeDeviceStatus(device: Device, locale: Locale): string {
  const { state, statusRule } = device;
  const details = statusRule.detailKeys.map(key => {
    const value = state[key];
    return (
      value !== undefined &&
      formatCapabilityValue(findCapability(device, key), value, locale)
    );
  });
  const statusEntry = Object.entries(state).find(
    ([key]) => key === statusRule.key,
  );
  const detailText = isDeviceActive(device) ? joinDetails(details) : '';
  return (
    detailText ||
    describeValues(
      device,
      statusEntry ? Object.fromEntries([statusEntry]) : state,
      locale,
    )
  );
}
