import { and, asc, desc, eq, sql, type SQL } from 'drizzle-orm';
import {
  buildTimePage,
  isAfterCursor,
  isBeforeCursor,
  pageQueryLimit,
  type Page,
} from '../../db/pagination.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../errors.ts';
import { getActiveHousehold } from '../access/accessRules.ts';
import type { ComplexMember } from '../access/callers.ts';
import { getZonedTime } from '../complexes/calendar.ts';
import { users } from '../users/tables.ts';
import { closeDueVotes } from './closeDueVotes.ts';
import type { Vote, VoteQuery } from './schemas.ts';
import { ballots, votes } from './tables.ts';

async function selectVotes(
  dependencies: ServiceDependencies,
  viewer: ComplexMember,
  condition: SQL | undefined,
  applySortOrder = asc,
): Promise<Vote[]> {
  // votes.status would otherwise lag closesAt by up to one scheduler interval.
  await closeDueVotes(dependencies);
  const household = getActiveHousehold(viewer);
  const rows = await dependencies.db
    .select({ vote: votes, ballot: ballots, castByName: users.displayName })
    .from(votes)
    .leftJoin(
      ballots,
      and(
        eq(ballots.voteId, votes.id),
        household ? eq(ballots.householdId, household.id) : sql`false`,
      ),
    )
    .leftJoin(users, eq(users.id, ballots.castBy))
    .where(and(eq(votes.complexId, viewer.complex.id), condition))
    .orderBy(applySortOrder(votes.closesAt), applySortOrder(votes.id))
    .limit(pageQueryLimit);
  return rows.map(({ vote, ballot, castByName }) => {
    const closesAt = getZonedTime(vote.closesAt, viewer.complex.timeZone);
    const isOwnBallot =
      ballot !== null && ballot.occupancyIndex === household?.occupancyIndex;
    return {
      ...vote,
      closeDate: closesAt.toFormat('yyyy-MM-dd'),
      closeTime: closesAt.toFormat('HH:mm'),
      ballot: isOwnBallot ? { ...ballot, castByName } : null,
      hasPreviousOccupantBallot: ballot !== null && !isOwnBallot,
    };
  });
}

/** Open votes are ordered by the earliest close, and closed votes by the latest. */
export async function listVotes(
  dependencies: ServiceDependencies,
  viewer: ComplexMember,
  { status, cursor }: VoteQuery,
): Promise<Page<Vote>> {
  const isPastCursor = status === 'open' ? isAfterCursor : isBeforeCursor;
  const condition = and(
    eq(votes.status, status),
    isPastCursor(votes.closesAt, votes.id, cursor),
  );
  const rows = await selectVotes(
    dependencies,
    viewer,
    condition,
    status === 'open' ? asc : desc,
  );
  return buildTimePage(rows, vote => vote.closesAt);
}

export async function getVote(
  dependencies: ServiceDependencies,
  viewer: ComplexMember,
  voteId: string,
): Promise<Vote> {
  const [vote] = await selectVotes(dependencies, viewer, eq(votes.id, voteId));
  if (!vote) {
    throw new NotFoundError('Vote', voteId);
  }
  return vote;
}
