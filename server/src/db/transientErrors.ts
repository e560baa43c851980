import { unwrapQueryError } from '../logger.ts';

// SQLSTATE: connection exception, shutdown, too many connections, connections disallowed, deadlock.
// Then socket and DNS errors.
const transientCodePattern =
  /^(08...|57P0.|53300|55000|40P01|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOENT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;

// pg gives these errors no code.
const transientMessagePattern =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

export function isTransientDatabaseError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) {
    return false;
  }
  return 'code' in cause
    ? transientCodePattern.test(String(cause.code))
    : transientMessagePattern.test(cause.message);
}
