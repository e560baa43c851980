import { useState } from 'react';
import { inputLimits } from '../../../../api';
import { useAppEnvironment } from '../../../../hooks';
import type { ResizedPhoto } from '../../../../native/NativeServices';

type PickerStatus =
  'idle' | 'picking' | 'permissionDenied' | 'failed' | 'limitExceeded';

export function usePhotoPicker() {
  const { photos: photoService } = useAppEnvironment().nativeServices;
  const [status, setStatus] = useState<PickerStatus>('idle');

  /** Returns the photos that could be read and resized. `status` names the reason for any that are missing. */
  async function pickPhotos(maxPhotoCount: number): Promise<ResizedPhoto[]> {
    setStatus('picking');
    try {
      if (!(await photoService.requestPermission())) {
        setStatus('permissionDenied');
        return [];
      }
      // The document picker of older Android versions ignores maxPhotoCount.
      const uris = await photoService.pickPhotos(maxPhotoCount);
      const results = await Promise.allSettled(
        uris
          .slice(0, maxPhotoCount)
          .map(uri =>
            photoService.resizePhoto(uri, inputLimits.imageLongEdgePixels),
          ),
      );
      if (results.some(result => result.status === 'rejected')) {
        setStatus('failed');
      } else {
        setStatus(uris.length > maxPhotoCount ? 'limitExceeded' : 'idle');
      }
      return results.flatMap(result =>
        result.status === 'fulfilled' ? result.value : [],
      );
    } catch {
      setStatus('failed');
      return [];
    }
  }

  return {
    pickPhotos,
    status,
    openSettings: () => photoService.openSettings(),
  };
}
