import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { QueryExecutor, Transaction } from '../../db/database.ts';
import { ConflictError, ForbiddenError } from '../../errors.ts';
import type { Complex } from '../complexes/tables.ts';
import { users } from '../users/tables.ts';
import type { HouseholdAddress } from './address.ts';
import {
  households,
  memberships,
  type Household,
  type Membership,
} from './tables.ts';

export interface HouseholdScope {
  complex: Complex;
  household: Household;
}

export class OccupancyTerminatedError extends ForbiddenError {
  constructor(householdId: string) {
    super(
      'membership_required',
      `Occupancy of household ${householdId} was terminated`,
    );
  }
}

export const isCurrentMembership = ne(memberships.status, 'removed');

export function hasAddress({
  complexId,
  building,
  unit,
}: HouseholdAddress): SQL | undefined {
  return and(
    eq(households.complexId, complexId),
    eq(households.building, building),
    eq(households.unit, unit),
  );
}

/**
 * Serialises writes to a household, and rejects a write that was authorised before the occupancy
 * was terminated, which would otherwise be visible to the next occupant.
 */
export async function lockOccupancy(
  transaction: Transaction,
  household: Household,
): Promise<void> {
  const rows = await transaction
    .select({ id: households.id })
    .from(households)
    .where(
      and(
        eq(households.id, household.id),
        eq(households.occupancyIndex, household.occupancyIndex),
      ),
    )
    .for('no key update');
  if (rows.length === 0) {
    throw new OccupancyTerminatedError(household.id);
  }
}

export function selectCurrentMemberships(
  executor: QueryExecutor,
  householdId: string,
): Promise<Membership[]> {
  return executor
    .select()
    .from(memberships)
    .where(and(eq(memberships.householdId, householdId), isCurrentMembership));
}

/** Returns the user's current memberships. None can be added until the transaction ends. */
export async function lockUser(
  transaction: Transaction,
  userId: string,
): Promise<Membership[]> {
  await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return transaction
    .select()
    .from(memberships)
    .where(and(eq(memberships.userId, userId), isCurrentMembership));
}

/** Locks the user before a membership in complexId is added. An account belongs to one complex at a time. */
export async function lockUserMemberships(
  transaction: Transaction,
  userId: string,
  complexId: string,
): Promise<Membership[]> {
  const rows = await lockUser(transaction, userId);
  if (rows.some(membership => membership.complexId !== complexId)) {
    throw new ConflictError(
      'complex_mismatch',
      `User ${userId} belongs to a complex other than ${complexId}`,
    );
  }
  return rows;
}
