import { useTranslation } from 'react-i18next';
import { useDashboardField, useLocale } from '../../../hooks';
import type { TextContext } from './automationText';

export function useTextContext(): TextContext {
  const { t } = useTranslation();
  return {
    t,
    locale: useLocale(),
    devices: useDashboardField('devices') ?? [],
  };
}
