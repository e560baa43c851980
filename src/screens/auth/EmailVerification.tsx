import { useState, type ReactNode } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  api,
  type SessionGrant,
  type SignUpInput,
  type VerificationPurpose,
} from '../../api';
import {
  Button,
  ButtonRow,
  Card,
  CodeField,
  PasswordField,
  ScrollScreen,
  SubmitButton,
  WriteButton,
} from '../../components';
import {
  useFormSubmit,
  useLocale,
  useToast,
  useWriteAction,
  type IdempotencyHeader,
} from '../../hooks';
import { startSession } from '../../store/startSession';
import { useAppDispatch } from '../../store/storeHooks';
import { EmailField } from './EmailField';
import { StepHeading } from './StepHeading';

type VerificationValues = Omit<SignUpInput, 'locale'>;

interface EmailVerificationProps {
  purpose: VerificationPurpose;
  initialEmail?: string;
  createSession: (values: VerificationValues) => Promise<SessionGrant>;
  renderExtraFields?: (form: UseFormReturn<VerificationValues>) => ReactNode;
}

/** The two steps of sign-up and password reset: request a mailed code, then submit it with a password. */
export function EmailVerification({
  purpose,
  initialEmail = '',
  createSession,
  renderExtraFields,
}: EmailVerificationProps) {
  const { t } = useTranslation();
  const locale = useLocale();
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const [isCodeRequested, setIsCodeRequested] = useState(false);
  const [requestVerificationCode] = api.useRequestVerificationCodeMutation();
  const form = useForm<VerificationValues>({
    defaultValues: {
      email: initialEmail,
      verificationCode: '',
      password: '',
      displayName: '',
    },
  });

  async function requestCode(idempotencyHeader: IdempotencyHeader) {
    await requestVerificationCode({
      ...idempotencyHeader,
      verificationRequest: { email: form.getValues('email'), purpose, locale },
    }).unwrap();
    form.setValue('verificationCode', '');
    setIsCodeRequested(true);
  }

  const requestAction = useFormSubmit(form, (_values, idempotencyHeader) =>
    requestCode(idempotencyHeader),
  );
  const resendAction = useWriteAction(async (_input, idempotencyHeader) => {
    await requestCode(idempotencyHeader);
    showSuccess(t('auth.codeResent'));
  });
  const submitAction = useFormSubmit(form, async values =>
    dispatch(startSession(await createSession(values))),
  );

  if (!isCodeRequested) {
    return (
      <ScrollScreen
        footer={
          <SubmitButton label={t('auth.sendCode')} action={requestAction} />
        }
      >
        <StepHeading
          stepNumber={1}
          title={t(`auth.${purpose}.emailTitle`)}
          message={t('auth.emailMessage')}
        />
        <Card>
          <EmailField
            control={form.control}
            name="email"
            enterKeyHint="send"
            onSubmitEditing={() => requestAction.execute()}
          />
        </Card>
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen
      footer={
        <SubmitButton
          label={t(`auth.${purpose}.submit`)}
          action={submitAction}
        />
      }
    >
      <StepHeading
        stepNumber={2}
        title={t('auth.codeTitle')}
        message={t('auth.codeMessage', {
          email: form.getValues('email').trim(),
        })}
      />
      <Card>
        <CodeField
          control={form.control}
          name="verificationCode"
          label={t('auth.verificationCode')}
        />
        {renderExtraFields?.(form)}
        <PasswordField
          control={form.control}
          name="password"
          label={t(`auth.${purpose}.password`)}
          isNewPassword
        />
      </Card>
      <ButtonRow>
        <WriteButton
          variant="text"
          isCompact
          label={t('auth.resendCode')}
          action={resendAction}
        />
        <Button
          variant="text"
          isCompact
          label={t('auth.changeEmail')}
          onPress={() => setIsCodeRequested(false)}
        />
      </ButtonRow>
    </ScrollScreen>
  );
}
