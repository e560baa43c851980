import { useTranslation } from 'react-i18next';
import type { Device } from '../../../api';
import { Button, Card, Typography } from '../../../components';
import { useConfirmation, type DeviceCommand } from '../../../hooks';

export function GasValveControl({
  device,
  deviceCommand,
}: {
  device: Device;
  deviceCommand: DeviceCommand;
}) {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  async function lockValve() {
    const isConfirmed = await requestConfirmation({
      title: t('devices.lockTitle'),
      message: t('devices.unlockOnSite'),
      confirmLabel: t('devices.lock'),
    });
    if (isConfirmed) {
      await deviceCommand.sendCommand({ locked: true });
    }
  }

  return (
    <Card>
      {!device.state.locked && (
        <Button
          icon="lock-outline"
          label={t('devices.lock')}
          isLoading={deviceCommand.isPending}
          disabled={deviceCommand.isDisabled}
          onPress={lockValve}
        />
      )}
      <Typography color="textSecondary">{t('devices.unlockOnSite')}</Typography>
    </Card>
  );
}
