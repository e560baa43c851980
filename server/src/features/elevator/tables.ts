import { integer, pgTable, text } from 'drizzle-orm/pg-core';
import { defineTimestampColumn } from '../../db/columns.ts';
import { defineHouseholdColumn } from '../households/tables.ts';

/** The latest call of each household. */
export const elevatorCalls = pgTable('elevator_calls', {
  householdId: defineHouseholdColumn().primaryKey(),
  status: text({ enum: ['called', 'moving', 'arrived'] }).notNull(),
  currentFloor: integer(),
  direction: text({ enum: ['up', 'down'] }),
  observedAt: defineTimestampColumn().notNull(),
});
