import { screen } from '@testing-library/react-native';
import {
  buildPost,
  fillField,
  pressLabel,
  renderSignedInApp,
  setUpFakes,
} from '../../../support';

const fakes = setUpFakes();

async function pickPhotos(photoCount: number) {
  fakes.nativeServices.photos.pickPhotos.mockResolvedValue(
    Array.from(
      { length: photoCount },
      (_value, index) => `file:///${index}.jpg`,
    ),
  );
  await pressLabel('Add photos');
}

beforeEach(async () => {
  await renderSignedInApp(fakes, 'communityOnly');
  await pressLabel('Write a post');
});

describe('with the photo permission denied', () => {
  beforeEach(async () => {
    fakes.nativeServices.photos.requestPermission.mockResolvedValue(false);
    await pickPhotos(1);
  });

  it('shows "Allow photos in Settings", which opens the system settings', async () => {
    await pressLabel('Allow photos in Settings');

    expect(fakes.nativeServices.photos.openSettings).toHaveBeenCalledTimes(1);
  });

  it('still posts text', async () => {
    fakes.apiServer.setResponse('POST /posts', buildPost());
    await screen.findByLabelText('Allow photos in Settings');

    await fillField('Text', 'Free bookshelf');
    await pressLabel('Post');

    expect(await fakes.apiServer.waitForRequestBodies('POST /posts')).toEqual([
      { text: 'Free bookshelf', imageIds: [] },
    ]);
  });
});

it('resizes a picked photo to a long edge of 1600 px', async () => {
  await pickPhotos(1);
  await screen.findByLabelText('Photo 1 of 1');

  expect(fakes.nativeServices.photos.resizePhoto).toHaveBeenCalledWith(
    'file:///0.jpg',
    1600,
  );
});

it('rejects a sixth picked photo with a message', async () => {
  await pickPhotos(6);

  expect(
    await screen.findByText('A post can have up to 5 photos.'),
  ).toBeVisible();
  expect(await screen.findByText('5/5')).toBeVisible();
});

it('keeps the other photos when one is unreadable', async () => {
  fakes.nativeServices.photos.resizePhoto.mockRejectedValueOnce(
    new Error('Decoding failed'),
  );

  await pickPhotos(3);

  expect(await screen.findByText(/A photo couldn’t be opened/)).toBeVisible();
  expect(await screen.findByText('2/5')).toBeVisible();
});
