import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { useThemeColors, type ColorName } from '../theme';
import type { IconName } from '../utils/appearances';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 22, color = 'textSecondary' }: IconProps) {
  const colors = useThemeColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
    />
  );
}
