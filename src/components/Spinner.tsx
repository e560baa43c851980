import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useThemeColors, type ColorName } from '../theme';

export function Spinner({ color = 'brand' }: { color?: ColorName }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <ActivityIndicator aria-label={t('common.loading')} color={colors[color]} />
  );
}
