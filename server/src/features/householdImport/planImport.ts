import { hashRegistrationCode } from '../households/registrationCodes.ts';
import type { Household } from '../households/tables.ts';
import {
  getUnitKey,
  type HouseholdRow,
  type HouseholdRowWithCode,
} from './schemas.ts';

export interface ImportPlan {
  newRowsWithCode: HouseholdRowWithCode[];
  newRowsWithoutCode: HouseholdRow[];
  existingCount: number;
  floorChanges: { householdId: string; floor: number }[];
  /** Existing households whose code in the file is not their current code. */
  differingCodeCount: number;
  /** Existing households that have had no code since their occupancy was terminated. */
  revokedCodeCount: number;
  /** Households of the complex that the file does not list. */
  unlistedCount: number;
}

export function planImport(
  serverSecret: string,
  existingHouseholds: Household[],
  rows: HouseholdRow[],
): ImportPlan {
  const householdsByUnit = new Map(
    existingHouseholds.map(household => [getUnitKey(household), household]),
  );
  const plan: ImportPlan = {
    newRowsWithCode: [],
    newRowsWithoutCode: [],
    existingCount: 0,
    floorChanges: [],
    differingCodeCount: 0,
    revokedCodeCount: 0,
    unlistedCount: existingHouseholds.length,
  };
  for (const row of rows) {
    const { floor, registrationCode } = row;
    const household = householdsByUnit.get(getUnitKey(row));
    if (!household) {
      if (registrationCode) {
        plan.newRowsWithCode.push({ ...row, registrationCode });
      } else {
        plan.newRowsWithoutCode.push(row);
      }
      continue;
    }

    plan.existingCount += 1;
    plan.unlistedCount -= 1;
    if (floor !== household.floor) {
      plan.floorChanges.push({ householdId: household.id, floor });
    }
    if (household.registrationCodeHash === null) {
      plan.revokedCodeCount += 1;
    } else if (
      registrationCode &&
      hashRegistrationCode(serverSecret, household, registrationCode) !==
        household.registrationCodeHash
    ) {
      plan.differingCodeCount += 1;
    }
  }
  return plan;
}
