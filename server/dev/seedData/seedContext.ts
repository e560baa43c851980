import type { Transaction } from '../../src/db/database.ts';
import {
  getZonedTime,
  parseMinuteOfDay,
} from '../../src/features/complexes/calendar.ts';
import type { Household } from '../../src/features/households/tables.ts';

export const seedTimeZone = 'Asia/Seoul';

export interface SeedResident {
  userId: string;
  household: Household;
}

export interface SeedContext {
  transaction: Transaction;
  now: Date;
  complexId: string;
  head: SeedResident;
  /** Heads of other households. They have no usable password. */
  otherResidents: SeedResident[];
}

/** Returns timeOfDay, in the complex's time zone, on the day that is dayOffset days from today. */
export function getSeedTime(
  { now }: SeedContext,
  dayOffset: number,
  timeOfDay: string,
): Date {
  return getZonedTime(now, seedTimeZone)
    .startOf('day')
    .plus({ days: dayOffset, minutes: parseMinuteOfDay(timeOfDay) })
    .toJSDate();
}
