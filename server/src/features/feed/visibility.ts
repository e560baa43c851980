import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { ComplexMember } from '../access/callers.ts';
import { memberships } from '../households/tables.ts';
import { users } from '../users/tables.ts';
import { userBlocks, type ContentTable } from './tables.ts';

export function isVisibleTo(
  { userId, complex }: ComplexMember,
  table: ContentTable,
): SQL | undefined {
  return and(
    eq(table.complexId, complex.id),
    eq(table.hidden, false),
    sql`not exists (
      select from ${userBlocks} where ${userBlocks.userId} = ${userId} and ${userBlocks.blockedUserId} = ${table.authorId})`,
  );
}

/** All that other residents learn about an author. Requires a join with `users`. */
export function getAuthorColumns({ complex }: ComplexMember) {
  return {
    id: users.id,
    displayName: users.displayName,
    isManager: sql<boolean>`exists (
      select from ${memberships}
      where ${memberships.userId} = ${users.id} and ${memberships.complexId} = ${complex.id}
        and ${memberships.role} = 'manager' and ${memberships.status} <> 'removed')`,
  };
}
