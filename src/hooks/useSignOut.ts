import { useTranslation } from 'react-i18next';
import { api } from '../api';
import { endSession } from '../store/sessionSlice';
import { useAppDispatch } from '../store/storeHooks';
import { useConfirmation } from './useConfirmation';
import { useIsOffline } from './useIsOffline';

/** Works offline too: the token and the cache are erased whether or not the server can revoke the session. */
export function useSignOut() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const requestConfirmation = useConfirmation();
  const [revokeSession, { isLoading }] = api.useSignOutMutation();

  async function signOut() {
    if (
      await requestConfirmation({
        title: t('settings.signOutTitle'),
        confirmLabel: t('settings.signOut'),
      })
    ) {
      if (!isOffline) {
        await revokeSession();
      }
      dispatch(endSession());
    }
  }

  return { signOut, isSigningOut: isLoading };
}
