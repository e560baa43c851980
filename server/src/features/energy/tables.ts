import {
  doublePrecision,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { defineTimestampColumn } from '../../db/columns.ts';
import { defineHouseholdColumn } from '../households/tables.ts';
import type { UtilityUsage } from './schemas.ts';

export const energyReadings = pgTable(
  'energy_readings',
  {
    householdId: defineHouseholdColumn(),
    /** YYYY-MM in the complex's time zone. */
    month: text().notNull(),
    utility: text().$type<UtilityUsage['utility']>().notNull(),
    amount: doublePrecision().notNull(),
    unit: text().notNull(),
    observedAt: defineTimestampColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.householdId, table.month, table.utility] }),
  ],
);
