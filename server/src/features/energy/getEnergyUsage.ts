import { and, eq, inArray } from 'drizzle-orm';
import type { ServiceDependencies } from '../../dependencies.ts';
import type { ActiveMember } from '../access/callers.ts';
import { getZonedTime } from '../complexes/calendar.ts';
import {
  utilitySchema,
  type EnergyComparison,
  type EnergyReading,
  type UtilityUsage,
} from './schemas.ts';
import { energyReadings } from './tables.ts';

const chartMonthCount = 12;

function compareReadings(
  reading: EnergyReading | null,
  earlierReading: EnergyReading | null,
): EnergyComparison {
  const isComparable = reading && reading.unit === earlierReading?.unit;
  const changePercent = isComparable
    ? Math.round((reading.amount / earlierReading.amount - 1) * 100)
    : null;
  return {
    reading: earlierReading,
    // An earlier amount of 0, or a rounding residue such as 1e-15, gives no usable percentage.
    changePercent: Number.isSafeInteger(changePercent) ? changePercent : null,
  };
}

/** Returns the last 12 months, oldest first, of each utility that has a reading in them. */
export async function getEnergyUsage(
  { db, clock }: ServiceDependencies,
  { complex, household }: ActiveMember,
): Promise<UtilityUsage[]> {
  const today = getZonedTime(clock.now(), complex.timeZone).setZone('utc', {
    keepLocalTime: true,
  });
  // The index is the number of months before the current one. The second year serves comparisons.
  const months = Array.from({ length: chartMonthCount + 12 }, (_, index) =>
    today.minus({ months: index }).toFormat('yyyy-MM'),
  );
  const rows = await db
    .select()
    .from(energyReadings)
    .where(
      and(
        eq(energyReadings.householdId, household.id),
        inArray(energyReadings.month, months),
      ),
    );

  const usages = utilitySchema.options.map(utility => {
    const findReading = (index: number) =>
      rows.find(
        row => row.utility === utility && row.month === months[index],
      ) ?? null;
    const chartMonths = months
      .slice(0, chartMonthCount)
      .map((month, index) => ({
        month,
        isPartial: index === 0,
        reading: findReading(index),
        previousMonth: compareReadings(
          findReading(index),
          findReading(index + 1),
        ),
        previousYear: compareReadings(
          findReading(index),
          findReading(index + 12),
        ),
      }));
    return { utility, months: chartMonths.toReversed() };
  });
  return usages.filter(usage => usage.months.some(({ reading }) => reading));
}
