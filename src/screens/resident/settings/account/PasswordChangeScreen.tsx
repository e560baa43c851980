import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, type PasswordChange } from '../../../../api';
import {
  Card,
  PasswordField,
  ScrollScreen,
  SubmitButton,
  Typography,
} from '../../../../components';
import { useDiscardGuard, useFormSubmit, useToast } from '../../../../hooks';

export function PasswordChangeScreen() {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [changePassword] = api.useChangePasswordMutation();
  const form = useForm<PasswordChange>({
    defaultValues: { currentPassword: '', newPassword: '' },
  });
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const submitAction = useFormSubmit(
    form,
    async (passwordChange, idempotencyHeader) => {
      await changePassword({ ...idempotencyHeader, passwordChange }).unwrap();
      showSuccess(t('settings.passwordChanged'));
      closeScreen();
    },
  );
  return (
    <ScrollScreen
      footer={<SubmitButton label={t('common.save')} action={submitAction} />}
    >
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('settings.currentPassword')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <PasswordField
          control={form.control}
          name="newPassword"
          label={t('auth.passwordReset.password')}
          isNewPassword
        />
      </Card>
      <Typography variant="detail">
        {t('settings.passwordChangeHint')}
      </Typography>
    </ScrollScreen>
  );
}
