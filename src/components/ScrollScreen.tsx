import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useRefreshControl } from '../hooks';
import { spacing } from '../theme';
import { ActionBar } from './ActionBar';

interface ScrollScreenProps {
  children: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  isCentered?: boolean;
  onRefresh?: () => PromiseLike<unknown>;
}

export function ScrollScreen({
  children,
  footer,
  isCentered,
  onRefresh,
}: ScrollScreenProps) {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <>
      <ScrollView
        contentContainerStyle={[styles.content, isCentered && styles.centered]}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
      >
        {children}
      </ScrollView>
      {footer ? <ActionBar>{footer}</ActionBar> : null}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.section, padding: spacing.gutter },
  centered: { flexGrow: 1, justifyContent: 'center' },
});
