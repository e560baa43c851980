import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { api } from '../../../api';
import {
  Card,
  IconButton,
  InlineMessage,
  Row,
  TitleRow,
  Toggle,
  Typography,
} from '../../../components';
import { useFormatters, useIsOffline, useWriteAction } from '../../../hooks';
import { describeAutomation } from './automationText';
import { RunNowButton, type RunNowButtonProps } from './RunNowButton';
import { RunStatusBadge } from './RunStatusBadge';
import { useTextContext } from './useTextContext';

export function AutomationCard({ automation, fetchedAtMs }: RunNowButtonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const textContext = useTextContext();
  const { formatDateTime } = useFormatters();
  const {
    id: automationId,
    name,
    conditions,
    actions,
    nextRunAt,
    lastRun,
  } = automation;
  const [setAutomationEnabled] = api.useSetAutomationEnabledMutation();
  const enableAction = useWriteAction((enabled: boolean) =>
    setAutomationEnabled({ automationId, body: { enabled } }).unwrap(),
  );

  return (
    <Card>
      <TitleRow
        title={name}
        subtitle={
          nextRunAt
            ? t('automations.nextRun', { time: formatDateTime(nextRunAt) })
            : undefined
        }
        trailing={
          <Toggle
            label={name}
            value={automation.enabled}
            disabled={enableAction.isDisabled}
            onChange={enableAction.execute}
          />
        }
      />
      {actions.length > 0 && (
        <Typography>{describeAutomation(textContext, automation)}</Typography>
      )}
      {automation.needsEdit && (
        <InlineMessage
          tone="warning"
          icon="alert-outline"
          title={t('errors.automation_needs_edit')}
        />
      )}
      {lastRun && (
        <Row wrap gap={8}>
          <RunStatusBadge run={lastRun} />
          <Typography variant="caption">
            {formatDateTime(lastRun.triggeredAt)}
          </Typography>
        </Row>
      )}
      <Row gap={8}>
        <RunNowButton automation={automation} fetchedAtMs={fetchedAtMs} />
        <IconButton
          hasBackground
          icon="history"
          color="brand"
          label={t('titles.AutomationRuns')}
          onPress={() =>
            navigation.navigate('AutomationRuns', { automationId })
          }
        />
        <IconButton
          hasBackground
          icon="pencil-outline"
          color="brand"
          label={t('common.edit')}
          disabled={isOffline}
          onPress={() =>
            navigation.navigate('AutomationEditor', {
              automationId,
              initialValues: { name, conditions, actions },
            })
          }
        />
      </Row>
    </Card>
  );
}
