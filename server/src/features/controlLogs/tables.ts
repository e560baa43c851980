import { sql } from 'drizzle-orm';
import {
  foreignKey,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineTimestampColumn } from '../../db/columns.ts';
import type { DeviceState } from '../../schemas/state.ts';
import { households } from '../households/tables.ts';
import { defineActorColumn } from '../users/tables.ts';
import type { CommandResult, CommandSource, CommandTarget } from './schemas.ts';

export const controlLogs = pgTable(
  'control_logs',
  {
    /** Also the commandId that the gateway receives. */
    id: defineIdColumn(),
    householdId: uuid().notNull(),
    occupancyIndex: integer().notNull(),
    target: text().$type<CommandTarget>().notNull(),
    deviceId: uuid(),
    userId: defineActorColumn(),
    source: text().$type<CommandSource>().notNull(),
    automationName: text(),
    /** The number of automation runs in the chain that led to this command. */
    chainDepth: integer().notNull().default(0),
    command: jsonb().$type<DeviceState>().notNull(),
    result: text().$type<CommandResult | 'pending'>().notNull(),
    idempotencyKey: text(),
    at: defineTimestampColumn().notNull(),
  },
  table => [
    // Rejects a row for an occupancy that was terminated after the command was authorised.
    foreignKey({
      name: 'control_logs_occupancy_fk',
      columns: [table.householdId, table.occupancyIndex],
      foreignColumns: [households.id, households.occupancyIndex],
    }),
    index().on(table.householdId, table.at, table.id),
    index().on(table.deviceId, table.at, table.id),
    uniqueIndex().on(table.userId, table.idempotencyKey),
    uniqueIndex('control_logs_pending_elevator_unique')
      .on(table.householdId)
      .where(sql`target = 'elevator' and result = 'pending'`),
    index('control_logs_pending_index')
      .on(table.at)
      .where(sql`result = 'pending'`),
  ],
);

export type ControlLogRow = typeof controlLogs.$inferSelect;
