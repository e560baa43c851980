import pg from 'pg';
import { unwrapQueryError } from '../logger.ts';

const foreignKeyViolationCode = '23503';

/** Returns the constraint name if `error` is a foreign key violation. */
export function getViolatedForeignKey(error: unknown): string | undefined {
  const cause = unwrapQueryError(error);
  return cause instanceof pg.DatabaseError &&
    cause.code === foreignKeyViolationCode
    ? cause.constraint
    : undefined;
}
