import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, inputLimits, type AutomationInput } from '../../../../api';
import {
  Card,
  DeleteButton,
  InlineMessage,
  ScrollScreen,
  SubmitButton,
  TextField,
} from '../../../../components';
import { useDiscardGuard, useFormSubmit } from '../../../../hooks';
import type { ScreenProps } from '../../../../navigation/routeParams';
import { useGasLockConfirmation } from '../useGasLockConfirmation';
import { ActionsField } from './ActionsField';
import { ConditionsField } from './ConditionsField';

export function AutomationEditorScreen({
  route,
}: ScreenProps<'AutomationEditor'>) {
  const { t } = useTranslation();
  const { automationId, initialValues, omittedActionCount = 0 } = route.params;
  const confirmGasLock = useGasLockConfirmation();
  const [createAutomation] = api.useCreateAutomationMutation();
  const [updateAutomation] = api.useUpdateAutomationMutation();
  const [deleteAutomation] = api.useDeleteAutomationMutation();
  const form = useForm<AutomationInput>({ defaultValues: initialValues });
  const closeScreen = useDiscardGuard(form.formState.isDirty);

  const submitAction = useFormSubmit(
    form,
    async (automationInput, idempotencyHeader) => {
      if (!(await confirmGasLock(automationInput.actions, t('common.save')))) {
        return;
      }
      const request = automationId
        ? updateAutomation({ automationId, automationInput })
        : createAutomation({ ...idempotencyHeader, automationInput });
      await request.unwrap();
      closeScreen();
    },
  );

  return (
    <ScrollScreen
      footer={<SubmitButton label={t('common.save')} action={submitAction} />}
    >
      {omittedActionCount > 0 && (
        <InlineMessage
          tone="warning"
          title={t('automations.editor.omittedActions', {
            count: omittedActionCount,
            limit: inputLimits.actionCount,
          })}
        />
      )}
      <Card>
        <TextField
          control={form.control}
          name="name"
          label={t('common.name')}
          placeholder={t('automations.editor.nameExample')}
          characterLimit={inputLimits.automationNameLength}
        />
      </Card>
      <ConditionsField control={form.control} />
      <ActionsField control={form.control} />
      {automationId !== undefined && (
        <DeleteButton
          label={t('automations.editor.delete')}
          confirmationTitle={t('automations.editor.deleteTitle')}
          onDelete={async () => {
            await deleteAutomation({ automationId }).unwrap();
            closeScreen();
          }}
        />
      )}
    </ScrollScreen>
  );
}
