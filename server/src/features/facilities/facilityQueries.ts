import { and, desc, eq } from 'drizzle-orm';
import type { QueryExecutor } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../errors.ts';
import type { ComplexMember } from '../access/callers.ts';
import { facilities, type FacilityRow } from './tables.ts';

export async function listFacilities(
  { db }: ServiceDependencies,
  { complex }: ComplexMember,
): Promise<FacilityRow[]> {
  return db
    .select()
    .from(facilities)
    .where(eq(facilities.complexId, complex.id))
    .orderBy(desc(facilities.isOpen), facilities.id);
}

/** With `forUpdate`, the row lock serialises the facility's bookings and edits across instances. */
export async function getFacility(
  executor: QueryExecutor,
  { complex }: ComplexMember,
  facilityId: string,
  { forUpdate = false } = {},
): Promise<FacilityRow> {
  const query = executor
    .select()
    .from(facilities)
    .where(
      and(eq(facilities.id, facilityId), eq(facilities.complexId, complex.id)),
    );
  const [facility] = await (forUpdate ? query.for('no key update') : query);
  if (!facility) {
    throw new NotFoundError('Facility', facilityId);
  }
  return facility;
}
