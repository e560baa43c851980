import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';
import { getPagedItems, PagedList, type PagedListProps } from './PagedList';
import { Typography } from './Typography';

interface GroupedListProps<Item> extends PagedListProps<Item> {
  getGroupTitle: (item: Item) => string;
}

/** Draws consecutive rows with the same title as one card, while each row remains a virtualised item. */
export function GroupedList<Item extends { id: string }>({
  getGroupTitle,
  renderItem,
  ...listProps
}: GroupedListProps<Item>) {
  const styles = useStyles();
  const items = getPagedItems(listProps.query);

  function renderGroupedItem(item: Item, index: number) {
    const title = getGroupTitle(item);
    const isInSameGroup = (other: Item | undefined) =>
      other !== undefined && getGroupTitle(other) === title;
    const isFirst = !isInSameGroup(items[index - 1]);
    const isLast = !isInSameGroup(items[index + 1]);
    return (
      <View>
        {isFirst && (
          <Typography
            role="heading"
            variant="label"
            color="textSecondary"
            style={styles.title}
          >
            {title}
          </Typography>
        )}
        <View
          style={[
            styles.row,
            isFirst && styles.firstRow,
            isLast && styles.lastRow,
          ]}
        >
          {renderItem(item, index)}
        </View>
      </View>
    );
  }

  return (
    <PagedList
      {...listProps}
      items={items}
      renderItem={renderGroupedItem}
      ItemSeparatorComponent={null}
    />
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    title: { marginBottom: 8 },
    row: {
      overflow: 'hidden',
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: radii.card,
      borderTopRightRadius: radii.card,
    },
    lastRow: {
      marginBottom: spacing.section,
      borderBottomLeftRadius: radii.card,
      borderBottomRightRadius: radii.card,
    },
  }),
);
