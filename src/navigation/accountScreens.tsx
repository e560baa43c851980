import { AccountLoadingScreen } from '../screens/auth/AccountLoadingScreen';
import { ComplexSearchScreen } from '../screens/auth/ComplexSearchScreen';
import { ConsentRenewalScreen } from '../screens/auth/ConsentRenewalScreen';
import { ConsentScreen } from '../screens/auth/ConsentScreen';
import { CredentialsScreen } from '../screens/auth/CredentialsScreen';
import { HouseholdLinkScreen } from '../screens/auth/HouseholdLinkScreen';
import { LinkResultScreen } from '../screens/auth/LinkResultScreen';
import { PasswordResetScreen } from '../screens/auth/PasswordResetScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SignUpScreen } from '../screens/auth/SignUpScreen';
import { AccountDeletionScreen } from '../screens/resident/settings/account/AccountDeletionScreen';
import { DisplayNameScreen } from '../screens/resident/settings/account/DisplayNameScreen';
import { PasswordChangeScreen } from '../screens/resident/settings/account/PasswordChangeScreen';
import { ConsentDocumentScreen } from '../screens/resident/settings/ConsentDocumentScreen';
import { FaqScreen } from '../screens/resident/settings/faq/FaqScreen';
import { LanguageScreen } from '../screens/resident/settings/LanguageScreen';
import { SettingsScreen } from '../screens/resident/settings/SettingsScreen';
import { Stack } from './Stack';

const headerlessOptions = { headerShown: false };

export const onboardingScreens = {
  consent: (
    <Stack.Screen
      name="Consent"
      component={ConsentScreen}
      options={headerlessOptions}
    />
  ),
  signedOut: (
    <>
      <Stack.Screen
        name="SignIn"
        component={SignInScreen}
        options={headerlessOptions}
      />
      <Stack.Screen name="Credentials" component={CredentialsScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
    </>
  ),
  loadingAccount: (
    <Stack.Screen
      name="AccountLoading"
      component={AccountLoadingScreen}
      options={headerlessOptions}
    />
  ),
  consentRenewal: (
    <>
      <Stack.Screen
        name="ConsentRenewal"
        component={ConsentRenewalScreen}
        options={headerlessOptions}
      />
      <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
    </>
  ),
  linkResult: (
    <Stack.Screen
      name="LinkResult"
      component={LinkResultScreen}
      options={headerlessOptions}
    />
  ),
};

export const householdLinkScreens = (
  <>
    <Stack.Screen name="ComplexSearch" component={ComplexSearchScreen} />
    <Stack.Screen name="HouseholdLink" component={HouseholdLinkScreen} />
  </>
);

export const accountScreens = (
  <>
    <Stack.Screen name="AccountSettings" component={SettingsScreen} />
    <Stack.Screen name="Faq" component={FaqScreen} />
    <Stack.Screen name="Language" component={LanguageScreen} />
    <Stack.Screen name="ConsentDocument" component={ConsentDocumentScreen} />
    <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
    <Stack.Screen name="PasswordChange" component={PasswordChangeScreen} />
    <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
  </>
);
