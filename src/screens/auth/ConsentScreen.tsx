import { useTranslation } from 'react-i18next';
import { holdConsent } from '../../store/sessionSlice';
import { useAppDispatch } from '../../store/storeHooks';
import { ConsentForm } from './ConsentForm';
import { LanguageButton } from './LanguageButton';

export function ConsentScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConsentForm
      title={t('consent.title')}
      onAccept={version => dispatch(holdConsent(version))}
    >
      <LanguageButton />
    </ConsentForm>
  );
}
