import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../theme';
import { Touchable } from './Touchable';

interface ToggleProps {
  label: string;
  value: boolean;
  disabled?: boolean;
  onChange?: (value: boolean) => void;
}

/** Unlike the native Switch, which moves on touch, this moves only when `value` is confirmed. */
export function Toggle({ label, value, disabled, onChange }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange?.(!value)}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.track,
          value && styles.activeTrack,
          disabled && styles.disabledTrack,
        ]}
      >
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    touchTarget: { height: sizes.touchTarget, justifyContent: 'center' },
    track: {
      width: sizes.touchTarget,
      padding: 3,
      borderRadius: radii.round,
      backgroundColor: colors.controlOutline,
    },
    activeTrack: { alignItems: 'flex-end', backgroundColor: colors.success },
    disabledTrack: { opacity: 0.45 },
    thumb: {
      width: 22,
      height: 22,
      borderRadius: radii.round,
      backgroundColor: colors.switchThumb,
    },
  }),
);
