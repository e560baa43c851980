import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineTimestampColumn } from '../../db/columns.ts';
import type { Locale } from '../../schemas/text.ts';
import type { NotificationSettings } from './schemas.ts';

export const users = pgTable('users', {
  id: defineIdColumn(),
  /** The verified, normalised email address. */
  authSubject: text().notNull().unique('users_auth_subject_unique'),
  passwordHash: text().notNull(),
  /** The idempotency key of the latest password change. */
  passwordChangeKey: text(),
  displayName: text().notNull(),
  locale: text().$type<Locale>().notNull(),
  consentVersion: text(),
  consentAt: defineTimestampColumn(),
  notificationSettings: jsonb()
    .$type<NotificationSettings>()
    .notNull()
    .default({ parcel: true, visitor: true, notice: true }),
  createdAt: defineTimestampColumn().notNull(),
});

/** For rows that are deleted with the account. */
export function defineOwnerColumn() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

/** For rows that remain, without the name, after the account is deleted. */
export function defineActorColumn() {
  return uuid().references(() => users.id, { onDelete: 'set null' });
}

export const sessions = pgTable(
  'sessions',
  {
    id: defineIdColumn(),
    userId: defineOwnerColumn(),
    tokenHash: text().notNull().unique('sessions_token_hash_unique'),
    pushToken: uuid().notNull().defaultRandom(),
    lastUsedAt: defineTimestampColumn().notNull(),
  },
  table => [index().on(table.userId)],
);

export type User = typeof users.$inferSelect;
