import { eq, sql } from 'drizzle-orm';
import type { ServiceDependencies } from '../../dependencies.ts';
import type { SessionUser } from '../access/callers.ts';
import { getSessionUser } from '../access/sessionUser.ts';
import {
  getAvailableFeatures,
  isHomeControlAvailable,
} from '../complexes/availability.ts';
import { recordConsent } from '../consent/consent.ts';
import { getCallingUser } from '../users/getCallingUser.ts';
import { users } from '../users/tables.ts';
import type { Account, AccountUpdate } from './schemas.ts';

export async function getAccount(
  { db }: ServiceDependencies,
  sessionUser: SessionUser,
): Promise<Account> {
  const {
    userId,
    complex,
    household,
    membership,
    hasCurrentConsent,
    isManager,
  } = sessionUser;
  const user = await getCallingUser(db, userId);
  return {
    id: user.id,
    email: user.authSubject,
    displayName: user.displayName,
    locale: user.locale,
    notificationSettings: user.notificationSettings,
    hasCurrentConsent,
    isManager,
    complex: complex && {
      id: complex.id,
      name: complex.name,
      timeZone: complex.timeZone,
      homeControlAvailable: isHomeControlAvailable(complex),
      features: getAvailableFeatures(complex),
    },
    membership: membership &&
      household && {
        ...membership,
        building: household.building,
        unit: household.unit,
      },
  };
}

/** Reads the account again after a write that changed the caller's access. */
export async function reloadAccount(
  dependencies: ServiceDependencies,
  user: SessionUser,
): Promise<Account> {
  return getAccount(
    dependencies,
    await getSessionUser(dependencies, user.sessionId),
  );
}

export async function updateAccount(
  dependencies: ServiceDependencies,
  user: SessionUser,
  { displayName, locale, notificationSettings = {} }: AccountUpdate,
): Promise<Account> {
  await dependencies.db
    .update(users)
    .set({
      displayName,
      locale,
      notificationSettings: sql`${users.notificationSettings} || ${JSON.stringify(notificationSettings)}::jsonb`,
    })
    .where(eq(users.id, user.userId));
  return getAccount(dependencies, user);
}

export async function acceptConsent(
  dependencies: ServiceDependencies,
  user: SessionUser,
  version: string,
): Promise<Account> {
  await recordConsent(dependencies, user.userId, version);
  return reloadAccount(dependencies, user);
}
