import { DrizzleQueryError } from 'drizzle-orm';
import pg from 'pg';
import { pino, type DestinationStream, type Logger } from 'pino';

export type { Logger };

/** Returns the driver's error, because the message of Drizzle's wrapper lists the query parameters. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

// The message of a data exception (SQLSTATE class 22) quotes the rejected parameter.
function redactMessage(error: Error): string {
  return error instanceof pg.DatabaseError && error.code?.startsWith('22')
    ? `Data exception in PostgreSQL routine ${error.routine}`
    : error.message;
}

// Only these properties are logged: others, such as pg's `detail`, contain row values.
function serializeError(error: unknown) {
  const cause = unwrapQueryError(error);
  if (!(cause instanceof Error)) {
    return { message: String(cause) };
  }
  const message = redactMessage(cause);
  return {
    type: cause.name,
    message,
    code: 'code' in cause ? cause.code : undefined,
    query: error instanceof DrizzleQueryError ? error.query : undefined,
    stack: cause.stack?.replace(cause.message, () => message),
  };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
