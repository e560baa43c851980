import { useTranslation } from 'react-i18next';
import { api, type SecurityMode } from '../../../api';
import {
  ChoiceCard,
  Column,
  ErrorText,
  GatewayOfflineMessage,
  IconDisc,
  InlineMessage,
  NotFoundState,
  QueryContent,
  ScrollScreen,
} from '../../../components';
import {
  useConfirmation,
  useDashboard,
  useFormatters,
  useWriteAction,
} from '../../../hooks';
import { spacing } from '../../../theme';
import { securityModeIcons } from '../../../utils/appearances';
import { joinDetails } from '../../../utils/text';

const securityModes: SecurityMode[] = ['off', 'away', 'night'];

export function SecurityModeScreen() {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const requestConfirmation = useConfirmation();
  const query = useDashboard();
  const [setSecurityMode, mutation] = api.useSetSecurityModeMutation();
  const result = mutation.data?.result ?? 'ok';

  const changeAction = useWriteAction(
    async (mode: SecurityMode, idempotencyHeader) => {
      const isConfirmed = await requestConfirmation({
        title: t(`security.confirmations.${mode}`),
        message: t(`security.descriptions.${mode}`),
        confirmLabel: t('security.change'),
      });
      if (isConfirmed) {
        await setSecurityMode({
          ...idempotencyHeader,
          body: { mode },
        }).unwrap();
      }
    },
  );

  return (
    <ScrollScreen onRefresh={query.refetch}>
      <GatewayOfflineMessage />
      <QueryContent query={query}>
        {({ security }) =>
          security ? (
            <>
              <Column
                role="radiogroup"
                aria-label={t('features.security')}
                gap={spacing.card}
              >
                {securityModes.map(mode => (
                  <ChoiceCard
                    key={mode}
                    leading={<IconDisc icon={securityModeIcons[mode]} />}
                    title={t(`security.modes.${mode}`)}
                    description={t(`security.descriptions.${mode}`)}
                    isSelected={mode === security.mode}
                    isPending={
                      mutation.isLoading &&
                      mutation.originalArgs?.body.mode === mode
                    }
                    disabled={changeAction.isDisabled}
                    onPress={() =>
                      mode !== security.mode && changeAction.execute(mode)
                    }
                  />
                ))}
              </Column>
              {result !== 'ok' && (
                <ErrorText message={t(`commands.${result}`)} />
              )}
              {security.changedAt && (
                <InlineMessage
                  icon="history"
                  title={t('security.lastChange')}
                  message={joinDetails([
                    formatDateTime(security.changedAt),
                    security.changeSource &&
                      t(`history.sources.${security.changeSource}`),
                    security.changedByName,
                  ])}
                />
              )}
              {!security.mode && (
                <InlineMessage tone="warning" title={t('security.unknown')} />
              )}
            </>
          ) : (
            <NotFoundState />
          )
        }
      </QueryContent>
    </ScrollScreen>
  );
}
