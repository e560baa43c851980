import { eq } from 'drizzle-orm';
import { runTransaction, type Transaction } from '../../db/database.ts';
import type { OperatorDependencies } from '../../dependencies.ts';
import { NotFoundError } from '../../errors.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { getComplex } from '../complexes/complexes.ts';
import { lockUserMemberships } from '../households/households.ts';
import { memberships } from '../households/tables.ts';
import { users } from '../users/tables.ts';

interface ManagerInput {
  complexId: string;
  email: string;
}

async function lockManagerMembership(
  transaction: Transaction,
  { complexId, email }: ManagerInput,
) {
  await getComplex(transaction, complexId);
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.authSubject, email));
  if (!user) {
    throw new NotFoundError('Account with email', email);
  }
  const rows = await lockUserMemberships(transaction, user.id, complexId);
  return {
    userId: user.id,
    membership: rows.find(row => row.role === 'manager'),
  };
}

/** Does nothing if the account already manages the complex. */
export async function addManager(
  { db, clock }: OperatorDependencies,
  input: ManagerInput,
): Promise<void> {
  await runTransaction(db, async transaction => {
    const { userId, membership } = await lockManagerMembership(
      transaction,
      input,
    );
    if (membership) {
      return;
    }
    await transaction.insert(memberships).values({
      userId,
      complexId: input.complexId,
      role: 'manager',
      status: 'active',
      statusChangedAt: clock.now(),
    });
    await enqueueJob(transaction, 'disconnectSockets', {
      room: `user:${userId}`,
    });
  });
}

export async function removeManager(
  { db, clock }: OperatorDependencies,
  input: ManagerInput,
): Promise<void> {
  await runTransaction(db, async transaction => {
    const { userId, membership } = await lockManagerMembership(
      transaction,
      input,
    );
    if (!membership) {
      throw new NotFoundError('Manager with email', input.email);
    }
    await transaction
      .update(memberships)
      .set({ status: 'removed', statusChangedAt: clock.now() })
      .where(eq(memberships.id, membership.id));
    await enqueueJob(transaction, 'disconnectSockets', {
      room: `user:${userId}`,
    });
  });
}
