import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.ts';
import { UnauthenticatedError } from '../../errors.ts';
import { users, type User } from './tables.ts';

/** Throws UnauthenticatedError if the account was deleted after the request was authorised. */
export async function getCallingUser(
  db: Database,
  userId: string,
): Promise<User> {
  const [user] = await db.select().from(users).where(eq(users.id, userId));
  if (!user) {
    throw new UnauthenticatedError(`User ${userId} was deleted`);
  }
  return user;
}
