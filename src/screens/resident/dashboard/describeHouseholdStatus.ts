import type { TFunction } from 'i18next';
import type { Device, DeviceKind } from '../../../api';
import { isDeviceActive } from '../../../utils/deviceText';
import { capitalizeText, joinDetails } from '../../../utils/text';

/** `2 lights on · gas open`. It says "off" or "locked" only if every such device is online to confirm it. */
export function describeHouseholdStatus(
  t: TFunction,
  devices: Device[],
): string {
  function describeKind(
    kind: DeviceKind,
    describeActive: (count: number) => string,
    inactiveText: string,
  ) {
    const kindDevices = devices.filter(device => device.kind === kind);
    const activeCount = kindDevices.filter(
      device => device.online && isDeviceActive(device),
    ).length;
    if (activeCount > 0) {
      return describeActive(activeCount);
    }
    return (
      kindDevices.length > 0 &&
      kindDevices.every(device => device.online) &&
      inactiveText
    );
  }

  const offlineCount = devices.filter(device => !device.online).length;
  return capitalizeText(
    joinDetails([
      describeKind(
        'light',
        count => t('dashboard.lightsOn', { count }),
        t('dashboard.lightsOff'),
      ),
      describeKind(
        'gasValve',
        () => t('dashboard.gasOpen'),
        t('dashboard.gasLocked'),
      ),
      offlineCount > 0 &&
        t('dashboard.devicesOffline', { count: offlineCount }),
    ]),
  );
}
