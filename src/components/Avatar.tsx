import { StyleSheet, View } from 'react-native';
import { createThemedStyles, radii } from '../theme';
import { Typography } from './Typography';

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      <Typography
        variant={size > 48 ? 'metric' : 'section'}
        color="brand"
        allowFontScaling={false}
      >
        {Array.from(name)[0]}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    avatar: {
      borderRadius: radii.round,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colors.brandTint,
    },
  }),
);
