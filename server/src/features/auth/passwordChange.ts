import {
  hash as hashPassword,
  verify as verifyPassword,
} from '@node-rs/argon2';
import { and, eq, or } from 'drizzle-orm';
import { runTransaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { FieldValidationError } from '../../errors.ts';
import type { SessionUser } from '../access/callers.ts';
import { getCallingUser } from '../users/getCallingUser.ts';
import { revokeUserSessions } from '../users/sessions.ts';
import { users, type User } from '../users/tables.ts';
import { passwordChecksPerUser } from './rateLimits.ts';
import type { PasswordChange } from './schemas.ts';

class InvalidPasswordError extends FieldValidationError {
  constructor() {
    super(
      'currentPassword',
      'invalid_password',
      'currentPassword is incorrect',
    );
  }
}

export async function checkCurrentPassword(
  { rateLimiter }: ServiceDependencies,
  user: User,
  currentPassword: string,
): Promise<void> {
  await rateLimiter.consumeAttempt(passwordChecksPerUser, user.id);
  if (!(await verifyPassword(user.passwordHash, currentPassword))) {
    throw new InvalidPasswordError();
  }
}

/** Revokes every session of the user except the caller's. */
export async function changePassword(
  dependencies: ServiceDependencies,
  { userId, sessionId }: SessionUser,
  { currentPassword, newPassword }: PasswordChange,
  idempotencyKey: string,
): Promise<void> {
  const { db, realtime } = dependencies;
  const user = await getCallingUser(db, userId);
  if (user.passwordChangeKey === idempotencyKey) {
    return;
  }
  await checkCurrentPassword(dependencies, user, currentPassword);
  const passwordHash = await hashPassword(newPassword);
  await runTransaction(db, async transaction => {
    // Another request can have replaced the verified hash. Only a retry of that request may proceed.
    const isStillVerified = or(
      eq(users.passwordHash, user.passwordHash),
      eq(users.passwordChangeKey, idempotencyKey),
    );
    const { rowCount } = await transaction
      .update(users)
      .set({ passwordHash, passwordChangeKey: idempotencyKey })
      .where(and(eq(users.id, userId), isStillVerified));
    if (rowCount === 0) {
      throw new InvalidPasswordError();
    }
    await revokeUserSessions(realtime, transaction, {
      userId,
      exceptSessionId: sessionId,
    });
  });
}
