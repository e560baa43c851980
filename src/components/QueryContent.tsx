import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getErrorBody, isRejectedRequest } from '../api/apiErrors';
import { useErrorMessage, useIsOffline } from '../hooks';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Spinner } from './Spinner';

export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  refetch: () => PromiseLike<unknown>;
}

/** Cached data stays visible through a connection error, but not after the server has refused it. */
export function getVisibleData<Data>(
  query: QueryState<Data>,
): Data | undefined {
  return isRejectedRequest(query.error) ? undefined : query.currentData;
}

export function NotFoundState() {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="file-hidden"
      title={t('query.notFoundTitle')}
      message={t('query.notFoundMessage')}
    />
  );
}

/** The loading, offline and error states of a query that has no data to show. */
export function QueryFallback({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { getErrorMessage } = useErrorMessage();
  const retryButton = (
    <Button
      variant="tinted"
      label={t('common.retry')}
      isLoading={query.isFetching}
      onPress={query.refetch}
    />
  );

  if (getErrorBody(query.error)?.code === 'not_found') {
    return <NotFoundState />;
  }
  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title={t('query.offlineTitle')}
        message={t('query.offlineMessage')}
        action={retryButton}
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('query.errorTitle')}
        message={getErrorMessage(query.error)}
        action={retryButton}
      />
    );
  }
  return (
    <View style={styles.loading}>
      <Spinner />
    </View>
  );
}

interface QueryContentProps<Data> {
  query: QueryState<Data>;
  /** The same item from a list, shown until the query has data. */
  cachedData?: Data;
  children: (data: Data) => ReactNode;
}

export function QueryContent<Data>({
  query,
  cachedData,
  children,
}: QueryContentProps<Data>) {
  const data = getVisibleData({
    ...query,
    currentData: query.currentData ?? cachedData,
  });
  return data === undefined ? <QueryFallback query={query} /> : children(data);
}

const styles = StyleSheet.create({
  loading: { paddingVertical: 64 },
});
