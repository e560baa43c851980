import { isDeepStrictEqual } from 'node:util';
import { and, eq } from 'drizzle-orm';
import { getSingleRow, runTransaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { ConflictError, FieldValidationError } from '../../errors.ts';
import type { ComplexMember } from '../access/callers.ts';
import { getInstantAt, parseMinuteOfDay } from '../complexes/calendar.ts';
import { countHouseholds } from './countHouseholds.ts';
import { lockOpenVote } from './lockOpenVote.ts';
import type { Vote, VoteInput } from './schemas.ts';
import { votes, type VoteRow } from './tables.ts';
import { getVote } from './voteQueries.ts';

function resolveVoteFields(
  { closeDate, closeTime, ...texts }: VoteInput,
  timeZone: string,
  now: Date,
) {
  const closesAt = getInstantAt(
    closeDate,
    parseMinuteOfDay(closeTime),
    timeZone,
  );
  if (closesAt <= now) {
    throw new FieldValidationError(
      'closeDate',
      'close_time_in_past',
      `closeDate (${closeDate}) and closeTime (${closeTime}) must be in the future`,
    );
  }
  return { ...texts, closesAt };
}

function assertNoBallots(vote: VoteRow): void {
  if (vote.totalBallotCount > 0) {
    throw new ConflictError(
      'vote_has_ballots',
      `Vote ${vote.id} already has ${vote.totalBallotCount} ballots`,
    );
  }
}

export async function createVote(
  dependencies: ServiceDependencies,
  manager: ComplexMember,
  input: VoteInput,
  idempotencyKey: string,
): Promise<Vote> {
  const { db, clock, realtime } = dependencies;
  const { userId, complex } = manager;
  const hasRequestKey = and(
    eq(votes.createdBy, userId),
    eq(votes.idempotencyKey, idempotencyKey),
  );
  // A retry is not validated again, because closesAt can have passed.
  if ((await db.$count(votes, hasRequestKey)) === 0) {
    await db
      .insert(votes)
      .values({
        ...resolveVoteFields(input, complex.timeZone, clock.now()),
        complexId: complex.id,
        householdCount: await countHouseholds(db, complex.id),
        createdBy: userId,
        idempotencyKey,
      })
      .onConflictDoNothing();
  }
  const vote = getSingleRow(await db.select().from(votes).where(hasRequestKey));
  realtime.emitEvent(`complex:${complex.id}`, 'vote:changed', {
    voteId: vote.id,
  });
  return getVote(dependencies, manager, vote.id);
}

export async function updateVote(
  dependencies: ServiceDependencies,
  manager: ComplexMember,
  voteId: string,
  input: VoteInput,
): Promise<Vote> {
  const { db, clock, realtime } = dependencies;
  const { complex } = manager;
  await runTransaction(db, async transaction => {
    const vote = await lockOpenVote(transaction, clock, complex.id, voteId);
    if (!isDeepStrictEqual(input.options, vote.options)) {
      assertNoBallots(vote);
    }
    await transaction
      .update(votes)
      .set(resolveVoteFields(input, complex.timeZone, clock.now()))
      .where(eq(votes.id, voteId));
  });
  realtime.emitEvent(`complex:${complex.id}`, 'vote:changed', { voteId });
  return getVote(dependencies, manager, voteId);
}

export async function deleteVote(
  { db, clock, realtime }: ServiceDependencies,
  { complex }: ComplexMember,
  voteId: string,
): Promise<void> {
  await runTransaction(db, async transaction => {
    assertNoBallots(await lockOpenVote(transaction, clock, complex.id, voteId));
    await transaction.delete(votes).where(eq(votes.id, voteId));
  });
  realtime.emitEvent(`complex:${complex.id}`, 'vote:changed', { voteId });
}
