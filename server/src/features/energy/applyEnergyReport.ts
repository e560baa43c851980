import { lt } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { getCalendarMonth } from '../complexes/calendar.ts';
import type { HouseholdScope } from '../households/households.ts';
import type { EnergyReport } from './schemas.ts';
import { energyReadings } from './tables.ts';

export async function applyEnergyReport(
  { realtime }: ServiceDependencies,
  transaction: Transaction,
  { complex, household }: HouseholdScope,
  { month, utility, amount, amountUnit, observedAt }: EnergyReport,
): Promise<void> {
  // The month of a move-out includes the previous occupant's usage.
  const { previousOccupancyEndedAt } = household;
  if (
    previousOccupancyEndedAt &&
    month <= getCalendarMonth(previousOccupancyEndedAt, complex.timeZone)
  ) {
    return;
  }
  const fields = { amount, unit: amountUnit, observedAt };
  await transaction
    .insert(energyReadings)
    .values({ householdId: household.id, month, utility, ...fields })
    .onConflictDoUpdate({
      target: [
        energyReadings.householdId,
        energyReadings.month,
        energyReadings.utility,
      ],
      set: fields,
      setWhere: lt(energyReadings.observedAt, observedAt),
    });
  transaction.afterCommit(() =>
    realtime.emitEvent(`household:${household.id}`, 'energy:changed', {}),
  );
}
