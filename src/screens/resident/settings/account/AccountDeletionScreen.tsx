import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../../api';
import {
  Card,
  InlineMessage,
  PasswordField,
  ScrollScreen,
  SubmitButton,
} from '../../../../components';
import { useConfirmation, useFormSubmit, useToast } from '../../../../hooks';
import { endSession } from '../../../../store/sessionSlice';
import { useAppDispatch } from '../../../../store/storeHooks';
import { useMoveOutConfirmation } from '../useMoveOutConfirmation';

export function AccountDeletionScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { showSuccess } = useToast();
  const requestConfirmation = useConfirmation();
  const sendWithMoveOutConfirmation = useMoveOutConfirmation();
  const [deleteAccount] = api.useDeleteAccountMutation();
  const form = useForm({ defaultValues: { currentPassword: '' } });

  const submitAction = useFormSubmit(form, async ({ currentPassword }) => {
    const isConfirmed = await requestConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('common.irreversible'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    const isDeleted =
      isConfirmed &&
      (await sendWithMoveOutConfirmation(confirmMoveOut =>
        deleteAccount({
          accountDeletion: { currentPassword, confirmMoveOut },
        }).unwrap(),
      ));
    if (isDeleted) {
      dispatch(endSession());
      showSuccess(t('deletion.completed'));
    }
  });

  return (
    <ScrollScreen
      footer={
        <SubmitButton
          variant="danger"
          label={t('deletion.submit')}
          action={submitAction}
        />
      }
    >
      <InlineMessage
        tone="danger"
        icon="alert-outline"
        title={t('deletion.erasedTitle')}
        message={t('deletion.erasedMessage')}
      />
      <InlineMessage
        title={t('deletion.retainedTitle')}
        message={t('deletion.retainedMessage')}
      />
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('settings.currentPassword')}
        />
      </Card>
    </ScrollScreen>
  );
}
