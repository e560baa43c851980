import {
  boolean,
  integer,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';
import { defineTimestampColumn } from '../../db/columns.ts';
import type { VerificationPurpose } from './schemas.ts';

export const verificationCodes = pgTable(
  'verification_codes',
  {
    email: text().notNull(),
    purpose: text().$type<VerificationPurpose>().notNull(),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    consumed: boolean().notNull(),
    /** Null after a failed delivery, so that a retry sends a new code. */
    idempotencyKey: text(),
    expiresAt: defineTimestampColumn().notNull(),
  },
  table => [primaryKey({ columns: [table.email, table.purpose] })],
);
