import { eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import { households } from '../households/tables.ts';

export async function countHouseholds(
  executor: QueryExecutor,
  complexId: string,
): Promise<number> {
  return executor.$count(households, eq(households.complexId, complexId));
}
