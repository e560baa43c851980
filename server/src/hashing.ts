import { createHash, createHmac, timingSafeEqual } from 'node:crypto';

export function computeHash(value: string): string {
  return createHash('sha256').update(value).digest('hex');
}

/** `purpose` separates the uses of serverSecret, so that a hash made for one is invalid for another. */
export function computeKeyedHash(
  serverSecret: string,
  purpose: string,
  values: string[],
): string {
  return createHmac('sha256', serverSecret)
    .update(JSON.stringify([purpose, ...values]))
    .digest('hex');
}

export function areHashesEqual(first: string, second: string): boolean {
  const firstBytes = Buffer.from(first);
  const secondBytes = Buffer.from(second);
  return (
    firstBytes.length === secondBytes.length &&
    timingSafeEqual(firstBytes, secondBytes)
  );
}
