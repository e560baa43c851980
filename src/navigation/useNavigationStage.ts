import { api, type Account } from '../api';
import {
  heldConsentMutationOptions,
  householdLinkMutationOptions,
} from '../api/sharedMutations';
import { useAppSelector } from '../store/storeHooks';
import { canControlHome } from '../utils/accountAccess';

export type NavigationStage =
  | 'consent'
  | 'signedOut'
  | 'loadingAccount'
  | 'consentRenewal'
  | 'unlinked'
  | 'linkResult'
  | 'linked';

export function useNavigationStage(
  account: Account | undefined,
): NavigationStage {
  const { token, hasCompletedConsentScreen } = useAppSelector(
    state => state.session,
  );
  const [, heldConsentMutation] = api.useAcceptConsentMutation(
    heldConsentMutationOptions,
  );
  const [, linkMutation] = api.useLinkHouseholdMutation(
    householdLinkMutationOptions,
  );

  if (!token) {
    return hasCompletedConsentScreen ? 'signedOut' : 'consent';
  }
  if (!account || heldConsentMutation.isLoading) {
    return 'loadingAccount';
  }
  if (!account.hasCurrentConsent) {
    return 'consentRenewal';
  }
  if (!account.complex) {
    return 'unlinked';
  }
  return linkMutation.isSuccess &&
    account.membership &&
    !canControlHome(account)
    ? 'linkResult'
    : 'linked';
}
