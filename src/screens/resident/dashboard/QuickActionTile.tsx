import { StyleSheet } from 'react-native';
import {
  Column,
  Icon,
  Spinner,
  Touchable,
  Typography,
} from '../../../components';
import { createThemedStyles, radii } from '../../../theme';
import type { IconName } from '../../../utils/appearances';

interface QuickActionTileProps {
  icon: IconName;
  title: string;
  subtitle: string;
  isFilled?: boolean;
  isPending?: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function QuickActionTile({
  icon,
  title,
  subtitle,
  isFilled,
  isPending,
  disabled,
  onPress,
}: QuickActionTileProps) {
  const styles = useStyles();
  const isDimmed = disabled && !isPending;
  const enabledColor = isFilled ? 'textOnBrand' : 'brand';
  const color = isDimmed ? 'textSecondary' : enabledColor;
  return (
    <Touchable
      aria-label={`${title}, ${subtitle}`}
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.tile,
        isFilled && styles.filled,
        isDimmed && styles.dimmed,
      ]}
    >
      {isPending ? (
        <Spinner color={color} />
      ) : (
        <Icon name={icon} size={24} color={color} />
      )}
      <Column fill gap={0}>
        <Typography variant="rowTitle" color={color}>
          {title}
        </Typography>
        <Typography variant="caption" color={color} aria-live="polite">
          {subtitle}
        </Typography>
      </Column>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: 8,
      padding: 12,
      borderRadius: radii.button,
      backgroundColor: colors.brandTint,
    },
    filled: { backgroundColor: colors.brand },
    dimmed: { backgroundColor: colors.inputBackground },
  }),
);
