import { randomUUID } from 'node:crypto';
import {
  generateEmail,
  prepareCredentials,
} from '../support/accountRequests.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  buildLinkInput,
  createHousehold,
  type TestUser,
} from '../support/factories.ts';
import { removeMember } from '../support/householdRequests.ts';
import type { Fixture } from './fixture.ts';
import { buildEmptyInput, type InputBuilder } from './inputBuilder.ts';

/** A head can leave only as the last active member. `member` has left by then, as the earlier caller. */
async function prepareMoveOut(
  { head, outdatedConsent }: Fixture,
  caller: TestUser,
) {
  if (caller === head) {
    await getSuccessBody(removeMember(head, outdatedConsent));
  }
  return { confirmMoveOut: true };
}

export const accountInputs = {
  checkHealth: buildEmptyInput,
  getConsentDocument: buildEmptyInput,
  signIn: (_fixture, { email, password }) => ({ body: { email, password } }),
  requestVerificationCode: () => ({
    body: { email: generateEmail(), purpose: 'signUp', locale: 'ko' },
  }),
  signUp: async ({ environment }) => ({
    body: {
      ...(await prepareCredentials(environment, generateEmail(), 'signUp')),
      displayName: '서연',
      locale: 'ko',
    },
  }),
  resetPassword: async ({ environment }, { email }) => ({
    body: await prepareCredentials(environment, email, 'passwordReset'),
  }),
  getAccount: buildEmptyInput,
  acceptConsent: () => ({ body: { version: '1' } }),
  signOut: buildEmptyInput,
  deleteAccount: async (fixture, caller) => ({
    body: {
      currentPassword: caller.password,
      ...(await prepareMoveOut(fixture, caller)),
    },
  }),
  updateAccount: () => ({
    body: {
      displayName: '서연',
      locale: 'ko',
      notificationSettings: { parcel: false },
    },
  }),
  changePassword: (_fixture, { password }) => ({
    body: { currentPassword: password, newPassword: randomUUID() },
  }),
  searchComplexes: () => ({ query: { search: '한빛' } }),
  listApplianceDrivers: buildEmptyInput,
  leaveHousehold: async (fixture, caller) => ({
    body: await prepareMoveOut(fixture, caller),
  }),
  linkHousehold: async ({ environment, head }) => ({
    body: buildLinkInput(
      await createHousehold(environment, { complex: head.complex }),
    ),
  }),
} satisfies Record<string, InputBuilder>;
