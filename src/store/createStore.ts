import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { rememberEnhancer } from 'redux-remember';
import { api } from '../api';
import type { KeyValueStorage } from '../native/NativeServices';
import { refetchAccountWhenForbidden } from './accountRefresh';
import { createCacheErasureMiddleware } from './cacheErasure';
import { retainCacheEntries, serializeApiCache } from './cachePersistence';
import { connectivitySlice } from './connectivitySlice';
import { reduceIsRehydrated } from './rehydration';
import { sessionSlice } from './sessionSlice';
import { toastSlice } from './toastSlice';

const reducer = combineReducers({
  api: api.reducer,
  session: sessionSlice.reducer,
  connectivity: connectivitySlice.reducer,
  toasts: toastSlice.reducer,
  isRehydrated: reduceIsRehydrated,
});

export function createStore(apiUrl: string, storage: KeyValueStorage) {
  return configureStore({
    reducer,
    middleware: getDefaultMiddleware =>
      // Both development checks traverse the whole cache on each action, which stalls a long feed.
      getDefaultMiddleware({
        thunk: { extraArgument: { apiUrl } },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createCacheErasureMiddleware())
        .concat(
          retainCacheEntries,
          refetchAccountWhenForbidden,
          api.middleware,
        ),
    enhancers: getDefaultEnhancers =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }).concat(
        rememberEnhancer(storage, ['session', 'api'], {
          prefix: 'maru.v1.',
          persistThrottle: 300,
          serialize: (state, key) =>
            key === 'api' ? serializeApiCache(state) : JSON.stringify(state),
        }),
      ),
  });
}

export type RootState = ReturnType<typeof reducer>;
export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
