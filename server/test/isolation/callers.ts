import { eq } from 'drizzle-orm';
import { users } from '../../src/features/users/tables.ts';
import { createApiClient, getSuccessBody } from '../support/apiClient.ts';
import {
  createManager,
  createMember,
  createPendingMember,
  createResident,
  createUser,
  type FactoryContext,
  type TestResident,
} from '../support/factories.ts';
import { removeMember } from '../support/householdRequests.ts';

/** This member writes nothing in the feed, so only the household and the office know the name. */
export const memberDisplayName = 'PrivateMember';

export type Callers = Awaited<ReturnType<typeof createCallers>>;
export type CallerName = keyof Callers;

async function createRemovedMember(
  context: FactoryContext,
  head: TestResident,
) {
  const member = await createMember(context, head);
  await getSuccessBody(removeMember(head, member));
  return member;
}

/** Both an active member and a manager, so that consent is the only reason for a rejection. */
async function createOutdatedConsentUser(
  context: FactoryContext,
  head: TestResident,
) {
  const member = await createMember(context, head);
  await createManager(context, head.complex, member);
  await context.db
    .update(users)
    .set({ consentVersion: '0' })
    .where(eq(users.id, member.userId));
  return member;
}

/** Creates one caller for each relationship to the household of `head`. */
export async function createCallers(context: FactoryContext) {
  const [head, otherComplex, unlinked] = await Promise.all([
    createResident(context),
    createResident(context),
    createUser(context),
  ]);
  const [
    pending,
    removed,
    member,
    otherHousehold,
    manager,
    otherManager,
    outdatedConsent,
  ] = await Promise.all([
    createPendingMember(context, head),
    createRemovedMember(context, head),
    createMember(context, head, { displayName: memberDisplayName }),
    createResident(context, { complex: head.complex }),
    createManager(context, head.complex),
    createManager(context, otherComplex.complex),
    createOutdatedConsentUser(context, head),
  ]);
  // Knows the credentials of an account, but sends no token.
  const anonymous = {
    ...unlinked,
    token: '',
    apiClient: createApiClient(context.serverUrl),
  };
  return {
    anonymous,
    unlinked,
    pending,
    removed,
    member,
    head,
    otherHousehold,
    otherComplex,
    manager,
    otherManager,
    outdatedConsent,
  };
}
