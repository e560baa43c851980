import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { api, inputLimits } from '../../../../api';
import {
  ActionBar,
  CharacterCounter,
  Column,
  ErrorText,
  Row,
  TextBox,
  WriteButton,
} from '../../../../components';
import { useDiscardGuard, useFormSubmit, useToast } from '../../../../hooks';

export function CommentForm({ postId }: { postId: string }) {
  const { t } = useTranslation();
  const { showSuccess } = useToast();
  const [createComment] = api.useCreateCommentMutation();
  const form = useForm({ defaultValues: { text: '' } });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'text',
  });
  const hasText = field.value.trim() !== '';
  useDiscardGuard(hasText);
  const submitAction = useFormSubmit(form, async (body, idempotencyHeader) => {
    await createComment({ ...idempotencyHeader, postId, body }).unwrap();
    // Keeps what the user typed while the request was in progress.
    form.setValue('text', form.getValues('text').replace(body.text, ''));
    showSuccess(t('feed.commentPosted'));
  });

  return (
    <ActionBar>
      <ErrorText
        message={fieldState.error?.message ?? submitAction.errorMessage}
      />
      <Row gap={8} style={styles.row}>
        <Column fill>
          <TextBox
            multiline
            label={t('feed.commentLabel')}
            placeholder={t('feed.commentLabel')}
            value={field.value}
            onChangeText={field.onChange}
            hasError={fieldState.invalid}
            style={styles.input}
          />
        </Column>
        <WriteButton
          label={t('feed.sendComment')}
          disabled={!hasText}
          action={submitAction}
        />
      </Row>
      {hasText && (
        <CharacterCounter
          text={field.value}
          characterLimit={inputLimits.commentTextLength}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  input: { maxHeight: 120 },
});
