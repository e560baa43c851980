import { useWindowDimensions } from 'react-native';
import { spacing } from '../theme';

/** Returns how many columns of minColumnWidth fit the screen at the user's font size. */
export function useColumnCount(
  minColumnWidth: number,
  maxColumnCount: number,
): number {
  const { width, fontScale } = useWindowDimensions();
  const fittingColumnCount = Math.floor(
    (width - 2 * spacing.gutter) / (minColumnWidth * fontScale),
  );
  return Math.max(1, Math.min(maxColumnCount, fittingColumnCount));
}
