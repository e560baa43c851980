import {
  date,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineTimestampColumn } from '../../db/columns.ts';
import { defineComplexColumn } from '../complexes/tables.ts';
import { defineHouseholdColumn } from '../households/tables.ts';
import { defineActorColumn } from '../users/tables.ts';
import type { GatewayReservation } from './schemas.ts';

export const reservations = pgTable(
  'visitor_car_reservations',
  {
    id: defineIdColumn(),
    householdId: defineHouseholdColumn(),
    plate: text().notNull(),
    date: date().notNull(),
    fromHour: integer().notNull(),
    toHour: integer().notNull(),
    startsAt: defineTimestampColumn().notNull(),
    endsAt: defineTimestampColumn().notNull(),
    /** The API reports a booked reservation as expired once endsAt has passed. */
    status: text({ enum: ['booked', 'entered', 'cancelled'] }).notNull(),
    createdBy: defineActorColumn(),
    idempotencyKey: text(),
  },
  table => [
    index().on(table.householdId, table.endsAt, table.id),
    uniqueIndex().on(table.createdBy, table.idempotencyKey),
  ],
);

/** Reservations and cancellations that the gateway has not acknowledged. A cancellation outlives a move-out. */
export const reservationDeliveries = pgTable('visitor_car_deliveries', {
  reservationId: uuid().primaryKey(),
  complexId: defineComplexColumn(),
  householdId: defineHouseholdColumn(),
  /** Null for a cancellation. */
  reservation: jsonb().$type<GatewayReservation>(),
  expiresAt: defineTimestampColumn().notNull(),
});

export type ReservationRow = typeof reservations.$inferSelect;
