import { api } from '../../api';
import type { ScreenProps } from '../../navigation/routeParams';
import { EmailVerification } from './EmailVerification';

export function PasswordResetScreen({ route }: ScreenProps<'PasswordReset'>) {
  const [resetPassword] = api.useResetPasswordMutation();
  return (
    <EmailVerification
      purpose="passwordReset"
      initialEmail={route.params.email}
      createSession={({ email, verificationCode, password }) =>
        resetPassword({
          passwordResetInput: { email, verificationCode, password },
        }).unwrap()
      }
    />
  );
}
