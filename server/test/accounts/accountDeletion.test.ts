import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { lockUser } from '../../src/features/households/households.ts';
import { memberships } from '../../src/features/households/tables.ts';
import {
  deleteAccount,
  fetchAccount,
  fetchSessionStatus,
  signIn,
} from '../support/accountRequests.ts';
import { getSuccessBody } from '../support/apiClient.ts';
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
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

describe('a deleted account', () => {
  it('loses its sessions and credentials', async () => {
    const user = await createUser(environment);

    await deleteAccount(user);

    expect(await fetchSessionStatus(user)).toBe(401);
    expect((await signIn(environment, user)).status).toBe(422);
  });

  it('loses its posts and comments', async () => {
    const head = await createResident(environment);
    const member = await createMember(environment, head);
    const createPost = author =>
      getSuccessBody(
        author.apiClient
          .post('/posts')
          .send({ text: '안녕하세요', imageIds: [] }),
      );
    const { id } = await createPost(head);
    await createPost(member);
    await getSuccessBody(
      member.apiClient.post(`/posts/${id}/comments`).send({ text: '반가워요' }),
    );

    await deleteAccount(member);

    expect((await fetchBody(head, '/posts')).items).toMatchObject([
      { id, commentCount: 0 },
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
    const { id } = await getSuccessBody(
      manager.apiClient
        .post('/manager/votes')
        .send({
          title: '외벽 도색',
          description: '',
          options: ['찬성', '반대'],
          closeDate: '2030-03-07',
          closeTime: '09:00',
        }),
    );
    await getSuccessBody(
      resident.apiClient.put(`/votes/${id}/ballot`).send({ optionIndex: 1 }),
    );

    await getSuccessBody(deleteAccount(resident));

    environment.clock.advanceTime({ days: 1 });
    expect((await fetchBody(manager, `/votes/${id}`)).ballotCounts).toEqual([
      0, 1,
    ]);
  });
});

describe('account deletion', () => {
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
        await transaction
          .insert(memberships)
          .values({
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
