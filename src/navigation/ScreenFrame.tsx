import { useHeaderHeight } from '@react-navigation/elements';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, EmergencyBanner, OfflineBanner } from '../components';

interface ScreenFrameProps {
  children: ReactNode;
  hasTabBar?: boolean;
}

/** Gives every screen the banners, the safe area and keyboard avoidance. */
export function ScreenFrame({ children, hasTabBar }: ScreenFrameProps) {
  const headerHeight = useHeaderHeight();
  const insets = useSafeAreaInsets();
  const padding = {
    paddingTop: headerHeight > 0 ? 0 : insets.top,
    paddingBottom: hasTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight - padding.paddingBottom}
      style={styles.container}
    >
      <Column fill gap={0} style={padding}>
        <EmergencyBanner />
        <OfflineBanner />
        <Column fill gap={0}>
          {children}
        </Column>
      </Column>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
