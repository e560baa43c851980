import { runTransaction, type Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { ConflictError } from '../../errors.ts';
import type { SessionUser } from '../access/callers.ts';
import { reloadAccount } from '../account/account.ts';
import type { Account } from '../account/schemas.ts';
import { getComplex } from '../complexes/complexes.ts';
import {
  lockUser,
  selectCurrentMemberships,
} from '../households/households.ts';
import { endMembership } from '../members/memberChanges.ts';
import {
  lockHouseholdExclusively,
  terminateOccupancy,
} from './terminateOccupancy.ts';

/** Ends the user's resident membership or request, if any. The last active member terminates the occupancy. */
export async function endResidency(
  dependencies: ServiceDependencies,
  transaction: Transaction,
  { userId }: SessionUser,
  confirmMoveOut: boolean,
): Promise<void> {
  // Read under the lock, because the user can have linked a household since the request was authorised.
  const userMemberships = await lockUser(transaction, userId);
  const householdId = userMemberships.find(
    membership => membership.householdId,
  )?.householdId;
  if (!householdId) {
    return;
  }
  const household = await lockHouseholdExclusively(transaction, householdId);
  const memberships = await selectCurrentMemberships(transaction, household.id);
  const ownMembership = memberships.find(
    membership => membership.userId === userId,
  );
  if (!ownMembership) {
    return;
  }
  if (ownMembership.role !== 'head') {
    return endMembership(dependencies, transaction, ownMembership);
  }
  if (
    memberships.some(
      membership =>
        membership.status === 'active' && membership.userId !== userId,
    )
  ) {
    throw new ConflictError(
      'head_transfer_required',
      `Household ${household.id} has other active members`,
    );
  }
  if (!confirmMoveOut) {
    throw new ConflictError(
      'move_out_confirmation_required',
      `confirmMoveOut must be true for the last active member of household ${household.id}`,
    );
  }
  const complex = await getComplex(transaction, household.complexId);
  await terminateOccupancy(dependencies, transaction, { complex, household });
}

export async function leaveHousehold(
  dependencies: ServiceDependencies,
  user: SessionUser,
  confirmMoveOut: boolean,
): Promise<Account> {
  await runTransaction(dependencies.db, transaction =>
    endResidency(dependencies, transaction, user, confirmMoveOut),
  );
  return reloadAccount(dependencies, user);
}
