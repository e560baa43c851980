import { createListenerMiddleware } from '@reduxjs/toolkit';
import { api, type Account } from '../api';
import { storeAccount } from '../api/cacheUpdates';
import { endSession } from './sessionSlice';
import { setPushMessage } from './toastSlice';

type ApiRootState = { api: ReturnType<typeof api.reducer> };

const selectAccountQuery = api.endpoints.getAccount.select();

function hasLostAccess(
  previousAccount: Account | undefined,
  account: Account,
): boolean {
  const previousMembership = previousAccount?.membership;
  const hasLeftHousehold =
    previousMembership && previousMembership.id !== account.membership?.id;
  return Boolean(
    hasLeftHousehold || (previousAccount?.isManager && !account.isManager),
  );
}

/** Erases cached server data when the session ends or the user loses a membership. */
export function createCacheErasureMiddleware() {
  const listener = createListenerMiddleware<ApiRootState>();
  listener.startListening({
    actionCreator: endSession,
    effect: (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
    },
  });
  listener.startListening({
    predicate: (_action, state, previousState) =>
      selectAccountQuery(state).data !== selectAccountQuery(previousState).data,
    effect: (_action, { dispatch, getState, getOriginalState }) => {
      const account = selectAccountQuery(getState()).data;
      if (
        account &&
        hasLostAccess(selectAccountQuery(getOriginalState()).data, account)
      ) {
        dispatch(api.util.resetApiState());
        dispatch(storeAccount(account));
        dispatch(setPushMessage(null));
      }
    },
  });
  return listener.middleware;
}
