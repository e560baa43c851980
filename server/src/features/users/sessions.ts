import { randomBytes } from 'node:crypto';
import { and, eq, lte, ne, type SQL } from 'drizzle-orm';
import type { Clock } from '../../clock.ts';
import {
  runTransaction,
  type QueryExecutor,
  type Transaction,
} from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { computeHash } from '../../hashing.ts';
import type { RealtimeServer } from '../../realtime/RealtimeServer.ts';
import { revokeSocketAccess } from '../../realtime/revokeSocketAccess.ts';
import { sessions } from './tables.ts';

const sessionIdleTimeoutMs = 90 * 24 * 60 * 60_000;

/** A session whose lastUsedAt is at or before the returned time has expired. */
export function getSessionExpiryCutoff(clock: Clock): Date {
  return new Date(clock.now().getTime() - sessionIdleTimeoutMs);
}

/** Returns the session token. Only its hash is stored. */
export async function createSession(
  executor: QueryExecutor,
  clock: Clock,
  userId: string,
): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await executor
    .insert(sessions)
    .values({ userId, tokenHash: computeHash(token), lastUsedAt: clock.now() });
  return token;
}

async function revokeSessions(
  realtime: RealtimeServer,
  transaction: Transaction,
  condition: SQL | undefined,
) {
  const revokedSessions = await transaction
    .delete(sessions)
    .where(condition)
    .returning({ id: sessions.id });
  for (const session of revokedSessions) {
    await revokeSocketAccess(realtime, transaction, `session:${session.id}`);
  }
}

export async function revokeSession(
  { db, realtime }: ServiceDependencies,
  sessionId: string,
): Promise<void> {
  await runTransaction(db, transaction =>
    revokeSessions(realtime, transaction, eq(sessions.id, sessionId)),
  );
}

export async function revokeUserSessions(
  realtime: RealtimeServer,
  transaction: Transaction,
  { userId, exceptSessionId }: { userId: string; exceptSessionId?: string },
): Promise<void> {
  const isOtherSession = exceptSessionId
    ? ne(sessions.id, exceptSessionId)
    : undefined;
  await revokeSessions(
    realtime,
    transaction,
    and(eq(sessions.userId, userId), isOtherSession),
  );
}

export async function deleteExpiredSessions({
  db,
  clock,
  realtime,
}: ServiceDependencies): Promise<void> {
  await runTransaction(db, transaction =>
    revokeSessions(
      realtime,
      transaction,
      lte(sessions.lastUsedAt, getSessionExpiryCutoff(clock)),
    ),
  );
}
