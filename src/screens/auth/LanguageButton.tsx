import { Button } from '../../components';
import { useLocale } from '../../hooks';
import { languageNames } from '../../i18n/createI18n';
import { setPreferredLocale } from '../../store/sessionSlice';
import { useAppDispatch } from '../../store/storeHooks';

export function LanguageButton() {
  const dispatch = useAppDispatch();
  const otherLocale = useLocale() === 'ko' ? 'en' : 'ko';
  return (
    <Button
      variant="text"
      isCompact
      icon="translate"
      label={languageNames[otherLocale]}
      onPress={() => dispatch(setPreferredLocale(otherLocale))}
    />
  );
}
