import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import {
  PERMISSIONS,
  RESULTS,
  openSettings,
  request,
} from 'react-native-permissions';
import type { PhotoService } from './NativeServices';

const jpegQuality = 85;

export const nativePhotoService: PhotoService = {
  async requestPermission() {
    // Android's system photo picker needs no permission.
    if (Platform.OS === 'android') {
      return true;
    }
    const status = await request(PERMISSIONS.IOS.PHOTO_LIBRARY);
    return status === RESULTS.GRANTED || status === RESULTS.LIMITED;
  },

  openSettings: () => openSettings('application'),

  async pickPhotos(maxPhotoCount) {
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: maxPhotoCount,
    });
    if (errorCode) {
      throw new Error(
        `launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`,
      );
    }
    return assets.flatMap(asset => asset.uri ?? []);
  },

  async resizePhoto(sourceUri, longEdgePixels) {
    const rotationDegrees = 0;
    const keepMetadata = false;
    const { uri, name } = await ImageResizer.createResizedImage(
      sourceUri,
      longEdgePixels,
      longEdgePixels,
      'JPEG',
      jpegQuality,
      rotationDegrees,
      null,
      keepMetadata,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, file: { uri, name, type: 'image/jpeg' } };
  },
};
