import {
  boolean,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineTimestampColumn } from '../../db/columns.ts';
import type { DeviceState } from '../../schemas/state.ts';
import type { DriverId } from '../drivers/drivers.ts';
import type { CapabilityDeclaration } from '../drivers/schemas.ts';
import { defineHouseholdColumn } from '../households/tables.ts';

export const devices = pgTable(
  'devices',
  {
    id: defineIdColumn(),
    householdId: defineHouseholdColumn(),
    externalId: text().notNull(),
    driver: text().$type<DriverId>().notNull(),
    capabilities: jsonb().$type<CapabilityDeclaration[]>(),
    room: text().notNull(),
    name: text().notNull(),
    englishRoom: text(),
    englishName: text(),
    state: jsonb().$type<DeviceState>().notNull(),
    /** The gateway's observedAt for `state`. */
    updatedAt: defineTimestampColumn().notNull(),
    online: boolean().notNull(),
    onlineObservedAt: defineTimestampColumn().notNull(),
    /** Incremented on each change, so that a client can discard events that arrive out of order. */
    version: integer().notNull().default(1),
    /** A removed device keeps its row, which its history refers to. */
    removedAt: defineTimestampColumn(),
  },
  table => [uniqueIndex().on(table.householdId, table.externalId)],
);

export type DeviceRow = typeof devices.$inferSelect;
