import { eq } from 'drizzle-orm';
import { getSingleRow, type Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { automations } from '../automations/tables.ts';
import { controlLogs } from '../controlLogs/tables.ts';
import { elevatorCalls } from '../elevator/tables.ts';
import { energyReadings } from '../energy/tables.ts';
import { events } from '../events/tables.ts';
import { bookings } from '../facilities/tables.ts';
import {
  selectCurrentMemberships,
  type HouseholdScope,
} from '../households/households.ts';
import { households, type Household } from '../households/tables.ts';
import { endMembership } from '../members/memberChanges.ts';
import { unattributedChange } from '../security/securityMode.ts';
import { securityStates } from '../security/tables.ts';
import { deleteHouseholdReservations } from '../visitorCars/reservationChanges.ts';
import { ballots } from '../votes/tables.ts';

/** FOR UPDATE also blocks inserts of rows that reference the household. */
export async function lockHouseholdExclusively(
  transaction: Transaction,
  householdId: string,
): Promise<Household> {
  return getSingleRow(
    await transaction
      .select()
      .from(households)
      .where(eq(households.id, householdId))
      .for('update'),
  );
}

/** Removes the members and all their records. `scope.household` must come from lockHouseholdExclusively. */
export async function terminateOccupancy(
  dependencies: ServiceDependencies,
  transaction: Transaction,
  scope: HouseholdScope,
): Promise<void> {
  const { id: householdId, occupancyIndex } = scope.household;
  const now = dependencies.clock.now();
  for (const membership of await selectCurrentMemberships(
    transaction,
    householdId,
  )) {
    await endMembership(dependencies, transaction, membership);
  }
  await deleteHouseholdReservations(transaction, scope, now);
  // DELETE locks rows in no defined order, which could deadlock with the scheduler's id order.
  await transaction
    .select({ id: automations.id })
    .from(automations)
    .where(eq(automations.householdId, householdId))
    .orderBy(automations.id)
    .for('update');
  // Automation runs, visitor images and read marks are deleted by cascade.
  for (const table of [
    automations,
    bookings,
    controlLogs,
    elevatorCalls,
    energyReadings,
    events,
  ]) {
    await transaction.delete(table).where(eq(table.householdId, householdId));
  }
  await transaction
    .update(securityStates)
    .set(unattributedChange)
    .where(eq(securityStates.householdId, householdId));
  await transaction
    .update(ballots)
    .set({ castBy: null })
    .where(eq(ballots.householdId, householdId));
  await transaction
    .update(households)
    .set({
      registrationCodeHash: null,
      occupancyIndex: occupancyIndex + 1,
      previousOccupancyEndedAt: now,
      deviceSyncPending: false,
    })
    .where(eq(households.id, householdId));
}
