import {
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineBytesColumn,
  defineIdColumn,
  defineTimestampColumn,
} from '../../db/columns.ts';
import type { EventType } from '../../schemas/state.ts';
import { defineHouseholdColumn } from '../households/tables.ts';
import { defineOwnerColumn } from '../users/tables.ts';
import type { EventPayload } from './schemas.ts';

export const events = pgTable(
  'events',
  {
    id: defineIdColumn(),
    householdId: defineHouseholdColumn(),
    type: text().$type<EventType>().notNull(),
    payload: jsonb().$type<EventPayload>().notNull(),
    at: defineTimestampColumn().notNull(),
    /** The gateway's id for a parcel, which its collection report repeats. */
    parcelId: text(),
    collectedAt: defineTimestampColumn(),
  },
  table => [index().on(table.householdId, table.type, table.at, table.id)],
);

function defineEventColumn() {
  return uuid()
    .notNull()
    .references(() => events.id, { onDelete: 'cascade' });
}

export const eventReads = pgTable(
  'event_reads',
  { eventId: defineEventColumn(), userId: defineOwnerColumn() },
  table => [
    primaryKey({ columns: [table.eventId, table.userId] }),
    index().on(table.userId),
  ],
);

export const visitorImages = pgTable(
  'visitor_images',
  {
    eventId: defineEventColumn().primaryKey(),
    full: defineBytesColumn().notNull(),
    thumbnail: defineBytesColumn().notNull(),
    capturedAt: defineTimestampColumn().notNull(),
  },
  table => [index().on(table.capturedAt)],
);
