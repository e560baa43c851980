import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import {
  Column,
  IconDisc,
  ProgressBar,
  RemoteImage,
  Touchable,
} from '../../../../components';
import { radii, sizes } from '../../../../theme';
import type { Attachment } from './postDraft';

interface AttachmentThumbnailProps {
  attachment: Attachment;
  label: string;
  uploadFraction: number | undefined;
  disabled: boolean;
  onRemove: () => void;
}

export function AttachmentThumbnail({
  attachment,
  label,
  uploadFraction,
  disabled,
  onRemove,
}: AttachmentThumbnailProps) {
  const { t } = useTranslation();
  return (
    <Column gap={4}>
      {'id' in attachment ? (
        <RemoteImage
          relativeUrl={attachment.thumbnailUrl}
          label={label}
          style={styles.image}
        />
      ) : (
        <Image
          accessible
          aria-label={label}
          source={{ uri: attachment.uri }}
          style={styles.image}
        />
      )}
      {uploadFraction !== undefined && (
        <ProgressBar label={label} fraction={uploadFraction} />
      )}
      <Touchable
        aria-label={t('common.removeItem', { item: label })}
        disabled={disabled}
        onPress={onRemove}
        style={styles.removeButton}
      >
        <IconDisc icon="close" variant="filled" size={28} />
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 1, borderRadius: radii.field },
  removeButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'flex-end',
    padding: 4,
  },
});
