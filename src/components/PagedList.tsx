import { useTranslation } from 'react-i18next';
import { useIsOffline } from '../hooks';
import { Button } from './Button';
import type { QueryState } from './QueryContent';
import { QueryList, type QueryListProps } from './QueryList';

export interface PagedQuery<Item> extends QueryState<{
  pages: { items: Item[] }[];
}> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

export interface PagedListProps<Item> extends Omit<
  QueryListProps<Item>,
  'items'
> {
  query: PagedQuery<Item>;
  items?: Item[];
}

export function getPagedItems<Item>(query: PagedQuery<Item>): Item[] {
  return query.currentData?.pages.flatMap(page => page.items) ?? [];
}

export function PagedList<Item extends { id: string }>({
  query,
  items = getPagedItems(query),
  ...listProps
}: PagedListProps<Item>) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const canLoadMore = query.hasNextPage && !isOffline;
  return (
    <QueryList
      {...listProps}
      items={items}
      query={query}
      onEndReached={
        canLoadMore && !query.isFetching && !query.error
          ? () => query.fetchNextPage()
          : undefined
      }
      ListFooterComponent={
        canLoadMore ? (
          <Button
            variant="text"
            isCompact
            label={t('common.loadMore')}
            isLoading={query.isFetching}
            onPress={query.fetchNextPage}
          />
        ) : null
      }
    />
  );
}
