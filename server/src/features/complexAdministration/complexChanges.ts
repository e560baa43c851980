import { and, eq, ne } from 'drizzle-orm';
import {
  getSingleRow,
  runTransaction,
  type Transaction,
} from '../../db/database.ts';
import type { OperatorDependencies } from '../../dependencies.ts';
import { ConflictError, ValidationError } from '../../errors.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { rescheduleAutomations } from '../automations/automationChanges.ts';
import { isHomeControlAvailable } from '../complexes/availability.ts';
import { deriveGatewaySecret } from '../complexes/gatewayEndpoint.ts';
import { complexes, type Complex } from '../complexes/tables.ts';
import { isCurrentMembership } from '../households/households.ts';
import { households, memberships } from '../households/tables.ts';
import { publishNotice } from '../notices/noticeChanges.ts';
import { lockComplex } from './complexQueries.ts';
import { rescheduleBookings } from './rescheduleBookings.ts';
import { resendReservations } from './resendReservations.ts';
import type { ComplexSettings } from './schemas.ts';
import { buildServiceNotice } from './serviceNotice.ts';

export interface ComplexUpdateResult {
  complex: Complex;
  hasNewGateway: boolean;
  hasNewTimeZone: boolean;
  isNoticePublished: boolean;
}

function assertGatewayConfigured({
  iotEnabled,
  gatewayUrl,
}: ComplexSettings): void {
  if (iotEnabled && !gatewayUrl) {
    throw new ValidationError(
      'required',
      'A complex with home IoT needs --gateway-url',
    );
  }
}

/** Residents cannot distinguish two search results with the same name and address. */
async function assertUniqueNameAndAddress(
  transaction: Transaction,
  { id, name, address }: Complex,
): Promise<void> {
  const duplicateCount = await transaction.$count(
    complexes,
    and(
      ne(complexes.id, id),
      eq(complexes.name, name),
      eq(complexes.address, address),
    ),
  );
  if (duplicateCount > 0) {
    throw new ConflictError(
      'invalid_value',
      `Another complex has name "${name}" and address "${address}"`,
    );
  }
}

export async function createComplex(
  { db, config }: OperatorDependencies,
  settings: ComplexSettings,
): Promise<{ complex: Complex; gatewaySecret: string }> {
  assertGatewayConfigured(settings);
  const complex = await runTransaction(db, async transaction => {
    const row = getSingleRow(
      await transaction.insert(complexes).values(settings).returning(),
    );
    await assertUniqueNameAndAddress(transaction, row);
    return row;
  });
  return {
    complex,
    gatewaySecret: deriveGatewaySecret(
      config.serverSecret,
      complex.gatewaySecretSalt,
    ),
  };
}

async function requestComplexSync(
  transaction: Transaction,
  complexId: string,
): Promise<void> {
  await transaction
    .update(households)
    .set({ deviceSyncPending: true })
    .from(memberships)
    .where(
      and(
        eq(memberships.householdId, households.id),
        eq(memberships.complexId, complexId),
        isCurrentMembership,
      ),
    );
  await enqueueJob(
    transaction,
    'pollGateway',
    { complexId },
    { jobKey: `pollGateway:${complexId}` },
  );
}

/** Leaves a setting unchanged if its value in `changes` is undefined. */
export async function updateComplex(
  { db, clock }: OperatorDependencies,
  complexId: string,
  changes: Partial<ComplexSettings>,
): Promise<ComplexUpdateResult> {
  if (Object.values(changes).every(value => value === undefined)) {
    throw new ValidationError(
      'required',
      'Pass at least one setting to change',
    );
  }
  const now = clock.now();
  return runTransaction(db, async transaction => {
    const previousComplex = await lockComplex(transaction, complexId);
    const complex = getSingleRow(
      await transaction
        .update(complexes)
        .set(changes)
        .where(eq(complexes.id, complexId))
        .returning(),
    );
    assertGatewayConfigured(complex);
    if (changes.name !== undefined || changes.address !== undefined) {
      await assertUniqueNameAndAddress(transaction, complex);
    }

    const hasNewTimeZone = complex.timeZone !== previousComplex.timeZone;
    const hasNewGateway =
      isHomeControlAvailable(complex) &&
      (!isHomeControlAvailable(previousComplex) ||
        complex.gatewayUrl !== previousComplex.gatewayUrl);
    if (hasNewGateway) {
      await requestComplexSync(transaction, complexId);
    }
    if (hasNewTimeZone) {
      await rescheduleAutomations(transaction, complex, now);
      await rescheduleBookings(transaction, complex, previousComplex.timeZone);
    }
    if (hasNewGateway || hasNewTimeZone) {
      await resendReservations(transaction, complex, now);
    }

    const notice = buildServiceNotice(previousComplex, complex);
    if (notice) {
      await publishNotice(transaction, {
        ...notice,
        complexId,
        pinned: false,
        publishedAt: now,
      });
    }
    // A client refetches its account and the data on screen when it reconnects.
    await enqueueJob(transaction, 'disconnectSockets', {
      room: `complex:${complexId}`,
    });
    return {
      complex,
      hasNewGateway,
      hasNewTimeZone,
      isNoticePublished: notice !== undefined,
    };
  });
}
