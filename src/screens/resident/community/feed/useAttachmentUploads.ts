import { useRef, useState } from 'react';
import { uploadPostImage } from '../../../../api/uploadPostImage';
import { useAppEnvironment } from '../../../../hooks';
import { useAppSelector } from '../../../../store/storeHooks';
import type { Attachment } from './postDraft';

export function useAttachmentUploads() {
  const { apiUrl } = useAppEnvironment();
  const token = useAppSelector(state => state.session.token);
  const [progressByUri, setProgressByUri] = useState<Record<string, number>>(
    {},
  );
  // After a failed submission, only the remaining photos are uploaded.
  const imageIdsByUri = useRef(new Map<string, string>());

  async function uploadAttachment(attachment: Attachment): Promise<string> {
    if ('id' in attachment) {
      return attachment.id;
    }
    const { uri, file } = attachment;
    const storeProgress = (fraction: number) =>
      setProgressByUri(current => ({ ...current, [uri]: fraction }));
    const imageId =
      imageIdsByUri.current.get(uri) ??
      (
        await uploadPostImage({
          apiUrl,
          token,
          file,
          onProgress: storeProgress,
        })
      ).id;
    imageIdsByUri.current.set(uri, imageId);
    storeProgress(1);
    return imageId;
  }

  function resetUploads() {
    imageIdsByUri.current.clear();
    setProgressByUri({});
  }

  return { uploadAttachment, resetUploads, progressByUri };
}
