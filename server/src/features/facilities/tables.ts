import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineTimestampColumn } from '../../db/columns.ts';
import { defineComplexColumn } from '../complexes/tables.ts';
import { defineHouseholdColumn } from '../households/tables.ts';
import { defineActorColumn } from '../users/tables.ts';

export const facilities = pgTable(
  'facilities',
  {
    id: defineIdColumn(),
    complexId: defineComplexColumn(),
    name: text().notNull(),
    description: text().notNull(),
    slotMinutes: integer().notNull(),
    openHour: integer().notNull(),
    closeHour: integer().notNull(),
    capacity: integer().notNull(),
    maxBookingsPerWeek: integer().notNull(),
    closedDates: text().array().notNull(),
    isOpen: boolean().notNull(),
    createdBy: defineActorColumn(),
    idempotencyKey: text(),
  },
  table => [
    index().on(table.complexId),
    uniqueIndex().on(table.createdBy, table.idempotencyKey),
  ],
);

export const bookings = pgTable(
  'bookings',
  {
    id: defineIdColumn(),
    facilityId: uuid()
      .notNull()
      .references(() => facilities.id),
    householdId: defineHouseholdColumn(),
    start: defineTimestampColumn().notNull(),
    end: defineTimestampColumn().notNull(),
    status: text({ enum: ['booked', 'cancelled'] })
      .notNull()
      .default('booked'),
    cancelledByManager: boolean().notNull().default(false),
    createdBy: defineActorColumn(),
    idempotencyKey: text(),
  },
  table => [
    uniqueIndex('bookings_slot_unique')
      .on(table.facilityId, table.start, table.householdId)
      .where(sql`status = 'booked'`),
    index().on(table.householdId, table.start, table.id),
    uniqueIndex().on(table.createdBy, table.idempotencyKey),
  ],
);

export type FacilityRow = typeof facilities.$inferSelect;
