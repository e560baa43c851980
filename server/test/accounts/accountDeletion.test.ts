import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { lockUser } from '../../src/features/households/households.ts';
import { memberships } from '../../src/features/households/tables.ts';
import { users } from '../../src/features/users/tables.ts';
import {
  deleteAccount,
  fetchAccount,
  fetchSessionStatus,
  requestVerificationMail,
  signIn,
} from '../support/accountRequests.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import { createAutomation } from '../support/automationFactories.ts';
import {
  createComment,
  createPost,
  createVote,
  sendBallot,
  sendPost,
} from '../support/communityFactories.ts';
import { fetchControlLogs, sendCommand } from '../support/deviceRequests.ts';
import {
  createHousehold,
  createManager,
  createMember,
  createResident,
  createUser,
} from '../support/factories.ts';
import { fetchBody } from '../support/householdRequests.ts';
import { sendDuringTransaction } from '../support/sendDuringTransaction.ts';
import {
  reserveVisitorCar,
  setSecurityMode,
} from '../support/serviceRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

async function findTablesContaining(text) {
  await environment.waitForJobs();
  const { rows } = await environment.db.execute(sql`
    select tablename, table_to_xml(format('%I.%I', schemaname, tablename)::regclass, false, true, '') as content
    from pg_tables
    where schemaname = 'public'`);
  return rows
    .filter(({ content }) => content.includes(text))
    .map(({ tablename }) => tablename);
}

describe('a deleted account', () => {
  it('loses its sessions and credentials', async () => {
    const user = await createUser(environment);

    await deleteAccount(user);

    expect(await fetchSessionStatus(user)).toBe(401);
    expect((await signIn(environment, user)).status).toBe(422);
  });

  it.each(['userId', 'email', 'displayName'])(
    'leaves its %s in no table',
    async property => {
      const displayName = 'DeletedMember';
      const head = await createResident(environment);
      const member = {
        ...(await createMember(environment, head, { displayName })),
        displayName,
      };
      await requestVerificationMail(environment, member.email, 'passwordReset');
      await setSecurityMode(member, 'away');
      await reserveVisitorCar(member);
      await createAutomation(member);
      await createPost(member);
      expect(await findTablesContaining(member[property])).toContain('users');

      await deleteAccount(member);

      expect(await findTablesContaining(member[property])).toEqual([]);
    },
  );

  it('loses its posts and comments', async () => {
    const head = await createResident(environment);
    const member = await createMember(environment, head);
    const post = await createPost(head);
    await createPost(member);
    await createComment(member, post);

    await deleteAccount(member);

    expect((await fetchBody(head, '/posts')).items).toMatchObject([
      { id: post.id, commentCount: 0 },
    ]);
  });

  it('stays in the control history without its name', async () => {
    const head = await createResident(environment);
    const member = await createMember(environment, head);
    await sendCommand(member, 'livingLight', { power: true });

    await deleteAccount(member);

    expect(await fetchControlLogs(head)).toMatchObject([
      { source: 'app', userName: null, result: 'ok' },
    ]);
  });

  it('stays in the ballot counts of a vote', async () => {
    const resident = await createResident(environment);
    const manager = await createManager(environment, resident.complex);
    const vote = await createVote(manager);
    await getSuccessBody(sendBallot(resident, vote, 1));

    await getSuccessBody(deleteAccount(resident));

    environment.clock.setTime(vote.closesAt);
    const { ballotCounts } = await fetchBody(manager, `/votes/${vote.id}`);
    expect(ballotCounts).toEqual([0, 1, 0]);
  });
});

describe('account deletion', () => {
  it('gives 404 to a simultaneous post by the same user', async () => {
    const resident = await createResident(environment);

    const [response] = await sendDuringTransaction(
      environment,
      transaction =>
        transaction.delete(users).where(eq(users.id, resident.userId)),
      () => [sendPost(resident)],
    );

    expect(response.status).toBe(404);
  });

  it('gives 401 to a simultaneous request of the same user', async () => {
    const user = await createUser(environment);

    const [response] = await sendDuringTransaction(
      environment,
      transaction => transaction.delete(users).where(eq(users.id, user.userId)),
      () => [user.apiClient.patch('/me').send({ locale: 'ko' })],
    );

    expect(response.status).toBe(401);
  });

  it('needs no current consent', async () => {
    const user = await createUser(environment, { consentVersion: null });

    expect((await deleteAccount(user)).status).toBe(204);
  });

  it.each([
    ['invalid_password', { currentPassword: randomUUID() }],
    ['move_out_confirmation_required', { confirmMoveOut: false }],
  ])(
    'keeps the membership when it is rejected as %s',
    async (expectedCode, overrides) => {
      const head = await createResident(environment);

      const response = await deleteAccount(head, overrides);

      expect(response.body.code).toBe(expectedCode);
      expect((await fetchAccount(head)).membership.status).toBe('active');
    },
  );

  it('requires a head with active members to transfer the role', async () => {
    const head = await createResident(environment);
    await createMember(environment, head);

    expect((await deleteAccount(head)).body.code).toBe(
      'head_transfer_required',
    );
  });

  it('applies the rules for a head to a user who links at the same time', async () => {
    const user = await createUser(environment);
    const household = await createHousehold(environment);

    const [response] = await sendDuringTransaction(
      environment,
      async transaction => {
        await lockUser(transaction, user.userId);
        await transaction.insert(memberships).values({
          userId: user.userId,
          complexId: household.complexId,
          householdId: household.id,
          role: 'head',
          status: 'active',
          statusChangedAt: environment.clock.now(),
        });
      },
      () => [deleteAccount(user, { confirmMoveOut: false })],
    );

    expect(response.body.code).toBe('move_out_confirmation_required');
  });
});
