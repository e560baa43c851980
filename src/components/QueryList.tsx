import type { ReactElement, ReactNode, Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps } from 'react-native';
import { useRefreshControl } from '../hooks';
import { sizes, spacing } from '../theme';
import { getVisibleData, QueryFallback, type QueryState } from './QueryContent';

type ForwardedListProps<Item> = Pick<
  FlatListProps<Item>,
  | 'ItemSeparatorComponent'
  | 'ListFooterComponent'
  | 'maintainVisibleContentPosition'
  | 'numColumns'
  | 'onEndReached'
  | 'onScroll'
>;

export interface QueryListProps<Item> extends ForwardedListProps<Item> {
  query: QueryState<unknown>;
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
  header?: ReactNode;
  emptyState: ReactElement | null;
  ref?: Ref<FlatList<Item>>;
}

function CardSeparator() {
  return <View style={styles.separator} />;
}

/** A virtualised list with pull-to-refresh and the loading, empty, error and offline states. */
export function QueryList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  header,
  emptyState,
  ...listProps
}: QueryListProps<Item>) {
  const refreshControl = useRefreshControl(query.refetch);
  const hasData = getVisibleData(query) !== undefined;
  return (
    <FlatList
      data={hasData ? items : []}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListEmptyComponent={
        hasData ? emptyState : <QueryFallback query={query} />
      }
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  // The last item scrolls clear of a floating button.
  content: {
    padding: spacing.gutter,
    paddingBottom: sizes.floatingButton + 2 * spacing.gutter,
  },
  header: { gap: spacing.card, marginBottom: spacing.card },
  separator: { height: spacing.card },
});
