import { StyleSheet } from 'react-native';
import { Touchable, Typography } from '../../../../components';
import {
  createThemedStyles,
  radii,
  sizes,
  type ColorName,
} from '../../../../theme';

interface SelectableCellProps {
  title: string;
  caption: string;
  captionColor?: ColorName;
  accessibilityLabel: string;
  isSelected: boolean;
  isMuted?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function SelectableCell({
  title,
  caption,
  captionColor,
  accessibilityLabel,
  isSelected,
  isMuted,
  disabled,
  onPress,
}: SelectableCellProps) {
  const styles = useStyles();
  const titleColor = isMuted ? 'textSecondary' : 'textPrimary';
  return (
    <Touchable
      role="radio"
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.cell,
        isMuted && styles.muted,
        isSelected && styles.selected,
      ]}
    >
      <Typography
        variant="section"
        align="center"
        color={isSelected ? 'textOnBrand' : titleColor}
      >
        {title}
      </Typography>
      <Typography
        variant="caption"
        align="center"
        color={isSelected ? 'textOnBrand' : captionColor}
      >
        {caption}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    cell: {
      flexGrow: 1,
      minWidth: sizes.field,
      paddingVertical: 9,
      paddingHorizontal: 6,
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.surface,
    },
    muted: { backgroundColor: colors.inputBackground },
    selected: { borderColor: colors.brand, backgroundColor: colors.brand },
  }),
);
