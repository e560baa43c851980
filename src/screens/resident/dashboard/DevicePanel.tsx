import { useTranslation } from 'react-i18next';
import type { Device } from '../../../api';
import {
  CapabilityControl,
  Card,
  Column,
  DeviceIcon,
  ErrorText,
  LabeledControl,
  Spinner,
  TitleRow,
  Typography,
} from '../../../components';
import { useDeviceCommand, useFormatters, useLocale } from '../../../hooks';
import {
  describeDeviceStatus,
  formatCapabilityValue,
  getDeviceName,
  getRoomName,
} from '../../../utils/deviceText';
import { joinDetails } from '../../../utils/text';
import { GasValveControl } from './GasValveControl';

const commandDebounceMs = 600;

export function DevicePanel({ device }: { device: Device }) {
  const { t } = useTranslation();
  const locale = useLocale();
  const { formatDateTime } = useFormatters();
  const deviceCommand = useDeviceCommand(device);

  return (
    <>
      <Card>
        <TitleRow
          leading={<DeviceIcon device={device} size={56} />}
          titleVariant="heading"
          title={getDeviceName(device, locale)}
          subtitle={joinDetails([
            getRoomName(device, locale),
            device.online
              ? describeDeviceStatus(device, locale)
              : t('devices.offline'),
          ])}
          trailing={deviceCommand.isPending && <Spinner />}
        />
        <Typography variant="caption">
          {t('devices.updatedAt', { time: formatDateTime(device.updatedAt) })}
        </Typography>
        <ErrorText message={deviceCommand.failureMessage} />
      </Card>
      {device.kind === 'gasValve' ? (
        <GasValveControl device={device} deviceCommand={deviceCommand} />
      ) : (
        <Card>
          {device.capabilities.map(capability => {
            const value = device.state[capability.key];
            return capability.writable ? (
              <Column key={capability.key} gap={8}>
                <Typography variant="rowTitle">
                  {capability.label[locale]}
                </Typography>
                <CapabilityControl
                  capability={capability}
                  value={value}
                  disabled={deviceCommand.isDisabled}
                  debounceMs={commandDebounceMs}
                  onChange={newValue =>
                    deviceCommand.sendCommand({ [capability.key]: newValue })
                  }
                />
              </Column>
            ) : (
              <LabeledControl
                key={capability.key}
                label={capability.label[locale]}
              >
                <Typography variant="section">
                  {value === undefined
                    ? t('devices.noValue')
                    : formatCapabilityValue(capability, value, locale)}
                </Typography>
              </LabeledControl>
            );
          })}
        </Card>
      )}
    </>
  );
}
