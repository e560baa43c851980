import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api } from '../../../../api';
import {
  Card,
  DisplayNameField,
  ScrollScreen,
  SubmitButton,
} from '../../../../components';
import { useAccount, useDiscardGuard, useFormSubmit } from '../../../../hooks';

export function DisplayNameScreen() {
  const { t } = useTranslation();
  const { displayName } = useAccount();
  const [updateAccount] = api.useUpdateAccountMutation();
  const form = useForm({ defaultValues: { displayName } });
  const closeScreen = useDiscardGuard(form.formState.isDirty);
  const submitAction = useFormSubmit(form, async accountUpdate => {
    await updateAccount({ accountUpdate }).unwrap();
    closeScreen();
  });
  return (
    <ScrollScreen
      footer={<SubmitButton label={t('common.save')} action={submitAction} />}
    >
      <Card>
        <DisplayNameField
          control={form.control}
          name="displayName"
          enterKeyHint="done"
          onSubmitEditing={() => submitAction.execute()}
        />
      </Card>
    </ScrollScreen>
  );
}
