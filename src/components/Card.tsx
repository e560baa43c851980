import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles, radii, shadows, spacing } from '../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  /** Without it, screen readers read the card's text. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const styles = useStyles();
  return onPress ? (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[styles.card, style]}
    >
      {children}
    </Touchable>
  ) : (
    <View style={[styles.card, style]}>{children}</View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      gap: spacing.card,
      padding: spacing.cardPadding,
      borderRadius: radii.card,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
  }),
);
