import {
  boolean,
  index,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineTimestampColumn } from '../../db/columns.ts';
import { defineComplexColumn } from '../complexes/tables.ts';
import { defineActorColumn, defineOwnerColumn } from '../users/tables.ts';

export const notices = pgTable(
  'notices',
  {
    id: defineIdColumn(),
    complexId: defineComplexColumn(),
    title: text().notNull(),
    body: text().notNull(),
    /** Set only on notices that the server generates. */
    englishTitle: text(),
    englishBody: text(),
    pinned: boolean().notNull(),
    publishedAt: defineTimestampColumn().notNull(),
    editedAt: defineTimestampColumn(),
    createdBy: defineActorColumn(),
    idempotencyKey: text(),
  },
  table => [
    index().on(table.complexId, table.pinned, table.publishedAt, table.id),
    uniqueIndex().on(table.createdBy, table.idempotencyKey),
  ],
);

export const noticeReads = pgTable(
  'notice_reads',
  {
    noticeId: uuid()
      .notNull()
      .references(() => notices.id, { onDelete: 'cascade' }),
    userId: defineOwnerColumn(),
  },
  table => [
    primaryKey({ columns: [table.noticeId, table.userId] }),
    index().on(table.userId),
  ],
);
