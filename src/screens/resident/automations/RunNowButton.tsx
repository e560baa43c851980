import { useTranslation } from 'react-i18next';
import { api, type Automation } from '../../../api';
import { WriteButton } from '../../../components';
import { useSecondsUntil, useWriteAction } from '../../../hooks';
import { useGasLockConfirmation } from './useGasLockConfirmation';

export interface RunNowButtonProps {
  automation: Automation;
  /** automation.secondsUntilRunnable counts from this time. */
  fetchedAtMs: number;
}

export function RunNowButton({ automation, fetchedAtMs }: RunNowButtonProps) {
  const { t } = useTranslation();
  const confirmGasLock = useGasLockConfirmation();
  const remainingSeconds = useSecondsUntil(
    fetchedAtMs + automation.secondsUntilRunnable * 1000,
  );
  const [runAutomation] = api.useRunAutomationMutation();
  const runAction = useWriteAction(async (_input, idempotencyHeader) => {
    if (await confirmGasLock(automation.actions, t('automations.runNow'))) {
      await runAutomation({
        ...idempotencyHeader,
        automationId: automation.id,
      }).unwrap();
    }
  });
  return (
    <WriteButton
      variant="tinted"
      isCompact
      fill
      icon="play"
      label={
        remainingSeconds > 0
          ? t('automations.runnableIn', { seconds: remainingSeconds })
          : t('automations.runNow')
      }
      disabled={remainingSeconds > 0 || automation.actions.length === 0}
      action={runAction}
    />
  );
}
