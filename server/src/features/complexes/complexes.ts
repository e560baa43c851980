import { and, eq, sql } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../errors.ts';
import { normalizeIdentifier } from '../../schemas/text.ts';
import { isHomeControlAvailable } from './availability.ts';
import type { ComplexSummary } from './schemas.ts';
import { complexes, type Complex } from './tables.ts';

const maxSearchResultCount = 30;

export async function getComplex(
  executor: QueryExecutor,
  complexId: string,
): Promise<Complex> {
  const [complex] = await executor
    .select()
    .from(complexes)
    .where(eq(complexes.id, complexId));
  if (!complex) {
    throw new NotFoundError('Complex', complexId);
  }
  return complex;
}

/** Matches every word of searchText, ignoring case and spacing, which varies in Korean complex names. */
export async function searchComplexes(
  { db }: ServiceDependencies,
  searchText: string,
): Promise<ComplexSummary[]> {
  const searchableText = sql`lower(replace(normalize(${complexes.name} || ${complexes.address}, nfkc), ' ', ''))`;
  const wordConditions = searchText
    .split(' ')
    .map(
      word =>
        sql`strpos(${searchableText}, lower(${normalizeIdentifier(word)})) > 0`,
    );
  const rows = await db
    .select()
    .from(complexes)
    .where(and(...wordConditions))
    .orderBy(complexes.name)
    .limit(maxSearchResultCount);
  return rows.map(complex => ({
    ...complex,
    homeControlAvailable: isHomeControlAvailable(complex),
  }));
}
