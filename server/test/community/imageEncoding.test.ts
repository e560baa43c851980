import sharp, { type Sharp } from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  buildImage,
  sendImage,
  uploadImage,
} from '../support/communityFactories.ts';
import type { TestResident } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { createCommunity, fetchImage } from './communityRequests.ts';

const environment = useTestEnvironment();
const tenMegabytes = 10 * 1024 * 1024;
let resident: TestResident;

beforeAll(async () => {
  ({ resident } = await createCommunity(environment));
});

async function uploadAndDownload(
  image: Sharp,
  urlField: 'url' | 'thumbnailUrl' = 'url',
) {
  const signedImage = await uploadImage(resident, image);
  return sharp(
    await getSuccessBody<Buffer>(
      fetchImage(environment, signedImage[urlField]),
    ),
  );
}

async function buildJpegOfLength(byteCount: number) {
  return Buffer.concat(
    [await buildImage(800, 600).jpeg().toBuffer()],
    byteCount,
  );
}

describe('a stored image', () => {
  it.each(['jpeg', 'png', 'webp'] as const)(
    'is a JPEG when the upload is %s',
    async format => {
      const storedImage = await uploadAndDownload(
        buildImage().toFormat(format),
      );

      expect(await storedImage.metadata()).toMatchObject({
        format: 'jpeg',
        width: 64,
        height: 48,
      });
    },
  );

  it.each([
    ['url', 1600, 800],
    ['thumbnailUrl', 480, 240],
  ] as const)(
    'at its %s is reduced to %i by %i pixels',
    async (urlField, width, height) => {
      const storedImage = await uploadAndDownload(
        buildImage(2000, 1000).jpeg(),
        urlField,
      );

      expect(await storedImage.metadata()).toMatchObject({ width, height });
    },
  );

  it('has its EXIF orientation applied', async () => {
    const storedImage = await uploadAndDownload(
      buildImage(64, 48).withMetadata({ orientation: 6 }).jpeg(),
    );

    const { width, height, orientation } = await storedImage.metadata();
    expect([width, height, orientation]).toEqual([48, 64, undefined]);
  });

  it.each(['url', 'thumbnailUrl'] as const)(
    'at its %s has no GPS data',
    async urlField => {
      const photo = buildImage()
        .withExif({
          IFD3: { GPSLatitude: '37/1 33/1 59/1', GPSMapDatum: 'WGS-84' },
        })
        .jpeg();

      const storedImage = await uploadAndDownload(photo, urlField);

      expect((await photo.toBuffer()).includes('WGS-84')).toBe(true);
      expect((await storedImage.metadata()).exif).toBeUndefined();
    },
  );

  it('is white where the upload is transparent', async () => {
    const storedImage = await uploadAndDownload(
      buildImage().ensureAlpha(0).png(),
    );

    const pixelBytes = await storedImage.raw().toBuffer();
    expect([...pixelBytes.subarray(0, 3)]).toEqual([255, 255, 255]);
  });
});

describe('an upload', () => {
  it.each([
    ['text', () => Buffer.from('Not an image')],
    ['an empty file', () => Buffer.alloc(0)],
    [
      'SVG',
      () =>
        Buffer.from(
          '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
        ),
    ],
    ['GIF', () => buildImage().gif().toBuffer()],
    ['TIFF', () => buildImage().tiff().toBuffer()],
    ['a truncated JPEG', () => buildJpegOfLength(1000)],
  ])('of %s is rejected as invalid_image', async (_description, buildFile) => {
    const response = await sendImage(resident, await buildFile());

    expect(response.status).toBe(422);
    expect(response.body.code).toBe('invalid_image');
  });

  it.each([
    ['10 MB', () => buildJpegOfLength(tenMegabytes + 1)],
    [
      '50 megapixels',
      () => buildImage(10_000, 5001).jpeg({ optimiseCoding: false }).toBuffer(),
    ],
  ])(
    'of more than %s is rejected as image_too_large',
    async (_description, buildFile) => {
      const response = await sendImage(resident, await buildFile());

      expect(response.status).toBe(413);
      expect(response.body.code).toBe('image_too_large');
    },
  );

  it('of exactly 10 MB is accepted', async () => {
    const response = await sendImage(
      resident,
      await buildJpegOfLength(tenMegabytes),
    );

    expect(response.status).toBe(200);
  });
});
