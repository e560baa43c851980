import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface SegmentedControlProps<Value> {
  label: string;
  options: { value: Value; label: string }[];
  selectedValue: Value | undefined;
  disabled?: boolean;
  onSelect: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  disabled,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const selectedStyle = disabled ? styles.disabledSelection : styles.selection;
  const unselectedColor = disabled ? 'textSecondary' : 'textPrimary';
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === selectedValue;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(option.value)}
            style={[styles.segment, isSelected && selectedStyle]}
          >
            <Typography
              variant="rowTitle"
              align="center"
              color={isSelected ? 'textOnBrand' : unselectedColor}
            >
              {option.label}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    track: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 3,
      borderRadius: radii.button,
      backgroundColor: colors.inputBackground,
    },
    segment: {
      flexGrow: 1,
      minWidth: sizes.touchTarget,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      paddingHorizontal: 6,
      borderRadius: radii.field,
    },
    selection: { backgroundColor: colors.brand },
    disabledSelection: { backgroundColor: colors.textSecondary },
  }),
);
