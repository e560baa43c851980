import { useTranslation } from 'react-i18next';
import type { AutomationAction } from '../../../api';
import { useConfirmation, useDashboardField } from '../../../hooks';

/** The returned function resolves to true without asking if no action locks a gas valve. */
export function useGasLockConfirmation() {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const devices = useDashboardField('devices') ?? [];

  return async (actions: AutomationAction[], confirmLabel: string) => {
    const locksGasValve = devices.some(
      device =>
        device.kind === 'gasValve' &&
        actions.some(action => action.deviceId === device.id),
    );
    return (
      !locksGasValve ||
      requestConfirmation({
        title: t('automations.gasLockTitle'),
        message: t('devices.unlockOnSite'),
        confirmLabel,
      })
    );
  };
}
