import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { createThemedStyles, spacing } from '../theme';

export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return <View style={styles.bar}>{children}</View>;
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    bar: {
      gap: 8,
      paddingVertical: 12,
      paddingHorizontal: spacing.gutter,
      borderTopWidth: 1,
      borderTopColor: colors.border,
      backgroundColor: colors.screenBackground,
    },
  }),
);
