import { describe, expect, it } from 'vitest';
import { isTransientDatabaseError } from '../../src/db/transientErrors.ts';

function buildError(code) {
  return Object.assign(new Error(code), { code });
}

describe('isTransientDatabaseError', () => {
  it.each([
    '55000',
    '57P01',
    '57P03',
    'EHOSTUNREACH',
    'ENETUNREACH',
    'ENOTFOUND',
    'EAI_AGAIN',
  ])('is true for %s, which database maintenance can cause', code => {
    expect(isTransientDatabaseError(buildError(code))).toBe(true);
  });

  it('is false for a unique violation', () => {
    expect(isTransientDatabaseError(buildError('23505'))).toBe(false);
  });
});
