import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import {
  defineBytesColumn,
  defineIdColumn,
  defineTimestampColumn,
} from '../../db/columns.ts';
import { defineComplexColumn } from '../complexes/tables.ts';
import { defineOwnerColumn } from '../users/tables.ts';

function defineContentColumns() {
  return {
    id: defineIdColumn(),
    complexId: defineComplexColumn(),
    authorId: defineOwnerColumn(),
    text: text().notNull(),
    /** The number of abuse reports that no manager has reviewed. */
    reportCount: integer().notNull().default(0),
    hidden: boolean().notNull().default(false),
    createdAt: defineTimestampColumn().notNull(),
    idempotencyKey: text(),
  };
}

export const posts = pgTable(
  'posts',
  {
    ...defineContentColumns(),
    imageIds: uuid().array().notNull(),
    editedAt: defineTimestampColumn(),
  },
  table => [
    index().on(table.complexId, table.createdAt, table.id),
    uniqueIndex().on(table.authorId, table.idempotencyKey),
    index('posts_moderation_index')
      .on(table.complexId)
      .where(sql`hidden or report_count > 0`),
  ],
);

export function definePostColumn() {
  return uuid().references(() => posts.id, { onDelete: 'cascade' });
}

export const comments = pgTable(
  'comments',
  { ...defineContentColumns(), postId: definePostColumn().notNull() },
  table => [
    index().on(table.postId, table.createdAt, table.id),
    uniqueIndex().on(table.authorId, table.idempotencyKey),
    index('comments_moderation_index')
      .on(table.complexId)
      .where(sql`hidden or report_count > 0`),
  ],
);

export const postImages = pgTable(
  'post_images',
  {
    id: defineIdColumn(),
    uploaderId: defineOwnerColumn(),
    /** Null until a post uses the upload. */
    postId: definePostColumn(),
    full: defineBytesColumn().notNull(),
    thumbnail: defineBytesColumn().notNull(),
    createdAt: defineTimestampColumn().notNull(),
  },
  table => [index().on(table.postId), index().on(table.uploaderId)],
);

export const postLikes = pgTable(
  'post_likes',
  { postId: definePostColumn().notNull(), userId: defineOwnerColumn() },
  table => [
    primaryKey({ columns: [table.postId, table.userId] }),
    index().on(table.userId),
  ],
);

export const userBlocks = pgTable(
  'user_blocks',
  { userId: defineOwnerColumn(), blockedUserId: defineOwnerColumn() },
  table => [primaryKey({ columns: [table.userId, table.blockedUserId] })],
);

export type ContentTable = typeof posts | typeof comments;
export type PostRow = typeof posts.$inferSelect;
