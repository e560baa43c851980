import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  pgTable,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineTimestampColumn } from '../../db/columns.ts';
import { defineComplexColumn } from '../complexes/tables.ts';
import { defineOwnerColumn } from '../users/tables.ts';

export const households = pgTable(
  'households',
  {
    id: defineIdColumn(),
    complexId: defineComplexColumn(),
    building: text().notNull(),
    unit: text().notNull(),
    floor: integer().notNull(),
    /** Zero-padded, so that unit 201 sorts before unit 1203. */
    sortKey: text()
      .notNull()
      .generatedAlwaysAs(sql`lpad(building, 20, '0') || lpad(unit, 20, '0')`),
    registrationCodeHash: text(),
    /** Incremented each time an occupancy is terminated. */
    occupancyIndex: integer().notNull().default(0),
    previousOccupancyEndedAt: defineTimestampColumn(),
    deviceSyncPending: boolean().notNull().default(false),
  },
  table => [
    uniqueIndex().on(table.complexId, table.building, table.unit),
    unique('households_occupancy_unique').on(table.id, table.occupancyIndex),
    index().on(table.complexId, table.sortKey),
    index().on(table.complexId, table.unit),
    index('households_sync_pending_index')
      .on(table.complexId)
      .where(sql`device_sync_pending`),
    index('households_without_code_index')
      .on(table.complexId, table.sortKey)
      .where(sql`registration_code_hash is null`),
  ],
);

export function defineHouseholdColumn() {
  return uuid()
    .notNull()
    .references(() => households.id);
}

export const memberships = pgTable(
  'memberships',
  {
    id: defineIdColumn(),
    userId: defineOwnerColumn(),
    complexId: defineComplexColumn(),
    householdId: uuid().references(() => households.id),
    role: text({ enum: ['head', 'member', 'manager'] }).notNull(),
    status: text({ enum: ['pending', 'active', 'removed'] }).notNull(),
    statusChangedAt: defineTimestampColumn().notNull(),
  },
  table => [
    check(
      'memberships_household_check',
      sql`(role = 'manager') = (household_id is null)`,
    ),
    uniqueIndex('memberships_resident_unique')
      .on(table.userId)
      .where(sql`role <> 'manager' and status <> 'removed'`),
    uniqueIndex('memberships_manager_unique')
      .on(table.userId)
      .where(sql`role = 'manager' and status <> 'removed'`),
    uniqueIndex('memberships_head_unique')
      .on(table.householdId)
      .where(sql`role = 'head' and status <> 'removed'`),
    index().on(table.userId),
    index().on(table.householdId),
    index().on(table.complexId),
  ],
);

export type Household = typeof households.$inferSelect;
export type Membership = typeof memberships.$inferSelect;
