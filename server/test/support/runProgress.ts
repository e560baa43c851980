import { count, eq } from 'drizzle-orm';
import {
  automationRuns,
  type RunRow,
} from '../../src/features/automations/tables.ts';
import type { FactoryContext, TestComplex } from './factories.ts';
import { waitUntil } from './waitUntil.ts';

export async function countRunsByStatus(
  { db }: FactoryContext,
  complex: TestComplex,
): Promise<Partial<Record<RunRow['status'], number>>> {
  const rows = await db
    .select({ status: automationRuns.status, runCount: count() })
    .from(automationRuns)
    .where(eq(automationRuns.complexId, complex.id))
    .groupBy(automationRuns.status);
  return Object.fromEntries(rows.map(row => [row.status, row.runCount]));
}

export function waitForFinalRuns(
  context: FactoryContext,
  complex: TestComplex,
  expectedRunCount: number,
): Promise<void> {
  return waitUntil(
    `${expectedRunCount} runs are completed or interrupted`,
    async () => {
      const { completed = 0, interrupted = 0 } = await countRunsByStatus(
        context,
        complex,
      );
      return completed + interrupted >= expectedRunCount;
    },
    90_000,
  );
}

export function countDuplicates(values: unknown[]): number {
  return values.length - new Set(values).size;
}

/** Counts the device commands that the gateway received after the first one for the same household. */
export function countRepeatedCommands({ gateway }: TestComplex): number {
  const addresses = gateway
    .getRequests('device-command')
    .map(({ building, unit }) => `${building}/${unit}`);
  return countDuplicates(addresses);
}
