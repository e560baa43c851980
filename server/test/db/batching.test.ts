import { expect, it } from 'vitest';
import { batchCalls } from '../../src/db/batching.ts';

/** Doubles numbers, and fails with `error` for a batch that contains a negative one. */
function createBatchedFunction(error = new Error('negative input')) {
  const batches = [];
  const doubleNumber = batchCalls(async inputs => {
    batches.push(inputs);
    if (inputs.some(input => input < 0)) {
      throw error;
    }
    return inputs.map(input => input * 2);
  });
  return { doubleNumber, batches };
}

it('combines concurrent calls into one batch', async () => {
  const { doubleNumber, batches } = createBatchedFunction();

  const outputs = await Promise.all([1, 2, 3].map(doubleNumber));

  expect(outputs).toEqual([2, 4, 6]);
  expect(batches).toEqual([[1, 2, 3]]);
});

it('does not cache an output', async () => {
  const { doubleNumber, batches } = createBatchedFunction();

  await doubleNumber(1);
  await doubleNumber(1);

  expect(batches).toEqual([[1], [1]]);
});

it('rejects only the call whose input caused an error', async () => {
  const { doubleNumber } = createBatchedFunction();

  const results = await Promise.allSettled([1, -1, 3].map(doubleNumber));

  expect(results).toMatchObject([
    { value: 2 },
    { reason: { message: 'negative input' } },
    { value: 6 },
  ]);
});

it('does not repeat a batch after a connection error', async () => {
  const { doubleNumber, batches } = createBatchedFunction(
    new Error('Connection terminated unexpectedly'),
  );

  await Promise.allSettled([1, -1].map(doubleNumber));

  expect(batches).toEqual([[1, -1]]);
});
