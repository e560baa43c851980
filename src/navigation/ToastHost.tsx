import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Icon, Row, Typography } from '../components';
import { useAnnouncement } from '../hooks';
import { useAppDispatch, useAppSelector } from '../store/storeHooks';
import { setToast } from '../store/toastSlice';
import { radii, shadows, spacing, useThemeColors } from '../theme';

const displayDurationsMs = { success: 2_500, danger: 5_000 };

/** Appears at the top of the screen, where the keyboard cannot cover it. */
export function ToastHost() {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const toast = useAppSelector(state => state.toasts.toast);

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    const timer = setTimeout(
      () => dispatch(setToast(null)),
      displayDurationsMs[toast.tone],
    );
    return () => clearTimeout(timer);
  }, [dispatch, toast]);

  if (!toast) {
    return null;
  }
  return (
    <Row
      accessible
      role="alert"
      gap={8}
      style={[
        styles.toast,
        { top: insets.top, backgroundColor: colors[toast.tone] },
      ]}
    >
      <Icon
        name={toast.tone === 'success' ? 'check-circle' : 'alert-circle'}
        color="textOnBrand"
      />
      <Column fill>
        <Typography variant="rowTitle" color="textOnBrand">
          {toast.message}
        </Typography>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.card,
    right: spacing.card,
    marginTop: 6,
    padding: 14,
    borderRadius: radii.button,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
});
