import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii, sizes, type ColorName } from '../theme';
import type { IconName } from '../utils/appearances';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  disabled?: boolean;
  hasBackground?: boolean;
  badgeCount?: number;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'textPrimary',
  disabled,
  hasBackground,
  badgeCount = 0,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, hasBackground && styles.background]}
    >
      <Icon name={icon} size={24} color={disabled ? 'controlOutline' : color} />
      {badgeCount > 0 && (
        <View style={styles.badge}>
          <Typography
            variant="label"
            color="textOnBrand"
            allowFontScaling={false}
          >
            {badgeCount > 99 ? '99+' : badgeCount}
          </Typography>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    button: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
    },
    background: { backgroundColor: colors.inputBackground },
    badge: {
      position: 'absolute',
      top: 3,
      right: 3,
      minWidth: 18,
      paddingHorizontal: 4,
      alignItems: 'center',
      borderRadius: radii.round,
      backgroundColor: colors.danger,
    },
  }),
);
