import { eq } from 'drizzle-orm';
import { runTransaction } from '../../db/database.ts';
import type { ServiceDependencies } from '../../dependencies.ts';
import { revokeSocketAccess } from '../../realtime/revokeSocketAccess.ts';
import type { SessionUser } from '../access/callers.ts';
import { checkCurrentPassword } from '../auth/passwordChange.ts';
import { verificationCodes } from '../auth/tables.ts';
import { memberships } from '../households/tables.ts';
import { endResidency } from '../occupancy/leaveHousehold.ts';
import { getCallingUser } from '../users/getCallingUser.ts';
import { users } from '../users/tables.ts';
import type { AccountDeletion } from './schemas.ts';

export async function deleteAccount(
  dependencies: ServiceDependencies,
  sessionUser: SessionUser,
  { currentPassword, confirmMoveOut }: AccountDeletion,
): Promise<void> {
  const { db, realtime } = dependencies;
  const user = await getCallingUser(db, sessionUser.userId);
  await checkCurrentPassword(dependencies, user, currentPassword);
  const userComplexes = await db
    .selectDistinct({ id: memberships.complexId })
    .from(memberships)
    .where(eq(memberships.userId, user.id));

  await runTransaction(db, async transaction => {
    await endResidency(dependencies, transaction, sessionUser, confirmMoveOut);
    await transaction
      .delete(verificationCodes)
      .where(eq(verificationCodes.email, user.authSubject));
    // Foreign keys delete the rows that the user owns and anonymise those that remain.
    await transaction.delete(users).where(eq(users.id, user.id));
    await revokeSocketAccess(realtime, transaction, `user:${user.id}`);
  });
  userComplexes.forEach(({ id }) =>
    realtime.emitEvent(`complex:${id}`, 'feed:changed', {}),
  );
}
