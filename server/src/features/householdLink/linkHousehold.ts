import { eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { ConflictError, FieldValidationError } from '../../errors.ts';
import { areHashesEqual } from '../../hashing.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import type { SessionUser } from '../access/callers.ts';
import { reloadAccount } from '../account/account.ts';
import type { Account } from '../account/schemas.ts';
import { isHomeControlAvailable } from '../complexes/availability.ts';
import { getComplex } from '../complexes/complexes.ts';
import {
  hasAddress,
  lockUserMemberships,
  selectCurrentMemberships,
} from '../households/households.ts';
import {
  getAddressKey,
  hashRegistrationCode,
  linkAttemptsPerAccount,
  linkAttemptsPerUnit,
} from '../households/registrationCodes.ts';
import {
  households,
  memberships,
  type Household,
} from '../households/tables.ts';
import type { LinkInput } from './schemas.ts';

async function lockHouseholdByCode(
  transaction: Transaction,
  serverSecret: string,
  input: LinkInput,
): Promise<Household> {
  const [household] = await transaction
    .select()
    .from(households)
    .where(hasAddress(input))
    .for('no key update');
  const submittedHash = hashRegistrationCode(
    serverSecret,
    input,
    input.registrationCode,
  );
  if (
    !household?.registrationCodeHash ||
    !areHashesEqual(household.registrationCodeHash, submittedHash)
  ) {
    throw new FieldValidationError(
      'registrationCode',
      'invalid_registration_code',
      `registrationCode is not valid for building ${input.building}, unit ${input.unit}`,
    );
  }
  return household;
}

async function requestDeviceSync(
  transaction: Transaction,
  household: Household,
): Promise<void> {
  if (
    isHomeControlAvailable(await getComplex(transaction, household.complexId))
  ) {
    await transaction
      .update(households)
      .set({ deviceSyncPending: true })
      .where(eq(households.id, household.id));
    await enqueueJob(transaction, 'syncHousehold', {
      complexId: household.complexId,
      householdId: household.id,
    });
  }
}

export async function linkHousehold(
  dependencies: ServiceDependencies,
  user: SessionUser,
  input: LinkInput,
): Promise<Account> {
  const { db, config, clock, rateLimiter, realtime } = dependencies;
  const { userId } = user;
  await rateLimiter.consumeAttempt(linkAttemptsPerAccount, userId);
  await rateLimiter.consumeAttempt(linkAttemptsPerUnit, getAddressKey(input));

  await runTransaction(db, async transaction => {
    const userMemberships = await lockUserMemberships(
      transaction,
      userId,
      input.complexId,
    );
    const household = await lockHouseholdByCode(
      transaction,
      config.serverSecret,
      input,
    );
    const linkedHouseholdId = userMemberships.find(
      membership => membership.householdId,
    )?.householdId;
    if (linkedHouseholdId === household.id) {
      return;
    }
    if (linkedHouseholdId) {
      throw new ConflictError(
        'already_linked',
        `User ${userId} is linked to household ${linkedHouseholdId}`,
      );
    }

    const isFirstMember =
      (await selectCurrentMemberships(transaction, household.id)).length === 0;
    await transaction.insert(memberships).values({
      userId,
      complexId: household.complexId,
      householdId: household.id,
      role: isFirstMember ? 'head' : 'member',
      status: isFirstMember ? 'active' : 'pending',
      statusChangedAt: clock.now(),
    });
    if (isFirstMember) {
      await requestDeviceSync(transaction, household);
    }
    transaction.afterCommit(() => {
      realtime.emitEvent(`household:${household.id}`, 'members:changed', {});
      realtime.disconnectRoom(`user:${userId}`);
    });
  });

  await rateLimiter.refundAttempt(linkAttemptsPerUnit, getAddressKey(input));
  return reloadAccount(dependencies, user);
}
