import type { Device } from '../api';
import { getDeviceAppearance } from '../utils/appearances';
import { isDeviceActive } from '../utils/deviceText';
import { IconDisc } from './IconDisc';

export function DeviceIcon({
  device,
  size,
}: {
  device: Device;
  size?: number;
}) {
  return (
    <IconDisc
      {...getDeviceAppearance(device)}
      size={size}
      variant={device.online && isDeviceActive(device) ? 'filled' : 'muted'}
    />
  );
}
