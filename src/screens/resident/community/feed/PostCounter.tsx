import { StyleSheet } from 'react-native';
import {
  Icon,
  Touchable,
  Typography,
  type TouchableProps,
} from '../../../../components';
import { sizes, type ColorName } from '../../../../theme';
import type { IconName } from '../../../../utils/appearances';

interface PostCounterProps extends TouchableProps {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function PostCounter({
  icon,
  label,
  color = 'textSecondary',
  ...touchableProps
}: PostCounterProps) {
  return (
    <Touchable aria-label={label} style={styles.counter} {...touchableProps}>
      <Icon name={icon} size={20} color={color} />
      <Typography variant="label" color={color}>
        {label}
      </Typography>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  counter: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingRight: 8,
  },
});
