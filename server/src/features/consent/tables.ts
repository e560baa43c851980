import { integer, jsonb, pgTable } from 'drizzle-orm/pg-core';
import { defineTimestampColumn } from '../../db/columns.ts';
import type { LocalizedText } from '../../schemas/text.ts';

export const consentDocuments = pgTable('consent_documents', {
  version: integer().primaryKey().generatedAlwaysAsIdentity(),
  terms: jsonb().$type<LocalizedText>().notNull(),
  privacy: jsonb().$type<LocalizedText>().notNull(),
  publishedAt: defineTimestampColumn().notNull(),
});
