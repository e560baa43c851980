import type { Middleware } from '@reduxjs/toolkit';
import { api } from '../api';
import { isRejectedRequest } from '../api/apiErrors';

type ApiState = ReturnType<typeof api.reducer>;

/** At 3 bytes per Hangul character, this stays below Android's limit of 2 MB for one stored value. */
const maxPersistedCacheLength = 600_000;

/**
 * RTK Query deletes an invalidated entry that no screen shows, which would empty the offline cache
 * on each reconnect. Such an entry is kept instead, and refetched when its screen mounts.
 */
export const retainCacheEntries: Middleware = () => next => action =>
  api.internalActions.removeQueryResult.match(action) ? action : next(action);

function truncateToFirstPage(data: unknown): unknown {
  const isPaged = typeof data === 'object' && data !== null && 'pages' in data;
  return isPaged && Array.isArray(data.pages)
    ? { pages: data.pages.slice(0, 1), pageParams: [null] }
    : data;
}

function getPersistencePriority(entry: ApiState['queries'][string]): number {
  const isRequiredAtLaunch =
    entry?.endpointName === 'getAccount' ||
    entry?.endpointName === 'getDashboard';
  return isRequiredAtLaunch
    ? Number.MAX_SAFE_INTEGER
    : (entry?.fulfilledTimeStamp ?? 0);
}

/** Keeps the entries that the app opens on, then the most recent ones that fit. */
export function serializeApiCache({ queries, provided }: ApiState): string {
  const entries = Object.entries(queries).sort(
    ([, first], [, second]) =>
      getPersistencePriority(second) - getPersistencePriority(first),
  );
  const persistedQueries: Record<string, unknown> = {};
  const persistedTags: Record<string, unknown> = {};
  const tagsByCacheKey: Record<string, unknown> = provided.keys;
  const serializeEntries = () =>
    JSON.stringify({
      queries: persistedQueries,
      mutations: {},
      provided: { keys: persistedTags },
    });
  let remainingLength = maxPersistedCacheLength - serializeEntries().length;

  for (const [cacheKey, entry] of entries) {
    if (!entry?.data || isRejectedRequest(entry.error)) {
      continue;
    }
    // RTK Query does not restore an entry that was refetching, although it has data.
    const persistedEntry = {
      ...entry,
      status: 'fulfilled',
      error: undefined,
      data: truncateToFirstPage(entry.data),
    };
    const entryLength = JSON.stringify([
      cacheKey,
      persistedEntry,
      cacheKey,
      tagsByCacheKey[cacheKey],
    ]).length;
    if (entryLength <= remainingLength) {
      remainingLength -= entryLength;
      persistedQueries[cacheKey] = persistedEntry;
      persistedTags[cacheKey] = tagsByCacheKey[cacheKey];
    }
  }
  return serializeEntries();
}
