import { lt } from 'drizzle-orm';
import { z } from 'zod';
import { subtractDuration } from '../../clock.ts';
import { runTransaction } from '../../db/database.ts';
import { isTransientDatabaseError } from '../../db/transientErrors.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { DomainError, NotFoundError } from '../../errors.ts';
import {
  assertNotFutureObservation,
  reportBaseSchema,
} from '../../gateway/protocol.ts';
import { parseInput } from '../../schemas/parseInput.ts';
import type { Complex } from '../complexes/tables.ts';
import { normalizeBuilding, normalizeUnit } from '../households/address.ts';
import { hasAddress } from '../households/households.ts';
import { households } from '../households/tables.ts';
import { applyReport } from './applyReport.ts';
import { correctEventTime } from './correctEventTime.ts';
import {
  gatewayReportSchema,
  type BatchResult,
  type GatewayReport,
} from './schemas.ts';
import { reportReceipts } from './tables.ts';

const receiptRetention = { days: 7 };
const reportIdSchema = reportBaseSchema.pick({ id: true });
const emergencyTypeSchema = z.object({ type: z.literal('emergency') });

/** Returns [index, input] pairs. A backlog of other reports must not delay an emergency. */
function sortEmergenciesFirst(inputs: unknown[]): [number, unknown][] {
  const getRank = (input: unknown) =>
    emergencyTypeSchema.safeParse(input).success ? 0 : 1;
  return [...inputs.entries()].sort(
    ([, first], [, second]) => getRank(first) - getRank(second),
  );
}

async function processReport(
  dependencies: ServiceDependencies,
  complex: Complex,
  report: GatewayReport,
): Promise<void> {
  const { db, clock } = dependencies;
  const address = {
    complexId: complex.id,
    building: normalizeBuilding(report.building),
    unit: normalizeUnit(report.unit),
  };
  assertNotFutureObservation(report.observedAt, clock.now());
  await runTransaction(db, async transaction => {
    // KEY SHARE conflicts only with the lock that terminateOccupancy takes.
    const [household] = await transaction
      .select()
      .from(households)
      .where(hasAddress(address))
      .for('key share');
    if (!household) {
      throw new NotFoundError(
        'Household',
        `${address.building}/${address.unit}`,
      );
    }
    if (
      household.previousOccupancyEndedAt &&
      report.observedAt <= household.previousOccupancyEndedAt
    ) {
      return;
    }
    const { rowCount } = await transaction
      .insert(reportReceipts)
      .values({
        complexId: complex.id,
        reportId: report.id,
        receivedAt: clock.now(),
      })
      .onConflictDoNothing();
    if (rowCount === 1) {
      await applyReport(
        dependencies,
        transaction,
        { complex, household },
        report,
      );
    }
  });
}

/** Applies each report in its own transaction: the emergencies, then the others in order. */
export async function processReportBatch(
  dependencies: ServiceDependencies,
  complex: Complex,
  inputs: unknown[],
): Promise<BatchResult> {
  const rejected: BatchResult['rejected'] = [];
  for (const [index, input] of sortEmergenciesFirst(inputs)) {
    try {
      await processReport(
        dependencies,
        complex,
        correctEventTime(
          parseInput(gatewayReportSchema, input),
          dependencies.clock.now(),
        ),
      );
    } catch (error) {
      if (isTransientDatabaseError(error)) {
        throw error;
      }
      const id = reportIdSchema.safeParse(input).data?.id;
      if (error instanceof DomainError) {
        rejected.push({ index, id, code: error.code, message: error.message });
      } else {
        dependencies.logger.error(
          { err: error, complexId: complex.id, reportId: id },
          'Gateway report failed',
        );
        rejected.push({
          index,
          id,
          code: 'internal_error',
          message: 'Internal server error',
        });
      }
    }
  }
  rejected.sort((first, second) => first.index - second.index);
  return { acceptedCount: inputs.length - rejected.length, rejected };
}

export async function deleteExpiredReceipts({
  db,
  clock,
}: ServiceDependencies): Promise<void> {
  await db
    .delete(reportReceipts)
    .where(
      lt(
        reportReceipts.receivedAt,
        subtractDuration(clock.now(), receiptRetention),
      ),
    );
}
