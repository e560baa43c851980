import { api, type SessionGrant } from '../api';
import { storeAccount } from '../api/cacheUpdates';
import { heldConsentMutationOptions } from '../api/sharedMutations';
import type { AppDispatch, RootState } from './createStore';
import { storeToken } from './sessionSlice';

export function startSession({ token, account }: SessionGrant) {
  return (dispatch: AppDispatch, getState: () => RootState) => {
    const { heldConsentVersion } = getState().session;
    // The app may have been stopped between erasing the previous token and erasing its cache.
    dispatch(api.util.resetApiState());
    dispatch(storeToken(token));
    dispatch(storeAccount(account));
    if (heldConsentVersion && !account.hasCurrentConsent) {
      dispatch(
        api.endpoints.acceptConsent.initiate(
          { body: { version: heldConsentVersion } },
          heldConsentMutationOptions,
        ),
      );
    }
  };
}
