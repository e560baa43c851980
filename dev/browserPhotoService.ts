import type { PhotoService } from '../src/native/NativeServices';

export const browserPhotoService: PhotoService = {
  // A browser's file chooser needs no permission.
  requestPermission: async () => true,
  openSettings: async () => {},

  pickPhotos() {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      accept: 'image/*',
      multiple: true,
    });
    return new Promise(resolve => {
      input.onchange = () =>
        resolve(
          [...(input.files ?? [])].map(file => URL.createObjectURL(file)),
        );
      input.oncancel = () => resolve([]);
      input.click();
    });
  },

  async resizePhoto(uri, longEdgePixels) {
    const bitmap = await createImageBitmap(await (await fetch(uri)).blob());
    const scale = Math.min(
      1,
      longEdgePixels / Math.max(bitmap.width, bitmap.height),
    );
    const canvas = new OffscreenCanvas(
      Math.round(bitmap.width * scale),
      Math.round(bitmap.height * scale),
    );
    canvas
      .getContext('2d')
      ?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    const file = await canvas.convertToBlob({
      type: 'image/jpeg',
      quality: 0.85,
    });
    return { uri: URL.createObjectURL(file), file };
  },
};
