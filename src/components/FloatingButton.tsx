import { StyleSheet } from 'react-native';
import { useIsOffline } from '../hooks';
import { createThemedStyles, radii, shadows, sizes, spacing } from '../theme';
import type { IconName } from '../utils/appearances';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  icon?: IconName;
  label: string;
  onPress: () => void;
}

/** Opens an editor, so it is disabled while offline. */
export function FloatingButton({
  icon = 'plus',
  label,
  onPress,
}: FloatingButtonProps) {
  const styles = useStyles();
  const isOffline = useIsOffline();
  return (
    <Touchable
      aria-label={label}
      disabled={isOffline}
      onPress={onPress}
      style={[styles.button, isOffline && styles.disabled]}
    >
      <Icon
        name={icon}
        size={26}
        color={isOffline ? 'textSecondary' : 'textOnBrand'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      position: 'absolute',
      right: spacing.gutter,
      bottom: spacing.gutter,
      width: sizes.floatingButton,
      height: sizes.floatingButton,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.brand,
      boxShadow: shadows.floating,
    },
    disabled: { backgroundColor: colors.inputBackground },
  }),
);
