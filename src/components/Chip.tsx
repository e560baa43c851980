import { StyleSheet } from 'react-native';
import { createThemedStyles, radii, sizes } from '../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
}

export function Chip({
  label,
  isSelected,
  onPress,
  role = 'radio',
}: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      <Typography
        variant="label"
        align="center"
        color={isSelected ? 'textOnBrand' : 'textPrimary'}
      >
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    chip: {
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: 14,
      borderRadius: radii.round,
      backgroundColor: colors.inputBackground,
    },
    selectedChip: { backgroundColor: colors.brand },
  }),
);
