import { boolean, date, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineIdColumn, defineTimestampColumn } from '../../db/columns.ts';
import type { Weather } from '../../schemas/weather.ts';
import type { FeatureKey } from './schemas.ts';

export const complexes = pgTable('complexes', {
  id: defineIdColumn(),
  name: text().notNull(),
  address: text().notNull().default(''),
  completedOn: date().notNull(),
  timeZone: text().notNull().default('Asia/Seoul'),
  iotEnabled: boolean().notNull(),
  features: text().array().$type<FeatureKey[]>().notNull(),
  gatewayUrl: text(),
  /** The gateway secret is derived from this and SERVER_SECRET, so a database dump does not contain it. */
  gatewaySecretSalt: uuid().notNull().defaultRandom(),
  previousSecretSalt: uuid(),
  previousSecretExpiresAt: defineTimestampColumn(),
  gatewayOnline: boolean().notNull().default(true),
  weather: jsonb().$type<Weather>(),
});

export function defineComplexColumn() {
  return uuid()
    .notNull()
    .references(() => complexes.id);
}

export type Complex = typeof complexes.$inferSelect;
