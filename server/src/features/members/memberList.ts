import { and, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import type { ActiveMember } from '../access/callers.ts';
import { isCurrentMembership } from '../households/households.ts';
import { memberships } from '../households/tables.ts';
import { users } from '../users/tables.ts';
import type { HouseholdMember } from './schemas.ts';

/** Anyone can choose any display name, so the head also sees part of the verified address. */
function maskEmail(email: string): string {
  const atIndex = email.lastIndexOf('@');
  return `${email.slice(0, Math.floor(atIndex / 2))}***${email.slice(atIndex)}`;
}

export async function selectHouseholdMembers(
  executor: QueryExecutor,
  householdId: string,
): Promise<HouseholdMember[]> {
  const rows = await executor
    .select({
      membership: memberships,
      displayName: users.displayName,
      email: users.authSubject,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.householdId, householdId), isCurrentMembership))
    .orderBy(memberships.role, memberships.id);
  return rows.map(({ membership, displayName, email }) => ({
    membershipId: membership.id,
    displayName,
    maskedEmail: maskEmail(email),
    isHead: membership.role === 'head',
    isPending: membership.status === 'pending',
  }));
}

/** Only the head sees pending requests. */
export async function listMembers(
  { db }: ServiceDependencies,
  caller: ActiveMember,
): Promise<HouseholdMember[]> {
  const members = await selectHouseholdMembers(db, caller.household.id);
  return members.filter(
    member => caller.membership.role === 'head' || !member.isPending,
  );
}
