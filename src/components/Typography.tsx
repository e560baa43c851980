import { Text, type TextProps } from 'react-native';
import {
  textStyles,
  useThemeColors,
  type ColorName,
  type TextVariant,
} from '../theme';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export function Typography({
  variant = 'body',
  color,
  align,
  style,
  ...textProps
}: TypographyProps) {
  const colors = useThemeColors();
  const defaultColor =
    variant === 'caption' || variant === 'detail'
      ? 'textSecondary'
      : 'textPrimary';
  return (
    <Text
      lineBreakStrategyIOS="hangul-word"
      style={[
        textStyles[variant],
        { color: colors[color ?? defaultColor], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
