import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { defineTimestampColumn } from '../../db/columns.ts';

/** The ids of applied gateway reports, so that a repeated one changes nothing. */
export const reportReceipts = pgTable(
  'gateway_report_receipts',
  {
    complexId: uuid().notNull(),
    reportId: text().notNull(),
    receivedAt: defineTimestampColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.complexId, table.reportId] }),
    index().on(table.receivedAt),
  ],
);
