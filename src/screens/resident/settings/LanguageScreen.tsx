import { useTranslation } from 'react-i18next';
import { ChoiceCard, Column, ScrollScreen } from '../../../components';
import { languageNames } from '../../../i18n/createI18n';
import { setPreferredLocale } from '../../../store/sessionSlice';
import { useAppDispatch, useAppSelector } from '../../../store/storeHooks';
import { spacing } from '../../../theme';

const localeChoices = [null, 'ko', 'en'] as const;

export function LanguageScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const preferredLocale = useAppSelector(
    state => state.session.preferredLocale,
  );
  return (
    <ScrollScreen>
      <Column
        role="radiogroup"
        aria-label={t('titles.Language')}
        gap={spacing.card}
      >
        {localeChoices.map(locale => (
          <ChoiceCard
            key={locale ?? 'system'}
            title={
              locale ? languageNames[locale] : t('settings.systemLanguage')
            }
            isSelected={locale === preferredLocale}
            onPress={() => dispatch(setPreferredLocale(locale))}
          />
        ))}
      </Column>
    </ScrollScreen>
  );
}
