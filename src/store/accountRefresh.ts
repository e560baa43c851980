import { isRejectedWithValue, type Middleware } from '@reduxjs/toolkit';
import { api } from '../api';
import { isForbiddenError } from '../api/apiErrors';

/** A 403 means that the cached account is outdated: its consent, membership or features have changed. */
export const refetchAccountWhenForbidden: Middleware =
  store => next => action => {
    const result = next(action);
    if (isRejectedWithValue(action) && isForbiddenError(action.payload)) {
      store.dispatch(api.util.invalidateTags(['Account']));
    }
    return result;
  };
