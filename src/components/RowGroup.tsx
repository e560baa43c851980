import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles } from '../theme';
import { Card } from './Card';

/** A card of ListRow children with a divider between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const rows = Children.toArray(children);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {Children.map(rows, (child, index) => (
        <View style={index > 0 && styles.dividedRow}>{child}</View>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: { padding: 0, gap: 0, overflow: 'hidden' },
    dividedRow: { borderTopWidth: 1, borderTopColor: colors.border },
  }),
);
