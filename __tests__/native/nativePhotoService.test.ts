import ImageResizer from '@bam.tech/react-native-image-resizer';
import { Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';
import { openSettings, request } from 'react-native-permissions';
import { nativePhotoService } from '../../src/native/nativePhotoService';

jest.mock('@bam.tech/react-native-image-resizer', () => ({
  createResizedImage: jest.fn(),
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () =>
  jest.requireActual('react-native-permissions/mock'),
);

describe('requestPermission', () => {
  it.each([
    ['granted', true],
    ['limited', true],
    ['denied', false],
    ['blocked', false],
  ] as const)(
    'maps the iOS status %s to %s',
    async (status, expectedResult) => {
      jest.replaceProperty(Platform, 'OS', 'ios');
      jest.mocked(request).mockResolvedValue(status);

      expect(await nativePhotoService.requestPermission()).toBe(expectedResult);
    },
  );

  it('succeeds on Android without a permission request', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    expect(await nativePhotoService.requestPermission()).toBe(true);
    expect(request).not.toHaveBeenCalled();
  });
});

it("openSettings opens the app's own page", async () => {
  await nativePhotoService.openSettings();

  expect(openSettings).toHaveBeenCalledWith('application');
});

describe('pickPhotos', () => {
  const pickerMock = jest.mocked(launchImageLibrary);

  it('limits the selection to maxPhotoCount photos', async () => {
    pickerMock.mockResolvedValue({ assets: [] });

    await nativePhotoService.pickPhotos(3);

    expect(pickerMock).toHaveBeenCalledWith({
      mediaType: 'photo',
      selectionLimit: 3,
    });
  });

  it('returns the URI of each asset that has one', async () => {
    pickerMock.mockResolvedValue({ assets: [{ uri: 'file:///a.heic' }, {}] });

    expect(await nativePhotoService.pickPhotos(5)).toEqual(['file:///a.heic']);
  });

  it('returns no URI when the user cancels', async () => {
    pickerMock.mockResolvedValue({ didCancel: true });

    expect(await nativePhotoService.pickPhotos(5)).toEqual([]);
  });

  it("rejects with the picker's errorCode", async () => {
    pickerMock.mockResolvedValue({ errorCode: 'others' });

    await expect(nativePhotoService.pickPhotos(5)).rejects.toThrow(
      'errorCode others',
    );
  });
});

describe('resizePhoto', () => {
  const resizerMock = jest.mocked(ImageResizer.createResizedImage);

  beforeEach(() => {
    resizerMock.mockResolvedValue({
      uri: 'file:///b.jpg',
      path: '/b.jpg',
      name: 'b.jpg',
      size: 1000,
      width: 1600,
      height: 1200,
    });
  });

  it('requests a JPEG without metadata that is never enlarged', async () => {
    await nativePhotoService.resizePhoto('file:///a.heic', 1600);

    expect(resizerMock).toHaveBeenCalledWith(
      'file:///a.heic',
      1600,
      1600,
      'JPEG',
      85,
      0,
      null,
      false,
      { mode: 'contain', onlyScaleDown: true },
    );
  });

  it("returns a file in the format of React Native's FormData", async () => {
    const { file } = await nativePhotoService.resizePhoto(
      'file:///a.heic',
      1600,
    );

    expect(file).toEqual({
      uri: 'file:///b.jpg',
      name: 'b.jpg',
      type: 'image/jpeg',
    });
  });
});
