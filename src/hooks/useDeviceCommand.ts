import { useTranslation } from 'react-i18next';
import { api, type Device, type DeviceState } from '../api';
import { useIsOffline } from './useIsOffline';
import { useSecondsUntil } from './useSecondsUntil';
import { useToast } from './useToast';
import { createIdempotencyHeader } from './useWriteAction';

const failureDisplayDurationMs = 60_000;

export interface DeviceCommand {
  sendCommand: (command: DeviceState) => Promise<void>;
  isPending: boolean;
  isDisabled: boolean;
  failureMessage: string | undefined;
}

/** The tile and the detail screen of a device share one pending state and one result. */
export function useDeviceCommand(device: Device): DeviceCommand {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { showError } = useToast();
  const [
    sendDeviceCommand,
    { data: response, isLoading, fulfilledTimeStamp = 0 },
  ] = api.useSendDeviceCommandMutation({ fixedCacheKey: device.id });
  const isRecent =
    useSecondsUntil(fulfilledTimeStamp + failureDisplayDurationMs) > 0;

  async function sendCommand(command: DeviceState) {
    await sendDeviceCommand({
      ...createIdempotencyHeader(),
      deviceId: device.id,
      body: { command },
    })
      .unwrap()
      .catch(showError);
  }

  function getFailureMessage() {
    // A later state report replaces the failure, because the device has responded since.
    const isCurrent =
      isRecent && response?.device.updatedAt === device.updatedAt;
    return isCurrent && response.result !== 'ok'
      ? t(`commands.${response.result}`)
      : undefined;
  }

  return {
    sendCommand,
    isPending: isLoading,
    isDisabled: isLoading || isOffline || !device.online,
    failureMessage: getFailureMessage(),
  };
}
