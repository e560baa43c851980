import { PayloadTooLargeError } from '../../errors.ts';

const bytesPerMegabyte = 1024 * 1024;
const maxFileMegabytes = 20;
const maxUncompressedMegabytes = 200;

export const maxRowCount = 200_000;

function assertWithinLimit(value: number, limit: number, message: string) {
  if (value > limit) {
    throw new PayloadTooLargeError('payload_too_large', message);
  }
}

export function assertFileSizeAllowed(byteCount: number): void {
  assertWithinLimit(
    byteCount,
    maxFileMegabytes * bytesPerMegabyte,
    `File is larger than ${maxFileMegabytes} MB`,
  );
}

export function assertUncompressedSizeAllowed(byteCount: number): void {
  assertWithinLimit(
    byteCount,
    maxUncompressedMegabytes * bytesPerMegabyte,
    `File is larger than ${maxUncompressedMegabytes} MB when uncompressed`,
  );
}

export function assertRowCountAllowed(rowCount: number): void {
  assertWithinLimit(
    rowCount,
    maxRowCount,
    `File has more than ${maxRowCount} rows`,
  );
}
