import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.ts';
import type { OperatorDependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../errors.ts';
import { complexes, type Complex } from '../complexes/tables.ts';
import { isCurrentMembership } from '../households/households.ts';
import { households, memberships } from '../households/tables.ts';
import { users } from '../users/tables.ts';

export interface ComplexOverview {
  complex: Complex;
  householdCount: number;
  managerEmails: string[];
}

/** Serialises operator commands on a complex. Rows that reference it can still be inserted. */
export async function lockComplex(
  transaction: Transaction,
  complexId: string,
): Promise<Complex> {
  const [complex] = await transaction
    .select()
    .from(complexes)
    .where(eq(complexes.id, complexId))
    .for('no key update');
  if (!complex) {
    throw new NotFoundError('Complex', complexId);
  }
  return complex;
}

export async function listComplexes({
  db,
}: OperatorDependencies): Promise<ComplexOverview[]> {
  const rows = await db
    .select({
      complex: complexes,
      householdCount: db.$count(
        households,
        eq(households.complexId, complexes.id),
      ),
    })
    .from(complexes)
    .orderBy(complexes.name, complexes.id);
  const managers = await db
    .select({ complexId: memberships.complexId, email: users.authSubject })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.role, 'manager'), isCurrentMembership))
    .orderBy(users.authSubject);
  return rows.map(row => ({
    ...row,
    managerEmails: managers
      .filter(manager => manager.complexId === row.complex.id)
      .map(manager => manager.email),
  }));
}
