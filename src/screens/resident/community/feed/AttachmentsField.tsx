import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { inputLimits } from '../../../../api';
import { Button, ErrorText, Grid, Section } from '../../../../components';
import { useErrorMessage } from '../../../../hooks';
import { removeItem } from '../../../../utils/arrays';
import { AttachmentThumbnail } from './AttachmentThumbnail';
import type { PostDraft } from './postDraft';
import { usePhotoPicker } from './usePhotoPicker';

interface AttachmentsFieldProps {
  control: Control<PostDraft>;
  progressByUri: Record<string, number>;
  disabled: boolean;
}

export function AttachmentsField({
  control,
  progressByUri,
  disabled,
}: AttachmentsFieldProps) {
  const { t } = useTranslation();
  const { getCodeMessage } = useErrorMessage();
  const { pickPhotos, status, openSettings } = usePhotoPicker();
  const { field } = useController({ control, name: 'attachments' });
  const attachments = field.value;
  const remainingCount = inputLimits.postImageCount - attachments.length;

  return (
    <Section
      title={t('feed.photos')}
      detail={`${attachments.length}/${inputLimits.postImageCount}`}
    >
      {attachments.length > 0 && (
        <Grid columnCount={3} gap={8}>
          {attachments.map((attachment, index) => (
            <AttachmentThumbnail
              key={'id' in attachment ? attachment.id : attachment.uri}
              attachment={attachment}
              label={t('images.position', {
                position: index + 1,
                total: attachments.length,
              })}
              uploadFraction={
                'id' in attachment ? undefined : progressByUri[attachment.uri]
              }
              disabled={disabled || status === 'picking'}
              onRemove={() => field.onChange(removeItem(attachments, index))}
            />
          ))}
        </Grid>
      )}
      {remainingCount > 0 && (
        <Button
          variant="dashed"
          icon="image-plus-outline"
          label={t('feed.addPhotos')}
          isLoading={status === 'picking'}
          disabled={disabled}
          onPress={async () =>
            field.onChange([
              ...attachments,
              ...(await pickPhotos(remainingCount)),
            ])
          }
        />
      )}
      {status === 'failed' && <ErrorText message={t('feed.photoUnreadable')} />}
      {status === 'limitExceeded' && (
        <ErrorText message={getCodeMessage('too_many_images')} />
      )}
      {status === 'permissionDenied' && (
        <Button
          variant="text"
          isCompact
          icon="cog-outline"
          label={t('feed.allowPhotos')}
          onPress={openSettings}
        />
      )}
    </Section>
  );
}
