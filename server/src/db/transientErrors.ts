import { unwrapQueryError } from '../logger.ts';

// SQLSTATE: connection exception, shutdown, too many connections, connections disallowed.
// Then socket and DNS errors.
const connectionCodePattern =
  /^(08...|57P0.|53300|55000|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOENT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;

// pg gives these errors no code.
const connectionMessagePattern =
  /^(Connection terminated|timeout exceeded when trying to connect|Client .* not queryable)/;

const deadlockCode = '40P01';

function getErrorCode(cause: unknown): string | undefined {
  return cause instanceof Error && 'code' in cause
    ? String(cause.code)
    : undefined;
}

export function isConnectionError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  const errorCode = getErrorCode(cause);
  return errorCode
    ? connectionCodePattern.test(errorCode)
    : cause instanceof Error && connectionMessagePattern.test(cause.message);
}

export function isTransientDatabaseError(error: unknown): boolean {
  return (
    isConnectionError(error) ||
    getErrorCode(unwrapQueryError(error)) === deadlockCode
  );
}
