import { eq } from 'drizzle-orm';
import { runTransaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { computeKeyedHash } from '../../hashing.ts';
import { formatSixDigitCode } from '../../schemas/text.ts';
import type { ComplexMember } from '../access/callers.ts';
import { recordAuditEntry } from '../auditLog/recordAuditEntry.ts';
import {
  getAddressKey,
  hashRegistrationCode,
  linkAttemptsPerUnit,
} from '../households/registrationCodes.ts';
import { households, type Household } from '../households/tables.ts';
import {
  lockHouseholdExclusively,
  terminateOccupancy,
} from '../occupancy/terminateOccupancy.ts';
import { getManagedHousehold } from './householdQueries.ts';

/** Only the hash of a code is stored, so a retry derives the same code again from its key. */
function deriveRegistrationCode(
  serverSecret: string,
  { id, occupancyIndex }: Household,
  idempotencyKey: string,
): string {
  const digest = computeKeyedHash(serverSecret, 'reissuedCode', [
    id,
    String(occupancyIndex),
    idempotencyKey,
  ]);
  return formatSixDigitCode(Number.parseInt(digest.slice(0, 12), 16));
}

export async function reissueRegistrationCode(
  dependencies: ServiceDependencies,
  manager: ComplexMember,
  householdId: string,
  idempotencyKey: string,
): Promise<{ registrationCode: string }> {
  const { db, clock, config, rateLimiter } = dependencies;
  const managedHousehold = await getManagedHousehold(
    dependencies,
    manager,
    householdId,
  );
  const registrationCode = await runTransaction(db, async transaction => {
    const household = await lockHouseholdExclusively(transaction, householdId);
    const derivedCode = deriveRegistrationCode(
      config.serverSecret,
      household,
      idempotencyKey,
    );
    const registrationCodeHash = hashRegistrationCode(
      config.serverSecret,
      household,
      derivedCode,
    );
    if (registrationCodeHash !== household.registrationCodeHash) {
      await transaction
        .update(households)
        .set({ registrationCodeHash })
        .where(eq(households.id, householdId));
      await recordAuditEntry(transaction, clock, manager, {
        action: 'household.reissueCode',
        targetId: householdId,
      });
    }
    return derivedCode;
  });
  await rateLimiter.resetAttempts(
    linkAttemptsPerUnit,
    getAddressKey(managedHousehold),
  );
  return { registrationCode };
}

/** Does nothing if occupancyIndex is not current, so that a retry cannot remove the next occupant. */
export async function terminateManagedOccupancy(
  dependencies: ServiceDependencies,
  manager: ComplexMember,
  householdId: string,
  occupancyIndex: number,
): Promise<void> {
  const { db, clock } = dependencies;
  const { id } = await getManagedHousehold(dependencies, manager, householdId);
  await runTransaction(db, async transaction => {
    const household = await lockHouseholdExclusively(transaction, id);
    if (household.occupancyIndex === occupancyIndex) {
      await terminateOccupancy(dependencies, transaction, {
        complex: manager.complex,
        household,
      });
      await recordAuditEntry(transaction, clock, manager, {
        action: 'household.terminateOccupancy',
        targetId: id,
      });
    }
  });
}
