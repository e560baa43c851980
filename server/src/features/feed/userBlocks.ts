import { and, eq } from 'drizzle-orm';
import type { ServiceDependencies } from '../../dependencies.ts';
import { FieldValidationError, NotFoundError } from '../../errors.ts';
import type { ComplexMember } from '../access/callers.ts';
import { memberships } from '../households/tables.ts';
import { users } from '../users/tables.ts';
import type { Author } from './schemas.ts';
import { userBlocks } from './tables.ts';
import { getAuthorColumns } from './visibility.ts';

export async function listBlockedUsers(
  { db }: ServiceDependencies,
  viewer: ComplexMember,
): Promise<Author[]> {
  return db
    .select(getAuthorColumns(viewer))
    .from(userBlocks)
    .innerJoin(users, eq(users.id, userBlocks.blockedUserId))
    .where(eq(userBlocks.userId, viewer.userId))
    .orderBy(users.displayName);
}

export async function blockUser(
  { db, realtime }: ServiceDependencies,
  { userId, complex }: ComplexMember,
  blockedUserId: string,
): Promise<void> {
  if (blockedUserId === userId) {
    throw new FieldValidationError(
      'userId',
      'invalid_value',
      `userId (${userId}) must not be the caller`,
    );
  }
  // Removed memberships count, because the posts of a former resident stay in the feed.
  if (
    (await db.$count(
      memberships,
      and(
        eq(memberships.userId, blockedUserId),
        eq(memberships.complexId, complex.id),
      ),
    )) === 0
  ) {
    throw new NotFoundError('User', blockedUserId);
  }
  await db
    .insert(userBlocks)
    .values({ userId, blockedUserId })
    .onConflictDoNothing();
  realtime.emitEvent(`user:${userId}`, 'feed:changed', {});
}

export async function unblockUser(
  { db, realtime }: ServiceDependencies,
  { userId }: ComplexMember,
  blockedUserId: string,
): Promise<void> {
  await db
    .delete(userBlocks)
    .where(
      and(
        eq(userBlocks.userId, userId),
        eq(userBlocks.blockedUserId, blockedUserId),
      ),
    );
  realtime.emitEvent(`user:${userId}`, 'feed:changed', {});
}
