import { useTranslation } from 'react-i18next';
import { useAccount } from '../hooks';
import { isActiveResident } from '../utils/accountAccess';
import { InlineMessage } from './InlineMessage';

export function HomeControlUnavailableMessage() {
  const { t } = useTranslation();
  return (
    <InlineMessage
      icon="home-off-outline"
      title={t('access.unavailableTitle')}
      message={t('access.unavailableMessage')}
    />
  );
}

/** Renders only for a pending member. */
export function PendingApprovalMessage() {
  const { t } = useTranslation();
  return useAccount().membership?.status === 'pending' ? (
    <InlineMessage
      tone="warning"
      icon="account-clock-outline"
      title={t('access.pendingTitle')}
      message={t('access.pendingMessage')}
    />
  ) : null;
}

/** Explains to a resident why the app has only the community tabs. */
export function AccessMessage() {
  const account = useAccount();
  return isActiveResident(account) && !account.complex?.homeControlAvailable ? (
    <HomeControlUnavailableMessage />
  ) : (
    <PendingApprovalMessage />
  );
}
