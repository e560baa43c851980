import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, type Credentials } from '../../api';
import {
  Button,
  Card,
  PasswordField,
  ScrollScreen,
  SubmitButton,
} from '../../components';
import { useFormSubmit } from '../../hooks';
import type { ScreenProps } from '../../navigation/routeParams';
import { startSession } from '../../store/startSession';
import { useAppDispatch } from '../../store/storeHooks';
import { BrandHeading } from './BrandHeading';
import { EmailField } from './EmailField';

export function CredentialsScreen({ navigation }: ScreenProps<'Credentials'>) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [signIn] = api.useSignInMutation();
  const form = useForm<Credentials>({
    defaultValues: { email: '', password: '' },
  });
  const submitAction = useFormSubmit(form, async credentials =>
    dispatch(startSession(await signIn({ credentials }).unwrap())),
  );

  return (
    <ScrollScreen
      footer={<SubmitButton label={t('auth.signIn')} action={submitAction} />}
    >
      <BrandHeading
        title={t('auth.credentialsTitle')}
        message={t('auth.credentialsMessage')}
      />
      <Card>
        <EmailField
          control={form.control}
          name="email"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          enterKeyHint="done"
          onSubmitEditing={() => submitAction.execute()}
        />
      </Card>
      <Button
        variant="text"
        isCompact
        label={t('auth.forgotPassword')}
        onPress={() =>
          navigation.navigate('PasswordReset', {
            email: form.getValues('email'),
          })
        }
      />
    </ScrollScreen>
  );
}
