import { computeKeyedHash } from '../../hashing.ts';
import type { RateLimit } from '../../http/RateLimiter.ts';
import type { HouseholdAddress } from './address.ts';

export const linkAttemptsPerAccount: RateLimit = {
  name: 'linkPerAccount',
  maxAttemptCount: 5,
  windowSeconds: 3600,
};
export const linkAttemptsPerUnit: RateLimit = {
  name: 'linkPerUnit',
  maxAttemptCount: 15,
  windowSeconds: 86_400,
};

export function getAddressKey({
  complexId,
  building,
  unit,
}: HouseholdAddress): string {
  return `${complexId}/${building}/${unit}`;
}

/** Keyed, because an unkeyed hash of six digits can be reversed by enumeration. */
export function hashRegistrationCode(
  serverSecret: string,
  address: HouseholdAddress,
  registrationCode: string,
): string {
  return computeKeyedHash(serverSecret, 'registrationCode', [
    getAddressKey(address),
    registrationCode,
  ]);
}
