import { StyleSheet, View } from 'react-native';
import { createThemedStyles, sizes, spacing } from '../theme';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface SubTabsProps<Value> {
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
}

export function SubTabs<Value extends string>({
  values,
  selectedValue,
  getLabel,
  onSelect,
}: SubTabsProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.tabList}>
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Typography
              variant="rowTitle"
              align="center"
              color={isSelected ? 'textPrimary' : 'textSecondary'}
              maxFontSizeMultiplier={1.4}
            >
              {getLabel(value)}
            </Typography>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    tabList: {
      flexDirection: 'row',
      paddingHorizontal: spacing.gutter,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
    tab: {
      flexGrow: 1,
      flexShrink: 1,
      minHeight: sizes.touchTarget,
      justifyContent: 'center',
      borderBottomWidth: 2,
      borderBottomColor: colors.surface,
    },
    selectedTab: { borderBottomColor: colors.brand },
  }),
);
