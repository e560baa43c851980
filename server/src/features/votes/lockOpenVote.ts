import { and, eq } from 'drizzle-orm';
import type { Clock } from '../../clock.ts';
import type { Transaction } from '../../db/database.ts';
import { ConflictError, NotFoundError } from '../../errors.ts';
import { votes, type VoteRow } from './tables.ts';

export async function lockOpenVote(
  transaction: Transaction,
  clock: Clock,
  complexId: string,
  voteId: string,
): Promise<VoteRow> {
  const [vote] = await transaction
    .select()
    .from(votes)
    .where(and(eq(votes.id, voteId), eq(votes.complexId, complexId)))
    .for('no key update');
  if (!vote) {
    throw new NotFoundError('Vote', voteId);
  }
  // vote.status lags closesAt by up to one scheduler interval, so the timestamps are compared too.
  if (vote.status === 'closed' || clock.now() >= vote.closesAt) {
    throw new ConflictError(
      'vote_closed',
      `Vote ${voteId} closed at ${vote.closesAt.toISOString()}`,
    );
  }
  return vote;
}
