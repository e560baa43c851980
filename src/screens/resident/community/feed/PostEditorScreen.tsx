import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { api, inputLimits } from '../../../../api';
import { getErrorBody } from '../../../../api/apiErrors';
import {
  Card,
  ScrollScreen,
  SubmitButton,
  TextField,
} from '../../../../components';
import { useDiscardGuard, useFormSubmit } from '../../../../hooks';
import type { ScreenProps } from '../../../../navigation/routeParams';
import { AttachmentsField } from './AttachmentsField';
import type { PostDraft } from './postDraft';
import { useAttachmentUploads } from './useAttachmentUploads';

export function PostEditorScreen({ route }: ScreenProps<'PostEditor'>) {
  const { t } = useTranslation();
  const { post } = route.params;
  const [createPost] = api.useCreatePostMutation();
  const [updatePost] = api.useUpdatePostMutation();
  const { uploadAttachment, resetUploads, progressByUri } =
    useAttachmentUploads();
  const form = useForm<PostDraft>({
    defaultValues: { text: post?.text ?? '', attachments: post?.images ?? [] },
  });
  const closeScreen = useDiscardGuard(form.formState.isDirty);

  const submitAction = useFormSubmit(
    form,
    async ({ text, attachments }, idempotencyHeader) => {
      const postInput = {
        text,
        imageIds: await Promise.all(attachments.map(uploadAttachment)),
      };
      const { error } = await (post
        ? updatePost({ postId: post.id, postInput })
        : createPost({ ...idempotencyHeader, postInput }));
      // The server deletes an upload that stays unused, so the next attempt must upload again.
      if (getErrorBody(error)?.code === 'image_unavailable') {
        resetUploads();
      }
      if (error) {
        throw error;
      }
      closeScreen();
    },
  );

  return (
    <ScrollScreen
      footer={
        <SubmitButton
          label={t(post ? 'common.save' : 'feed.publish')}
          action={submitAction}
        />
      }
    >
      <Card>
        <TextField
          control={form.control}
          name="text"
          multiline
          label={t('feed.textLabel')}
          placeholder={t('feed.textPlaceholder')}
          hint={t('feed.privacyHint')}
          characterLimit={inputLimits.postTextLength}
        />
      </Card>
      <AttachmentsField
        control={form.control}
        progressByUri={progressByUri}
        disabled={submitAction.isPending}
      />
    </ScrollScreen>
  );
}
