import { useTranslation } from 'react-i18next';
import type { AutomationRun } from '../../../api';
import { StatusBadge } from '../../../components';

const statusTones = {
  queued: 'info',
  running: 'info',
  skipped: 'brand',
  missed: 'warning',
  interrupted: 'danger',
} as const;

export function RunStatusBadge({ run }: { run: AutomationRun }) {
  const { t } = useTranslation();
  if (run.status !== 'completed') {
    return (
      <StatusBadge
        tone={statusTones[run.status]}
        label={t(`automations.runStatuses.${run.status}`)}
      />
    );
  }
  const successCount = run.actionResults.filter(
    result => result === 'ok',
  ).length;
  const actionCount = run.actions.length;
  return (
    <StatusBadge
      tone={successCount === actionCount ? 'success' : 'danger'}
      label={t('automations.result', { successCount, actionCount })}
    />
  );
}
