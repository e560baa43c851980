import { sql } from 'drizzle-orm';
import { index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineTimestampColumn } from '../../db/columns.ts';
import { comments, definePostColumn } from '../feed/tables.ts';
import { defineActorColumn } from '../users/tables.ts';
import type { AbuseReportInput } from './schemas.ts';

export const abuseReports = pgTable(
  'abuse_reports',
  {
    id: defineIdColumn(),
    postId: definePostColumn().notNull(),
    /** Null when the post itself is reported. */
    commentId: uuid().references(() => comments.id, { onDelete: 'cascade' }),
    contentId: uuid()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(comment_id, post_id)`),
    reporterId: defineActorColumn(),
    reason: text().$type<AbuseReportInput['reason']>().notNull(),
    createdAt: defineTimestampColumn().notNull(),
    reviewedAt: defineTimestampColumn(),
  },
  table => [
    uniqueIndex().on(table.contentId, table.reporterId),
    index().on(table.postId),
    index().on(table.commentId),
  ],
);
