import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons/static';
import type { Device, FeatureKey, SecurityMode } from '../api';
import type { Tone } from '../theme';

export type IconName = MaterialDesignIconsIconName;

export interface Appearance {
  icon: IconName;
  tone: Tone;
}

export const featureAppearances: Record<FeatureKey, Appearance> = {
  security: { icon: 'shield-home-outline', tone: 'brand' },
  elevator: { icon: 'elevator-passenger-outline', tone: 'brand' },
  visitorCar: { icon: 'car-clock', tone: 'info' },
  parcel: { icon: 'package-variant-closed', tone: 'warning' },
  visitorImage: { icon: 'doorbell-video', tone: 'info' },
  vehicleEntry: { icon: 'car-outline', tone: 'success' },
  energy: { icon: 'chart-bar', tone: 'success' },
  emergency: { icon: 'alarm-light-outline', tone: 'danger' },
  appliance: { icon: 'power-plug-outline', tone: 'info' },
};

export const securityModeIcons: Record<SecurityMode, IconName> = {
  off: 'shield-off-outline',
  away: 'shield-lock-outline',
  night: 'shield-moon-outline',
};

const appearancesByDriver: Record<string, Appearance> = {
  light: { icon: 'lightbulb-outline', tone: 'warning' },
  heating: { icon: 'heating-coil', tone: 'warning' },
  ventilation: { icon: 'fan', tone: 'success' },
  gasValve: { icon: 'gas-burner', tone: 'danger' },
  airConditioner: { icon: 'air-conditioner', tone: 'info' },
  airPurifier: { icon: 'air-purifier', tone: 'success' },
  washer: { icon: 'washing-machine', tone: 'info' },
  dryer: { icon: 'tumble-dryer', tone: 'info' },
  refrigerator: { icon: 'fridge-outline', tone: 'info' },
  robotVacuum: { icon: 'robot-vacuum', tone: 'info' },
};

export function getDeviceAppearance(device: Device): Appearance {
  return appearancesByDriver[device.driver] ?? featureAppearances.appliance;
}
