import { randomInt } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { generateId } from '../../db/columns.ts';
import { runTransaction, type Transaction } from '../../db/database.ts';
import type { OperatorDependencies } from '../../dependencies.ts';
import { formatSixDigitCode } from '../../schemas/text.ts';
import { lockComplex } from '../complexAdministration/complexQueries.ts';
import { hashRegistrationCode } from '../households/registrationCodes.ts';
import { households } from '../households/tables.ts';
import { planImport, type ImportPlan } from './planImport.ts';
import type { HouseholdRow, HouseholdRowWithCode } from './schemas.ts';
import { writeCodeFile } from './writeCodeFile.ts';

interface ImportInput {
  complexId: string;
  rows: HouseholdRow[];
  codeFilePath: string;
  isDryRun: boolean;
}

// One array per column, because a VALUES list of a large complex exceeds PostgreSQL's parameter limit.
async function insertHouseholds(
  transaction: Transaction,
  serverSecret: string,
  complexId: string,
  rows: HouseholdRowWithCode[],
): Promise<void> {
  const codeHashes = rows.map(row =>
    hashRegistrationCode(
      serverSecret,
      { complexId, ...row },
      row.registrationCode,
    ),
  );
  await transaction.execute(sql`
    insert into ${households} (complex_id, id, building, unit, floor, registration_code_hash)
    select ${complexId}::uuid, * from unnest(
      ${sql.param(rows.map(() => generateId()))}::uuid[],
      ${sql.param(rows.map(row => row.building))}::text[],
      ${sql.param(rows.map(row => row.unit))}::text[],
      ${sql.param(rows.map(row => row.floor))}::integer[],
      ${sql.param(codeHashes)}::text[]
    )`);
}

async function updateFloors(
  transaction: Transaction,
  floorChanges: ImportPlan['floorChanges'],
): Promise<void> {
  await transaction.execute(sql`
    update ${households} set floor = change.floor
    from unnest(
      ${sql.param(floorChanges.map(change => change.householdId))}::uuid[],
      ${sql.param(floorChanges.map(change => change.floor))}::integer[]
    ) as change (household_id, floor)
    where ${households.id} = change.household_id`);
}

/** Adds new households and corrects floors. It never changes the code or the members of an existing household. */
export async function importHouseholds(
  { db, config }: OperatorDependencies,
  { complexId, rows, codeFilePath, isDryRun }: ImportInput,
): Promise<ImportPlan> {
  return runTransaction(db, async transaction => {
    await lockComplex(transaction, complexId);
    const existingHouseholds = await transaction
      .select()
      .from(households)
      .where(eq(households.complexId, complexId));
    const plan = planImport(config.serverSecret, existingHouseholds, rows);
    if (isDryRun) {
      return plan;
    }

    const generatedRows = plan.newRowsWithoutCode.map(row => ({
      ...row,
      registrationCode: formatSixDigitCode(randomInt(1, 1_000_000)),
    }));
    await insertHouseholds(transaction, config.serverSecret, complexId, [
      ...plan.newRowsWithCode,
      ...generatedRows,
    ]);
    await updateFloors(transaction, plan.floorChanges);
    // Only hashes are stored, so the generated codes must be on disk before the commit.
    if (generatedRows.length > 0) {
      await writeCodeFile(codeFilePath, generatedRows).catch((cause: Error) => {
        throw new Error(
          `Nothing was imported, because the code file cannot be written; pass another path with --output (${cause.message})`,
          { cause },
        );
      });
    }
    return plan;
  });
}
