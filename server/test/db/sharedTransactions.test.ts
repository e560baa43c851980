import { sql } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { SharedTransactions } from '../../src/db/SharedTransactions.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

async function countTransactions(exclusionKeys) {
  const sharedTransactions = new SharedTransactions(environment.db);
  const results = await Promise.all(
    exclusionKeys.map(key =>
      sharedTransactions.runTransaction(key, transaction =>
        transaction.execute(sql`select txid_current() as id`),
      ),
    ),
  );
  return new Set(results.map(({ rows }) => rows[0].id)).size;
}

/** Runs one body for each key at the same time. The body of the key `failing` throws at its end. */
function runWithOneFailure(executeQueries) {
  const sharedTransactions = new SharedTransactions(environment.db);
  return Promise.allSettled(
    ['first', 'failing', 'last'].map(key =>
      sharedTransactions.runTransaction(key, async transaction => {
        await executeQueries(transaction, key);
        if (key === 'failing') {
          throw new Error('Body failed');
        }
      }),
    ),
  );
}

it('runs concurrent bodies with different keys in one transaction', async () => {
  expect(await countTransactions(['a', 'b', 'c'])).toBe(1);
});

it('runs concurrent bodies with the same key in separate transactions', async () => {
  expect(await countTransactions(['a', 'a', 'a'])).toBe(3);
});

it('commits the writes of the other bodies once when one body fails', async () => {
  await environment.db.execute(sql`create table written_keys (key text)`);

  await runWithOneFailure((transaction, key) =>
    transaction.execute(sql`insert into written_keys values (${key})`),
  );

  const { rows } = await environment.db.execute(
    sql`select key from written_keys order by key`,
  );
  expect(rows).toEqual([{ key: 'first' }, { key: 'last' }]);
});

it('calls afterCommit once for each committed body', async () => {
  const committedKeys = [];

  await runWithOneFailure((transaction, key) =>
    transaction.afterCommit(() => committedKeys.push(key)),
  );

  expect(committedKeys.sort()).toEqual(['first', 'last']);
});
