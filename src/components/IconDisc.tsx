import { StyleSheet, View } from 'react-native';
import { radii, useThemeColors, type ColorName, type Tone } from '../theme';
import type { IconName } from '../utils/appearances';
import { Icon } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  variant?: 'tinted' | 'filled' | 'muted';
  size?: number;
}

export function IconDisc({
  icon,
  tone = 'brand',
  variant = 'tinted',
  size = 40,
}: IconDiscProps) {
  const colors = useThemeColors();
  const palettes: Record<
    typeof variant,
    { background: ColorName; foreground: ColorName }
  > = {
    tinted: { background: `${tone}Tint`, foreground: tone },
    filled: { background: tone, foreground: 'textOnBrand' },
    muted: { background: 'inputBackground', foreground: 'textSecondary' },
  };
  const { background, foreground } = palettes[variant];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.53)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radii.round,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
