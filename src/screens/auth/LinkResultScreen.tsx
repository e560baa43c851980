import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { householdLinkMutationOptions } from '../../api/sharedMutations';
import { Button, EmptyState, ScrollScreen } from '../../components';
import { useAccount } from '../../hooks';

/** Follows a link that opens only the community tabs. */
export function LinkResultScreen() {
  const { t } = useTranslation();
  const isPending = useAccount().membership?.status === 'pending';
  const [, linkMutation] = api.useLinkHouseholdMutation(
    householdLinkMutationOptions,
  );
  return (
    <ScrollScreen
      isCentered
      footer={
        <Button label={t('link.openCommunity')} onPress={linkMutation.reset} />
      }
    >
      {isPending ? (
        <EmptyState
          icon="account-clock-outline"
          title={t('access.pendingTitle')}
          message={t('access.pendingMessage')}
        />
      ) : (
        <EmptyState
          icon="home-off-outline"
          title={t('access.unavailableTitle')}
          message={t('access.unavailableMessage')}
        />
      )}
    </ScrollScreen>
  );
}
