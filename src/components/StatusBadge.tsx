import { StyleSheet, View } from 'react-native';
import { fontFamilies, radii, useThemeColors, type Tone } from '../theme';
import { Typography } from './Typography';

export function StatusBadge({
  label,
  tone = 'brand',
}: {
  label: string;
  tone?: Tone;
}) {
  const colors = useThemeColors();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Typography variant="caption" color={tone} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingVertical: 4,
    paddingHorizontal: 8,
    borderRadius: radii.badge,
  },
  label: { fontFamily: fontFamilies.semiBold },
});
