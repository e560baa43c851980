import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineTimestampColumn } from '../../db/columns.ts';
import { defineComplexColumn } from '../complexes/tables.ts';
import { defineActorColumn } from '../users/tables.ts';

export type AuditAction =
  | 'household.reissueCode'
  | 'household.terminateOccupancy'
  | `${'post' | 'comment'}.${'restore' | 'hide'}`;

export const auditLogs = pgTable(
  'audit_logs',
  {
    id: defineIdColumn(),
    complexId: defineComplexColumn(),
    managerId: defineActorColumn(),
    action: text().$type<AuditAction>().notNull(),
    targetId: uuid().notNull(),
    at: defineTimestampColumn().notNull(),
  },
  table => [index().on(table.complexId, table.at)],
);
