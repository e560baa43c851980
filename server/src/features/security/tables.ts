import { pgTable, text } from 'drizzle-orm/pg-core';
import { defineTimestampColumn } from '../../db/columns.ts';
import type { SecurityMode } from '../../schemas/state.ts';
import { defineHouseholdColumn } from '../households/tables.ts';
import { defineActorColumn } from '../users/tables.ts';

export const securityStates = pgTable('security_states', {
  householdId: defineHouseholdColumn().primaryKey(),
  mode: text().$type<SecurityMode>().notNull(),
  observedAt: defineTimestampColumn().notNull(),
  /** The three columns below are null when the change was not observed, or belongs to an earlier occupancy. */
  changedAt: defineTimestampColumn(),
  changedBy: defineActorColumn(),
  changeSource: text({ enum: ['app', 'wallpad'] }),
});
