import { hash as hashPassword } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { revokeUserSessions } from '../users/sessions.ts';
import { users } from '../users/tables.ts';
import type {
  PasswordResetInput,
  SessionGrant,
  SignUpInput,
  VerificationPurpose,
} from './schemas.ts';
import { grantSession } from './signIn.ts';
import {
  InvalidVerificationCodeError,
  checkVerificationCode,
  consumeVerificationCode,
} from './verificationCodes.ts';

/** A consumed code stores nothing, so a retry succeeds only with the password of the first request. */
async function storeVerifiedCredentials(
  dependencies: ServiceDependencies,
  purpose: VerificationPurpose,
  { email, password, verificationCode }: PasswordResetInput,
  storePasswordHash: (
    transaction: Transaction,
    passwordHash: string,
  ) => Promise<void>,
): Promise<SessionGrant> {
  await checkVerificationCode(
    dependencies,
    { email, purpose },
    verificationCode,
  );
  const passwordHash = await hashPassword(password);
  await runTransaction(dependencies.db, async transaction => {
    if (await consumeVerificationCode(transaction, { email, purpose })) {
      await storePasswordHash(transaction, passwordHash);
    }
  });
  const grant = await grantSession(dependencies, { email, password });
  if (!grant) {
    throw new InvalidVerificationCodeError();
  }
  return grant;
}

export function signUp(
  dependencies: ServiceDependencies,
  input: SignUpInput,
): Promise<SessionGrant> {
  const { email, displayName, locale } = input;
  return storeVerifiedCredentials(
    dependencies,
    'signUp',
    input,
    async (transaction, passwordHash) => {
      await transaction
        .insert(users)
        .values({
          authSubject: email,
          passwordHash,
          displayName,
          locale,
          createdAt: dependencies.clock.now(),
        })
        .onConflictDoNothing();
    },
  );
}

export function resetPassword(
  dependencies: ServiceDependencies,
  input: PasswordResetInput,
): Promise<SessionGrant> {
  return storeVerifiedCredentials(
    dependencies,
    'passwordReset',
    input,
    async (transaction, passwordHash) => {
      const [user] = await transaction
        .update(users)
        .set({ passwordHash, passwordChangeKey: null })
        .where(eq(users.authSubject, input.email))
        .returning();
      if (user) {
        await revokeUserSessions(dependencies.realtime, transaction, {
          userId: user.id,
        });
      }
    },
  );
}
