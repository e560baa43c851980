import DataLoader from 'dataloader';
import { definePreparedQuery, type QueryExecutor } from './database.ts';
import { isConnectionError } from './transientErrors.ts';

/** Must be atomic, and return one output for each input, in the same order. */
type BatchFunction<Input, Output> = (
  inputs: readonly Input[],
) => Promise<Output[]>;

const maxBatchSize = 100;

/** While a batch is running, the next one collects calls for this long. Otherwise it starts at once. */
const collectionDelayMs = 1;

/**
 * Combines concurrent calls into one executeBatch call. Nothing is cached. If a
 * batch fails, each input is repeated alone, so that an error reaches only the call that caused it.
 */
export function batchCalls<Input, Output>(
  executeBatch: BatchFunction<Input, Output>,
): (input: Input) => Promise<Output> {
  async function executeAlone(input: Input): Promise<(Output | Error)[]> {
    return executeBatch([input]).catch((error: Error) => [error]);
  }

  let runningBatchCount = 0;
  const loader = new DataLoader<Input, Output>(
    async inputs => {
      runningBatchCount += 1;
      try {
        return await executeBatch(inputs);
      } catch (error) {
        // After a connection error, the batch may have been committed.
        if (inputs.length === 1 || isConnectionError(error)) {
          throw error;
        }
        return (await Promise.all(inputs.map(executeAlone))).flat();
      } finally {
        runningBatchCount -= 1;
      }
    },
    {
      cache: false,
      maxBatchSize,
      batchScheduleFn: startBatch =>
        runningBatchCount > 0
          ? setTimeout(startBatch, collectionDelayMs)
          : setImmediate(startBatch),
    },
  );
  return input => loader.load(input);
}

/** Concurrent calls on the same pool or transaction share one prepared statement execution. */
export function defineBatchedQuery<Input, Output>(
  prepareBatch: (executor: QueryExecutor) => BatchFunction<Input, Output>,
) {
  const getBatchedQuery = definePreparedQuery(executor =>
    batchCalls(prepareBatch(executor)),
  );
  return (executor: QueryExecutor, input: Input): Promise<Output> =>
    getBatchedQuery(executor)(input);
}
