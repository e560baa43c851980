import { and, eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { ConflictError, ForbiddenError, NotFoundError } from '../../errors.ts';
import { revokeSocketAccess } from '../../realtime/revokeSocketAccess.ts';
import type { ActiveMember } from '../access/callers.ts';
import {
  lockOccupancy,
  selectCurrentMemberships,
} from '../households/households.ts';
import { memberships, type Membership } from '../households/tables.ts';

async function lockMembership(
  transaction: Transaction,
  { household }: ActiveMember,
  membershipId: string,
) {
  await lockOccupancy(transaction, household);
  const [membership] = await transaction
    .select()
    .from(memberships)
    .where(
      and(
        eq(memberships.id, membershipId),
        eq(memberships.householdId, household.id),
      ),
    );
  if (!membership) {
    throw new NotFoundError('Membership', membershipId);
  }
  return membership;
}

// Checked under the household lock, not in the authorizer, because the role can be transferred concurrently.
async function assertCallerIsHead(
  transaction: Transaction,
  caller: ActiveMember,
): Promise<void> {
  const currentMemberships = await selectCurrentMemberships(
    transaction,
    caller.household.id,
  );
  if (
    !currentMemberships.some(
      ({ id, role }) => id === caller.membership.id && role === 'head',
    )
  ) {
    throw new ForbiddenError(
      'head_required',
      `User ${caller.userId} is not the head of household ${caller.household.id}`,
    );
  }
}

export async function endMembership(
  { clock, realtime }: ServiceDependencies,
  transaction: Transaction,
  membership: Membership,
): Promise<void> {
  await transaction
    .update(memberships)
    .set({ status: 'removed', statusChangedAt: clock.now() })
    .where(eq(memberships.id, membership.id));
  await revokeSocketAccess(realtime, transaction, `user:${membership.userId}`);
  transaction.afterCommit(() =>
    realtime.emitEvent(
      `household:${membership.householdId}`,
      'members:changed',
      {},
    ),
  );
}

export async function approveMember(
  { db, clock, realtime }: ServiceDependencies,
  caller: ActiveMember,
  membershipId: string,
): Promise<void> {
  await runTransaction(db, async transaction => {
    const membership = await lockMembership(transaction, caller, membershipId);
    await assertCallerIsHead(transaction, caller);
    if (membership.status === 'removed') {
      throw new NotFoundError('Pending membership', membershipId);
    }
    if (membership.status === 'pending') {
      await transaction
        .update(memberships)
        .set({ status: 'active', statusChangedAt: clock.now() })
        .where(eq(memberships.id, membershipId));
      transaction.afterCommit(() =>
        realtime.disconnectRoom(`user:${membership.userId}`),
      );
    }
  });
  realtime.emitEvent(`household:${caller.household.id}`, 'members:changed', {});
}

/** Rejects a pending request or removes an active member. */
export async function removeMember(
  dependencies: ServiceDependencies,
  caller: ActiveMember,
  membershipId: string,
): Promise<void> {
  await runTransaction(dependencies.db, async transaction => {
    const membership = await lockMembership(transaction, caller, membershipId);
    await assertCallerIsHead(transaction, caller);
    if (membership.id === caller.membership.id) {
      throw new ConflictError(
        'head_transfer_required',
        `Membership ${membershipId} is the head and cannot be removed`,
      );
    }
    if (membership.status !== 'removed') {
      await endMembership(dependencies, transaction, membership);
    }
  });
}

export async function transferHeadRole(
  { db, realtime }: ServiceDependencies,
  caller: ActiveMember,
  membershipId: string,
): Promise<void> {
  await runTransaction(db, async transaction => {
    const membership = await lockMembership(transaction, caller, membershipId);
    if (membership.status !== 'active') {
      throw new NotFoundError('Active membership', membershipId);
    }
    // A retry arrives when the caller is no longer the head.
    if (membership.role === 'head') {
      return;
    }
    await assertCallerIsHead(transaction, caller);
    await transaction
      .update(memberships)
      .set({ role: 'member' })
      .where(eq(memberships.id, caller.membership.id));
    await transaction
      .update(memberships)
      .set({ role: 'head' })
      .where(eq(memberships.id, membershipId));
  });
  realtime.emitEvent(`household:${caller.household.id}`, 'members:changed', {});
}
