import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, inputLimits, type NoticeInput } from '../../api';
import {
  Card,
  DeleteButton,
  ScrollScreen,
  SubmitButton,
  TextField,
  ToggleField,
  Typography,
} from '../../components';
import { useDiscardGuard, useFormSubmit, useToast } from '../../hooks';
import type { ScreenProps } from '../../navigation/routeParams';

export function NoticeEditorScreen({ route }: ScreenProps<'NoticeEditor'>) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const { notice } = route.params;
  const [createNotice] = api.useCreateNoticeMutation();
  const [updateNotice] = api.useUpdateNoticeMutation();
  const [deleteNotice] = api.useDeleteNoticeMutation();
  const form = useForm<NoticeInput>({
    defaultValues: {
      title: notice?.title ?? '',
      body: notice?.body ?? '',
      pinned: notice?.pinned ?? false,
    },
  });
  const { control } = form;
  const closeScreen = useDiscardGuard(form.formState.isDirty);

  const submitAction = useFormSubmit(
    form,
    async (noticeInput, idempotencyHeader) => {
      const request = notice
        ? updateNotice({ noticeId: notice.id, noticeInput })
        : createNotice({ ...idempotencyHeader, noticeInput });
      await request.unwrap();
      showSuccess(t(notice ? 'common.saved' : 'noticeEditor.published'));
      closeScreen();
    },
  );

  return (
    <ScrollScreen
      footer={
        <SubmitButton
          label={t(notice ? 'common.save' : 'noticeEditor.publish')}
          action={submitAction}
        />
      }
    >
      <Card>
        <TextField
          control={control}
          name="title"
          label={t('common.title')}
          characterLimit={inputLimits.noticeTitleLength}
        />
        <TextField
          control={control}
          name="body"
          multiline
          label={t('noticeEditor.body')}
          characterLimit={inputLimits.noticeBodyLength}
        />
        <ToggleField
          control={control}
          name="pinned"
          label={t('noticeEditor.pin')}
        />
      </Card>
      <Typography variant="detail">
        {t(notice ? 'noticeEditor.editHint' : 'noticeEditor.publishHint')}
      </Typography>
      {notice && (
        <DeleteButton
          label={t('noticeEditor.delete')}
          confirmationTitle={t('noticeEditor.deleteTitle')}
          onDelete={async () => {
            await deleteNotice({ noticeId: notice.id }).unwrap();
            closeScreen({ closesPreviousScreen: true });
          }}
        />
      )}
    </ScrollScreen>
  );
}
