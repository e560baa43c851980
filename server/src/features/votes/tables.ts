import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineIdColumn, defineTimestampColumn } from '../../db/columns.ts';
import { defineComplexColumn } from '../complexes/tables.ts';
import { defineHouseholdColumn } from '../households/tables.ts';
import { defineActorColumn } from '../users/tables.ts';

export const votes = pgTable(
  'votes',
  {
    id: defineIdColumn(),
    complexId: defineComplexColumn(),
    title: text().notNull(),
    description: text().notNull(),
    options: text().array().notNull(),
    closesAt: defineTimestampColumn().notNull(),
    status: text({ enum: ['open', 'closed'] })
      .notNull()
      .default('open'),
    /** Households in the complex, counted at creation, at each first ballot and at the close. */
    householdCount: integer().notNull(),
    totalBallotCount: integer().notNull().default(0),
    /** Ballots per option. Not computed until the vote closes, so that no query can reveal it earlier. */
    ballotCounts: integer().array(),
    createdBy: defineActorColumn(),
    idempotencyKey: text(),
  },
  table => [
    index().on(table.complexId, table.status, table.closesAt, table.id),
    index('votes_open_index')
      .on(table.closesAt)
      .where(sql`status = 'open'`),
    uniqueIndex().on(table.createdBy, table.idempotencyKey),
  ],
);

export const ballots = pgTable(
  'ballots',
  {
    voteId: uuid()
      .notNull()
      .references(() => votes.id),
    householdId: defineHouseholdColumn(),
    /** A ballot of an earlier occupancy still counts, but the current occupant cannot see it. */
    occupancyIndex: integer().notNull(),
    optionIndex: integer().notNull(),
    castBy: defineActorColumn(),
    castAt: defineTimestampColumn().notNull(),
  },
  table => [
    primaryKey({ columns: [table.voteId, table.householdId] }),
    index().on(table.householdId),
    index().on(table.castBy),
  ],
);

export type VoteRow = typeof votes.$inferSelect;
