import type { AutomationRun } from '../../../api';
import {
  Card,
  InlineMessage,
  ResultBadge,
  TextRow,
  TitleRow,
  Typography,
  type DisplayedResult,
} from '../../../components';
import { useFormatters } from '../../../hooks';
import { capitalizeText } from '../../../utils/text';
import {
  describeAction,
  describeCondition,
  describeDeviceClause,
  type TextContext,
} from './automationText';
import { RunStatusBadge } from './RunStatusBadge';

function getActionResult(
  { status, actionResults }: AutomationRun,
  actionIndex: number,
): DisplayedResult {
  const isNextAction = actionIndex === actionResults.length;
  const result = actionResults[actionIndex];
  if (result) {
    return result;
  }
  if (status === 'interrupted') {
    return isNextAction ? 'unknown' : 'notRun';
  }
  return status === 'running' && isNextAction ? 'pending' : 'waiting';
}

function explainRun(
  textContext: TextContext,
  { status, skipReason, unmetCondition }: AutomationRun,
): string | undefined {
  const { t } = textContext;
  if (skipReason) {
    const clause = unmetCondition
      ? describeDeviceClause(textContext, unmetCondition)
      : '';
    return t(`automations.explanations.${skipReason}`, { clause });
  }
  return status === 'missed' || status === 'interrupted'
    ? t(`automations.explanations.${status}`)
    : undefined;
}

export function RunCard({
  run,
  textContext,
}: {
  run: AutomationRun;
  textContext: TextContext;
}) {
  const { t } = textContext;
  const { formatDateTime } = useFormatters();
  const explanation = explainRun(textContext, run);
  const hasStarted = run.status !== 'skipped' && run.status !== 'missed';
  return (
    <Card>
      <TitleRow
        titleVariant="rowTitle"
        title={formatDateTime(run.triggeredAt)}
        subtitle={
          run.trigger.type === 'manual'
            ? t('automations.manualRun')
            : capitalizeText(describeCondition(textContext, run.trigger))
        }
        trailing={<RunStatusBadge run={run} />}
      />
      {explanation !== undefined && <InlineMessage title={explanation} />}
      {hasStarted &&
        run.actions.map((action, actionIndex) => (
          <TextRow
            key={actionIndex}
            trailing={
              <ResultBadge result={getActionResult(run, actionIndex)} />
            }
          >
            <Typography variant="detail" color="textPrimary">
              {capitalizeText(describeAction(textContext, action))}
            </Typography>
          </TextRow>
        ))}
    </Card>
  );
}
