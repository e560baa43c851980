import {
  createApi,
  fetchBaseQuery,
  type BaseQueryApi,
  type BaseQueryFn,
  type FetchArgs,
  type FetchBaseQueryError,
} from '@reduxjs/toolkit/query/react';
import { setServerReachable } from '../store/connectivitySlice';
import { isRehydrationAction } from '../store/rehydration';
import { endSession, type SessionState } from '../store/sessionSlice';
import { getErrorBody, isConnectionError } from './apiErrors';

/** Longer than the 10 s that the server waits for a gateway. */
const requestTimeoutMs = 13_000;

export const cacheTags = [
  'Account',
  'Automations',
  'BlockedUsers',
  'Comments',
  'Consent',
  'ControlHistory',
  'Dashboard',
  'Energy',
  'Events',
  'Facilities',
  'Households',
  'Members',
  'Moderation',
  'Notices',
  'Posts',
  'ReferenceData',
  'VisitorCars',
  'Votes',
] as const;

export type CacheTag = (typeof cacheTags)[number];

function getRequestContext({ extra, getState }: BaseQueryApi) {
  const { apiUrl } = extra as { apiUrl: string };
  const { session } = getState() as { session: SessionState };
  return { apiUrl, token: session.token };
}

const baseQuery: BaseQueryFn<
  string | FetchArgs,
  unknown,
  FetchBaseQueryError
> = async (args, queryApi, extraOptions) => {
  const { apiUrl, token } = getRequestContext(queryApi);
  const sendRequest = fetchBaseQuery({
    baseUrl: apiUrl,
    timeout: requestTimeoutMs,
    prepareHeaders: headers => {
      if (token) {
        headers.set('Authorization', `Bearer ${token}`);
      }
    },
  });

  let result = await sendRequest(args, queryApi, extraOptions);
  const isRetryable =
    isConnectionError(result.error) &&
    (result.meta?.response?.status ?? 500) >= 500;
  if (isRetryable && !queryApi.signal.aborted) {
    result = await sendRequest(args, queryApi, extraOptions);
  }
  if (queryApi.signal.aborted) {
    return result;
  }

  queryApi.dispatch(setServerReachable(!isConnectionError(result.error)));
  // A late 401 for an earlier token must not end the current session.
  if (
    getErrorBody(result.error)?.code === 'unauthenticated' &&
    token &&
    token === getRequestContext(queryApi).token
  ) {
    queryApi.dispatch(endSession());
  }
  return result;
};

export const baseApi = createApi({
  baseQuery,
  tagTypes: cacheTags,
  keepUnusedDataFor: Infinity,
  refetchOnMountOrArgChange: true,
  // The default waits for all requests, so one slow device command would delay every live update.
  invalidationBehavior: 'immediately',
  extractRehydrationInfo: action =>
    isRehydrationAction<{ api: never }>(action)
      ? action.payload.api
      : undefined,
  endpoints: () => ({}),
});
