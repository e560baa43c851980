import { and, count, eq, lte } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { countHouseholds } from './countHouseholds.ts';
import { ballots, votes, type VoteRow } from './tables.ts';

async function closeVote(
  transaction: Transaction,
  vote: VoteRow,
): Promise<void> {
  const countRows = await transaction
    .select({ optionIndex: ballots.optionIndex, ballotCount: count() })
    .from(ballots)
    .where(eq(ballots.voteId, vote.id))
    .groupBy(ballots.optionIndex);
  await transaction
    .update(votes)
    .set({
      status: 'closed',
      ballotCounts: vote.options.map(
        (_, index) =>
          countRows.find(row => row.optionIndex === index)?.ballotCount ?? 0,
      ),
      householdCount: await countHouseholds(transaction, vote.complexId),
    })
    .where(eq(votes.id, vote.id));
}

export async function closeDueVotes({
  db,
  clock,
  realtime,
}: ServiceDependencies): Promise<void> {
  await runTransaction(db, async transaction => {
    const dueVotes = await transaction
      .select()
      .from(votes)
      .where(and(eq(votes.status, 'open'), lte(votes.closesAt, clock.now())))
      .orderBy(votes.id)
      .for('no key update');
    for (const vote of dueVotes) {
      await closeVote(transaction, vote);
      transaction.afterCommit(() =>
        realtime.emitEvent(`complex:${vote.complexId}`, 'vote:closed', {
          voteId: vote.id,
        }),
      );
    }
  });
}
