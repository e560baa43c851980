import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type ThemeColors } from './colors';

export type { ColorName, Tone } from './colors';
export * from './metrics';

export function useIsDarkTheme(): boolean {
  return useColorScheme() === 'dark';
}

export function useThemeColors(): ThemeColors {
  return useIsDarkTheme() ? darkColors : lightColors;
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createThemedStyles<Styles>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const lightStyles = buildStyles(lightColors);
  const darkStyles = buildStyles(darkColors);
  return function useStyles() {
    return useIsDarkTheme() ? darkStyles : lightStyles;
  };
}
