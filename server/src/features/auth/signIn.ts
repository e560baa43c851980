import {
  hash as hashPassword,
  verify as verifyPassword,
} from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';
import { runTransaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { ValidationError } from '../../errors.ts';
import type { AnonymousCaller } from '../access/callers.ts';
import { authenticateToken } from '../access/sessionUser.ts';
import { getAccount } from '../account/account.ts';
import { createSession } from '../users/sessions.ts';
import { users } from '../users/tables.ts';
import {
  authRequestsPerIp,
  signInsPerEmail,
  signInsPerEmailAndIp,
} from './rateLimits.ts';
import type { Credentials, SessionGrant } from './schemas.ts';

/** Returns null if no account has these credentials. */
export async function grantSession(
  dependencies: ServiceDependencies,
  { email, password }: Credentials,
): Promise<SessionGrant | null> {
  const { db, clock } = dependencies;
  const [user] = await db
    .select()
    .from(users)
    .where(eq(users.authSubject, email));
  if (!user) {
    // Takes as long as a verification, so the response time does not reveal that the address is unknown.
    await hashPassword(password);
    return null;
  }
  if (!(await verifyPassword(user.passwordHash, password))) {
    return null;
  }
  const token = await runTransaction(db, async transaction => {
    // A password reset during the verification must not leave a session for the previous password.
    const [unchangedUser] = await transaction
      .select({ id: users.id })
      .from(users)
      .where(
        and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)),
      )
      .for('share');
    return unchangedUser && createSession(transaction, clock, user.id);
  });
  if (!token) {
    return null;
  }
  return {
    token,
    account: await getAccount(
      dependencies,
      await authenticateToken(dependencies, token),
    ),
  };
}

export async function signIn(
  dependencies: ServiceDependencies,
  { ipAddress }: AnonymousCaller,
  credentials: Credentials,
): Promise<SessionGrant> {
  const { rateLimiter } = dependencies;
  const emailAndIpKey = `${credentials.email} ${ipAddress}`;
  await rateLimiter.consumeAttempt(signInsPerEmailAndIp, emailAndIpKey);
  await rateLimiter.consumeAttempt(signInsPerEmail, credentials.email);
  await rateLimiter.consumeAttempt(authRequestsPerIp, ipAddress);

  const grant = await grantSession(dependencies, credentials);
  if (!grant) {
    throw new ValidationError(
      'invalid_credentials',
      'email or password is incorrect',
    );
  }
  await rateLimiter.resetAttempts(signInsPerEmailAndIp, emailAndIpKey);
  await rateLimiter.refundAttempt(signInsPerEmail, credentials.email);
  return grant;
}
