import pg from 'pg';
import { unwrapQueryError } from '../logger.ts';

/** SQLSTATE codes for an undefined table, column and schema. */
const missingMigrationCodes = ['42P01', '42703', '3F000'];
const connectionSyscalls = ['connect', 'getaddrinfo'];

function describeError(error: unknown): string {
  // Node reports a failed connection to a host with several addresses without a message.
  if (error instanceof AggregateError) {
    return describeError(error.errors[0]);
  }
  if (error instanceof pg.DatabaseError) {
    return missingMigrationCodes.includes(error.code ?? '')
      ? `The database is not migrated; run "npm run db:migrate" (${error.message})`
      : `PostgreSQL: ${error.message}`;
  }
  if (!(error instanceof Error)) {
    return String(error);
  }
  // GatewayClient never rejects, so a connection error concerns the database.
  if (
    'syscall' in error &&
    connectionSyscalls.includes(String(error.syscall))
  ) {
    return `Cannot connect to PostgreSQL at DATABASE_URL (${error.message})`;
  }
  return error.message;
}

/** Also removes control characters, since the text can come from a file or a gateway. */
export function formatSingleLine(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

export function formatError(error: unknown): string {
  return formatSingleLine(`error: ${describeError(unwrapQueryError(error))}`);
}
