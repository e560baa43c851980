import {
  deleteAccount,
  prepareCredentials,
  resetPassword,
  signOut,
} from '../support/accountRequests.ts';
import { createManager, type TestResident } from '../support/factories.ts';
import {
  leaveHousehold,
  removeMember,
  requestOccupancyTermination,
} from '../support/householdRequests.ts';
import type { TestEnvironment } from '../support/TestEnvironment.ts';

type Revocation = (context: {
  environment: TestEnvironment;
  head: TestResident;
  member: TestResident;
}) => Promise<unknown>;

/** The ways in which the member's session ends. */
export const sessionRevocations: Record<string, Revocation> = {
  'sign-out': ({ member }) => signOut(member),
  'a password reset': async ({ environment, member }) =>
    resetPassword(
      environment,
      await prepareCredentials(environment, member.email, 'passwordReset'),
    ),
  'account deletion': ({ member }) => deleteAccount(member),
};

/** The ways in which the member loses access but stays signed in. */
export const accessRevocations: Record<string, Revocation> = {
  removal: ({ head, member }) => removeMember(head, member),
  'leaving the household': ({ member }) => leaveHousehold(member),
  'a terminated occupancy': async ({ environment, head }) =>
    requestOccupancyTermination(
      await createManager(environment, head.complex),
      head.household,
    ),
  'a new consent version': ({ environment }) =>
    environment.publishConsentVersion(),
};
