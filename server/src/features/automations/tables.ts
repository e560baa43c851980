import { sql } from 'drizzle-orm';
import {
  boolean,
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
import type {
  Action,
  ActionResult,
  AutomationRun,
  Condition,
  DeviceCondition,
  SkipReason,
} from './schemas.ts';

export const automations = pgTable(
  'automations',
  {
    id: defineIdColumn(),
    complexId: defineComplexColumn(),
    householdId: defineHouseholdColumn(),
    name: text().notNull(),
    enabled: boolean().notNull().default(true),
    needsEdit: boolean().notNull().default(false),
    conditions: jsonb().$type<Condition[]>().notNull(),
    actions: jsonb().$type<Action[]>().notNull(),
    /** Null unless the automation is enabled and has a time condition. */
    nextRunAt: defineTimestampColumn(),
    lastRunAt: defineTimestampColumn(),
    createdBy: defineActorColumn(),
    idempotencyKey: text(),
  },
  table => [
    index().on(table.householdId),
    index().on(table.nextRunAt),
    uniqueIndex().on(table.createdBy, table.idempotencyKey),
  ],
);

export const automationRuns = pgTable(
  'automation_runs',
  {
    id: defineIdColumn(),
    automationId: uuid()
      .notNull()
      .references(() => automations.id, { onDelete: 'cascade' }),
    complexId: uuid().notNull(),
    trigger: jsonb().$type<Condition>().notNull(),
    triggeredAt: defineTimestampColumn().notNull(),
    chainDepth: integer().notNull(),
    status: text().$type<AutomationRun['status']>().notNull(),
    skipReason: text().$type<SkipReason>(),
    unmetCondition: jsonb().$type<DeviceCondition>(),
    actions: jsonb().$type<Action[]>().notNull(),
    actionResults: jsonb().$type<ActionResult[]>().notNull().default([]),
    /** Updated when the run starts and after each action. */
    heartbeatAt: defineTimestampColumn(),
    idempotencyKey: text(),
  },
  table => [
    index().on(table.automationId, table.triggeredAt, table.id),
    uniqueIndex('automation_runs_minute_unique')
      .on(table.automationId, table.triggeredAt)
      .where(sql`trigger ->> 'type' = 'time'`),
    uniqueIndex('automation_runs_unfinished_unique')
      .on(table.automationId)
      .where(sql`status in ('queued', 'running')`),
    index('automation_runs_queued_index')
      .on(table.complexId, table.id)
      .where(sql`status = 'queued'`),
  ],
);

export type AutomationRow = typeof automations.$inferSelect;
export type RunRow = typeof automationRuns.$inferSelect;
