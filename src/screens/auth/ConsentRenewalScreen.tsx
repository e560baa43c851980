import { useTranslation } from 'react-i18next';
import { api } from '../../api';
import { Button, Column, SignOutButton } from '../../components';
import type { ScreenProps } from '../../navigation/routeParams';
import { ConsentForm } from './ConsentForm';

export function ConsentRenewalScreen({
  navigation,
}: ScreenProps<'ConsentRenewal'>) {
  const { t } = useTranslation();
  const [acceptConsent] = api.useAcceptConsentMutation();
  return (
    <ConsentForm
      title={t('consent.renewalTitle')}
      onAccept={version => acceptConsent({ body: { version } }).unwrap()}
    >
      <Column>
        <SignOutButton variant="text" />
        <Button
          variant="text"
          isCompact
          label={t('titles.AccountDeletion')}
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </Column>
    </ConsentForm>
  );
}
