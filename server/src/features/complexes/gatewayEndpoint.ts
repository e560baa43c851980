import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { addDuration } from '../../clock.ts';
import type { OperatorDependencies } from '../../dependencies.ts';
import { ForbiddenError } from '../../errors.ts';
import type { GatewayEndpoint } from '../../gateway/GatewayClient.ts';
import { computeKeyedHash } from '../../hashing.ts';
import { getComplex } from './complexes.ts';
import { complexes, type Complex } from './tables.ts';

export function deriveGatewaySecret(
  serverSecret: string,
  salt: string,
): string {
  const keyBytes = Buffer.from(
    computeKeyedHash(serverSecret, 'gatewaySecret', [salt]),
    'hex',
  );
  return `whsec_${keyBytes.toString('base64')}`;
}

/** Returns the current secret, followed by the previous one while its overlap period lasts. */
export function getGatewaySecrets(
  { config, clock }: OperatorDependencies,
  complex: Complex,
): string[] {
  const { gatewaySecretSalt, previousSecretSalt, previousSecretExpiresAt } =
    complex;
  const salts = [gatewaySecretSalt];
  if (
    previousSecretSalt &&
    previousSecretExpiresAt &&
    clock.now() < previousSecretExpiresAt
  ) {
    salts.push(previousSecretSalt);
  }
  return salts.map(salt => deriveGatewaySecret(config.serverSecret, salt));
}

export function getGatewayEndpoint(
  dependencies: OperatorDependencies,
  complex: Complex,
): GatewayEndpoint {
  if (!complex.gatewayUrl) {
    throw new ForbiddenError(
      'home_control_unavailable',
      `Complex ${complex.id} has no gatewayUrl`,
    );
  }
  return {
    url: complex.gatewayUrl,
    secrets: getGatewaySecrets(dependencies, complex),
  };
}

export async function rotateGatewaySecret(
  { db, config, clock }: OperatorDependencies,
  complexId: string,
  overlapHours: number,
): Promise<string> {
  const complex = await getComplex(db, complexId);
  const gatewaySecretSalt = randomUUID();
  await db
    .update(complexes)
    .set({
      gatewaySecretSalt,
      previousSecretSalt: complex.gatewaySecretSalt,
      previousSecretExpiresAt: addDuration(clock.now(), {
        hours: overlapHours,
      }),
    })
    .where(eq(complexes.id, complexId));
  return deriveGatewaySecret(config.serverSecret, gatewaySecretSalt);
}
