import { describe, expect, it } from 'vitest';
import { isTransientDatabaseError } from '../../src/db/transientErrors.ts';

function buildError(code) {
  return Object.assign(new Error(code), { code });
}

// A proxy on loopback cannot cause these errors.
describe('isTransientDatabaseError', () => {
  it.each([
    '57P01',
    '57P03',
    'EHOSTUNREACH',
    'ENETUNREACH',
    'ENOTFOUND',
    'EAI_AGAIN',
  ])('is true for %s, which a restart of the database host causes', code => {
    expect(isTransientDatabaseError(buildError(code))).toBe(true);
  });

  it('is false for a unique violation', () => {
    expect(isTransientDatabaseError(buildError('23505'))).toBe(false);
  });
});
