import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createThemedStyles, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChoiceCardProps {
  title: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  isPending?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function ChoiceCard({
  title,
  description,
  leading,
  isSelected,
  isPending,
  disabled,
  onPress,
}: ChoiceCardProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      {leading}
      <Column fill>
        <Typography
          variant="rowTitle"
          color={disabled && !isSelected ? 'textSecondary' : 'textPrimary'}
        >
          {title}
        </Typography>
        {description ? (
          <Typography variant="detail">{description}</Typography>
        ) : null}
      </Column>
      {isPending ? (
        <Spinner />
      ) : (
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          size={24}
          color={isSelected ? 'brand' : 'controlOutline'}
        />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.card,
      padding: 14,
      borderRadius: radii.card,
      borderWidth: 2,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    selectedCard: {
      borderColor: colors.brand,
      backgroundColor: colors.surfaceSelected,
    },
  }),
);
