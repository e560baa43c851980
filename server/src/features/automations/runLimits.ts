import { sql } from 'drizzle-orm';
import { automationRuns, type AutomationRow } from './tables.ts';

const minRunIntervalMs = 60_000;

/** A run that cannot start within this time of its trigger is recorded as missed. */
export const maxRunDelayMs = 5 * 60_000;

export const maxChainDepth = 5;

// Literals, not parameters, so that prepared statements can use the partial indexes.
export const isRunUnfinished = sql`${automationRuns.status} in ('queued', 'running')`;
export const isRunQueued = sql`${automationRuns.status} = 'queued'`;

export function getSecondsUntilRunnable(
  { lastRunAt }: AutomationRow,
  now: Date,
): number {
  const remainingMs = lastRunAt
    ? lastRunAt.getTime() + minRunIntervalMs - now.getTime()
    : 0;
  return Math.max(0, Math.ceil(remainingMs / 1000));
}
