import { StyleSheet } from 'react-native';
import { createThemedStyles, radii, sizes, type ColorName } from '../theme';
import type { IconName } from '../utils/appearances';
import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const labelColors = {
  filled: 'textOnBrand',
  tinted: 'brand',
  text: 'brand',
  dashed: 'brand',
  danger: 'danger',
} satisfies Record<string, ColorName>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof labelColors;
  icon?: IconName;
  accessibilityLabel?: string;
  disabled?: boolean;
  isLoading?: boolean;
  isCompact?: boolean;
  /** Takes an equal share of a Row. */
  fill?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  icon,
  accessibilityLabel = label,
  disabled,
  isLoading,
  isCompact,
  fill,
}: ButtonProps) {
  const styles = useStyles();
  const isDimmed = disabled && !isLoading;
  const color = isDimmed ? 'textSecondary' : labelColors[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={disabled || isLoading}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        fill && styles.fill,
        isDimmed && variant !== 'text' && styles.dimmed,
      ]}
    >
      {isLoading ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Typography
        variant={isCompact ? 'rowTitle' : 'section'}
        color={color}
        align="center"
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 6,
      minHeight: sizes.field,
      paddingVertical: 8,
      paddingHorizontal: 16,
      borderRadius: radii.button,
    },
    compact: { minHeight: sizes.touchTarget, paddingHorizontal: 12 },
    fill: { flex: 1, alignSelf: 'stretch' },
    label: { flexShrink: 1 },
    filled: { backgroundColor: colors.brand },
    tinted: { backgroundColor: colors.brandTint },
    text: {},
    dashed: {
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.controlOutline,
    },
    danger: { borderWidth: 1, borderColor: colors.danger },
    dimmed: {
      backgroundColor: colors.inputBackground,
      borderColor: colors.border,
    },
  }),
);
