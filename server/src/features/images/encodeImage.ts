import sharp from 'sharp';
import { PayloadTooLargeError, ValidationError } from '../../errors.ts';
import { inputLimits } from '../../inputLimits.ts';
import type { ImageSize } from './schemas.ts';

export const maxImageBytes = 10 * 1024 * 1024;
const maxPixelCount = 50_000_000;
const thumbnailLongEdgePixels = 480;

// Process-wide: no other decoder, such as the one for SVG, ever reads untrusted bytes.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: [
    'VipsForeignLoadJpegBuffer',
    'VipsForeignLoadPngBuffer',
    'VipsForeignLoadWebpBuffer',
  ],
});

function rejectUndecodableImage(): never {
  throw new ValidationError(
    'invalid_image',
    'Image must be a valid JPEG, PNG or WebP file',
  );
}

// sharp writes no metadata unless asked to, so the output has no EXIF or GPS data.
function encodeJpeg(
  sourceBytes: Buffer,
  longEdgePixels: number,
): Promise<Buffer> {
  return sharp(sourceBytes, { failOn: 'error' })
    .autoOrient()
    .resize(longEdgePixels, longEdgePixels, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer();
}

export async function encodeImage(
  sourceBytes: Buffer,
): Promise<Record<ImageSize, Buffer>> {
  if (sourceBytes.length === 0) {
    rejectUndecodableImage();
  }
  const { width, height } = await sharp(sourceBytes, {
    limitInputPixels: false,
  })
    .metadata()
    .catch(rejectUndecodableImage);
  if (sourceBytes.length > maxImageBytes || width * height > maxPixelCount) {
    throw new PayloadTooLargeError(
      'image_too_large',
      `Image (${sourceBytes.length} bytes, ${width * height} pixels) exceeds ${maxImageBytes} bytes or ${maxPixelCount} pixels`,
    );
  }
  const full = await encodeJpeg(
    sourceBytes,
    inputLimits.imageLongEdgePixels,
  ).catch(rejectUndecodableImage);
  return { full, thumbnail: await encodeJpeg(full, thumbnailLongEdgePixels) };
}
