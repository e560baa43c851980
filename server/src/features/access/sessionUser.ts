import { and, eq, sql, type Column } from 'drizzle-orm';
import { isAnyOf } from '../../db/arrayParameters.ts';
import { defineBatchedQuery } from '../../db/batching.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { UnauthenticatedError } from '../../errors.ts';
import { computeHash } from '../../hashing.ts';
import { complexes } from '../complexes/tables.ts';
import { consentDocuments } from '../consent/tables.ts';
import { isCurrentMembership } from '../households/households.ts';
import { households, memberships } from '../households/tables.ts';
import { getSessionExpiryCutoff } from '../users/sessions.ts';
import { sessions, users } from '../users/tables.ts';
import type { SessionUser } from './callers.ts';

const lastUsedAtResolutionMs = 60 * 60_000;

// Returns one row per current membership, so two for a resident who is also a manager.
function defineSessionQuery(statementName: string, lookupColumn: Column) {
  return defineBatchedQuery(executor => {
    const query = executor
      .select({
        lookupValue: sql<string>`${lookupColumn}`,
        sessionId: sessions.id,
        userId: sessions.userId,
        pushToken: sessions.pushToken,
        lastUsedAt: sessions.lastUsedAt,
        hasCurrentConsent: sql<boolean>`coalesce(
          ${users.consentVersion} = (select max(${consentDocuments.version})::text from ${consentDocuments}),
          false)`,
        membership: {
          id: memberships.id,
          role: memberships.role,
          status: memberships.status,
          statusChangedAt: memberships.statusChangedAt,
        },
        complex: complexes,
        household: households,
      })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .leftJoin(
        memberships,
        and(eq(memberships.userId, users.id), isCurrentMembership),
      )
      .leftJoin(complexes, eq(complexes.id, memberships.complexId))
      .leftJoin(households, eq(households.id, memberships.householdId))
      .where(isAnyOf(lookupColumn, sql.placeholder('lookupValues')))
      .prepare(statementName);
    return async (lookupValues: readonly string[]) => {
      const rows = await query.execute({ lookupValues });
      return lookupValues.map(value =>
        rows.filter(row => row.lookupValue === value),
      );
    };
  });
}

const selectSessionByToken = defineSessionQuery(
  'session_by_token',
  sessions.tokenHash,
);
const selectSessionById = defineSessionQuery('session_by_id', sessions.id);

async function loadSessionUser(
  { db, clock }: ServiceDependencies,
  selectSessionRows: typeof selectSessionById,
  lookupValue: string,
): Promise<SessionUser> {
  const rows = await selectSessionRows(db, lookupValue);
  const [session] = rows;
  if (!session || session.lastUsedAt <= getSessionExpiryCutoff(clock)) {
    throw new UnauthenticatedError('Session is unknown, revoked or expired');
  }
  if (
    clock.now().getTime() - session.lastUsedAt.getTime() >
    lastUsedAtResolutionMs
  ) {
    await db
      .update(sessions)
      .set({ lastUsedAt: clock.now() })
      .where(eq(sessions.id, session.sessionId));
  }
  const residentRow = rows.find(row => row.household);
  const { complex } = residentRow ?? session;
  return {
    sessionId: session.sessionId,
    userId: session.userId,
    pushToken: session.pushToken,
    hasCurrentConsent: session.hasCurrentConsent,
    isManager: rows.some(
      row =>
        row.membership?.role === 'manager' && row.complex?.id === complex?.id,
    ),
    complex,
    household: residentRow?.household ?? null,
    membership: residentRow?.membership ?? null,
  };
}

export function authenticateToken(
  dependencies: ServiceDependencies,
  token: string,
): Promise<SessionUser> {
  return loadSessionUser(
    dependencies,
    selectSessionByToken,
    computeHash(token),
  );
}

export async function authenticateBearer(
  dependencies: ServiceDependencies,
  authorization: unknown,
): Promise<SessionUser> {
  const token =
    typeof authorization === 'string'
      ? /^Bearer (\S+)$/i.exec(authorization)?.[1]
      : undefined;
  if (!token) {
    throw new UnauthenticatedError('Authorization must be "Bearer <token>"');
  }
  return authenticateToken(dependencies, token);
}

export function getSessionUser(
  dependencies: ServiceDependencies,
  sessionId: string,
): Promise<SessionUser> {
  return loadSessionUser(dependencies, selectSessionById, sessionId);
}
