import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { fontFamilies, useIsDarkTheme, useThemeColors } from '../theme';

const fonts: Theme['fonts'] = {
  regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
  medium: { fontFamily: fontFamilies.semiBold, fontWeight: 'normal' },
  bold: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
  heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const isDarkTheme = useIsDarkTheme();
  const colors = useThemeColors();
  return useMemo(
    () => ({
      dark: isDarkTheme,
      fonts,
      colors: {
        primary: colors.brand,
        background: colors.screenBackground,
        card: colors.surface,
        text: colors.textPrimary,
        border: colors.border,
        notification: colors.danger,
      },
    }),
    [isDarkTheme, colors],
  );
}
