import { promisify } from 'node:util';
import multer from 'multer';
import { PayloadTooLargeError, ValidationError } from '../../errors.ts';
import type { BodyFormat } from '../../http/bodyFormats.ts';
import { maxImageBytes } from './encodeImage.ts';

const parseMultipart = promisify(
  multer({ limits: { fileSize: maxImageBytes, files: 1, fields: 0 } }).single(
    'file',
  ),
);

export const imageUploadBodyFormat: BodyFormat = {
  mediaType: 'multipart/form-data',
  async readBody(request, response) {
    try {
      await parseMultipart(request, response);
    } catch (error) {
      throw error instanceof multer.MulterError &&
        error.code === 'LIMIT_FILE_SIZE'
        ? new PayloadTooLargeError(
            'image_too_large',
            `file exceeds ${maxImageBytes} bytes`,
          )
        : new ValidationError(
            'invalid_image',
            'Body must be multipart/form-data with one part named "file"',
          );
    }
    return { file: request.file?.buffer };
  },
};
