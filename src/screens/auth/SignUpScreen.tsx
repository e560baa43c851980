import { api } from '../../api';
import { DisplayNameField } from '../../components';
import { useLocale } from '../../hooks';
import { useAppSelector } from '../../store/storeHooks';
import { ConsentScreen } from './ConsentScreen';
import { EmailVerification } from './EmailVerification';

export function SignUpScreen() {
  const locale = useLocale();
  const heldConsentVersion = useAppSelector(
    state => state.session.heldConsentVersion,
  );
  const [signUp] = api.useSignUpMutation();

  // An earlier account on this client has used the held consent, and sign-up collects personal data.
  if (!heldConsentVersion) {
    return <ConsentScreen />;
  }
  return (
    <EmailVerification
      purpose="signUp"
      createSession={values =>
        signUp({ signUpInput: { ...values, locale } }).unwrap()
      }
      renderExtraFields={form => (
        <DisplayNameField control={form.control} name="displayName" />
      )}
    />
  );
}
