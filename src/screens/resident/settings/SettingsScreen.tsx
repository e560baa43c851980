import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  AccessMessage,
  RowGroup,
  ScrollScreen,
  Section,
  SignOutButton,
} from '../../../components';
import { useAccount, useLocale } from '../../../hooks';
import { languageNames } from '../../../i18n/createI18n';
import { canWriteToFeed, isActiveResident } from '../../../utils/accountAccess';
import { AccountCard } from './AccountCard';
import { LeaveHouseholdRow } from './household/LeaveHouseholdRow';
import { MembersRow } from './household/MembersRow';
import { ManagerSection } from './ManagerSection';
import { SettingsRow } from './SettingsRow';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const locale = useLocale();
  const account = useAccount();
  const { complex, membership } = account;

  return (
    <ScrollScreen>
      <AccountCard />
      <AccessMessage />
      {account.isManager && <ManagerSection />}
      <Section title={t('settings.complexSection')}>
        <RowGroup>
          {complex && (
            <SettingsRow
              icon="bell-outline"
              title={t('titles.Notices')}
              onPress={() => navigate('Notices')}
            />
          )}
          {isActiveResident(account) && <MembersRow />}
          {complex && !membership && (
            <SettingsRow
              icon="home-plus-outline"
              title={t('titles.HouseholdLink')}
              onPress={() => navigate('ComplexSearch')}
            />
          )}
          <SettingsRow
            icon="help-circle-outline"
            title={t('titles.Faq')}
            onPress={() => navigate('Faq')}
          />
        </RowGroup>
      </Section>
      <Section title={t('settings.appSection')}>
        <RowGroup>
          {complex && (
            <SettingsRow
              icon="bell-cog-outline"
              title={t('titles.NotificationSettings')}
              onPress={() => navigate('NotificationSettings')}
            />
          )}
          <SettingsRow
            icon="translate"
            title={t('titles.Language')}
            value={languageNames[locale]}
            onPress={() => navigate('Language')}
          />
          {canWriteToFeed(account) && (
            <SettingsRow
              icon="account-cancel-outline"
              title={t('titles.BlockedUsers')}
              onPress={() => navigate('BlockedUsers')}
            />
          )}
          <SettingsRow
            icon="file-document-outline"
            title={t('titles.ConsentDocument')}
            onPress={() => navigate('ConsentDocument')}
          />
        </RowGroup>
      </Section>
      <Section title={t('titles.AccountSettings')}>
        <RowGroup>
          <SettingsRow
            icon="account-outline"
            title={t('titles.DisplayName')}
            value={account.displayName}
            onPress={() => navigate('DisplayName')}
          />
          <SettingsRow
            icon="lock-outline"
            title={t('titles.PasswordChange')}
            onPress={() => navigate('PasswordChange')}
          />
          {membership && (
            <LeaveHouseholdRow isPending={membership.status === 'pending'} />
          )}
          <SettingsRow
            icon="account-remove-outline"
            title={t('titles.AccountDeletion')}
            onPress={() => navigate('AccountDeletion')}
          />
        </RowGroup>
      </Section>
      <SignOutButton />
    </ScrollScreen>
  );
}
