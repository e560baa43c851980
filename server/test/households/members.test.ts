import { describe, expect, it } from 'vitest';
import { fetchAccount } from '../support/accountRequests.ts';
import {
  fetchControlLogs,
  fetchDashboard,
  sendCommand,
} from '../support/deviceRequests.ts';
import {
  createMember,
  createPendingMember,
  createResident,
} from '../support/factories.ts';
import {
  fetchBody,
  leaveHousehold,
  linkHousehold,
  removeMember,
} from '../support/householdRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const fetchMembers = caller => fetchBody(caller, '/household/members');
const approveMember = (caller, { membershipId }) =>
  caller.apiClient.put(`/household/members/${membershipId}/approval`);
const transferHeadRole = (caller, { membershipId }) =>
  caller.apiClient.put(`/household/members/${membershipId}/head-role`);

async function createMembers() {
  const head = await createResident(environment, { displayName: '서연' });
  return {
    head,
    member: await createMember(environment, head, { displayName: '민준' }),
    applicant: await createPendingMember(environment, head, {
      displayName: '지우',
    }),
  };
}

describe('a pending request', () => {
  it('is listed only for the head', async () => {
    const { head, member } = await createMembers();

    expect(await fetchMembers(head)).toMatchObject([
      { displayName: '서연', isHead: true },
      { displayName: '민준', isPending: false },
      { displayName: '지우', isPending: true },
    ]);
    expect(await fetchMembers(member)).toHaveLength(2);
  });

  it('reaches the head live', async () => {
    const head = await createResident(environment);
    const socket = await connectSocket(environment, head);

    await createPendingMember(environment, head);

    await socket.waitForEvent('members:changed');
    expect((await fetchDashboard(head)).pendingMemberCount).toBe(1);
  });

  it('makes the client reconnect as an active member on approval', async () => {
    const { head, applicant } = await createMembers();
    const socket = await connectSocket(environment, applicant);

    await approveMember(head, applicant);

    await socket.waitForDisconnect();
    expect((await fetchAccount(applicant)).membership.status).toBe('active');
  });

  it.each([
    ['rejected', removeMember],
    ['withdrawn', (_head, applicant) => leaveHousehold(applicant)],
  ])('cannot be approved after it is %s', async (_name, endRequest) => {
    const { head, applicant } = await createMembers();

    await endRequest(head, applicant);

    expect((await approveMember(head, applicant)).status).toBe(404);
  });
});

describe('a removed member', () => {
  it('loses the socket and API access at once', async () => {
    const { head, member } = await createMembers();
    const socket = await connectSocket(environment, member);

    await removeMember(head, member);

    expect((await member.apiClient.get('/dashboard')).body.code).toBe(
      'membership_required',
    );
    await socket.waitForDisconnect();
  });

  it('needs approval again after linking again', async () => {
    const { head, member } = await createMembers();
    await removeMember(head, member);

    const response = await linkHousehold(member, head.household);

    expect(response.body.membership.status).toBe('pending');
  });
});

describe('the head role', () => {
  it('moves to one member, also when the transfer is retried', async () => {
    const { head, member } = await createMembers();
    await transferHeadRole(head, member);

    expect((await transferHeadRole(head, member)).status).toBe(204);
    expect(await fetchMembers(head)).toMatchObject([
      { displayName: '민준', isHead: true },
      { displayName: '서연', isHead: false },
    ]);
  });

  it('cannot move to a pending member', async () => {
    const { head, applicant } = await createMembers();

    expect((await transferHeadRole(head, applicant)).status).toBe(404);
  });

  it.each([
    ['approve', approveMember],
    ['reject', removeMember],
  ])(
    'is required of a former head to %s a request',
    async (_name, sendRequest) => {
      const { head, member, applicant } = await createMembers();
      await transferHeadRole(head, member);

      expect((await sendRequest(head, applicant)).body.code).toBe(
        'head_required',
      );
    },
  );

  it.each([
    ['leaves', head => leaveHousehold(head)],
    ['removes their own membership', head => removeMember(head, head)],
  ])('must be transferred before the head %s', async (_name, sendRequest) => {
    const { head } = await createMembers();

    expect((await sendRequest(head)).body.code).toBe('head_transfer_required');
  });
});

describe('leaving', () => {
  it('keeps the records of the remaining members', async () => {
    const { head, member } = await createMembers();
    await sendCommand(member, 'livingLight', { power: true });

    const response = await leaveHousehold(member, { confirmMoveOut: false });

    expect(response.body).toMatchObject({ membership: null, complex: null });
    expect(await fetchControlLogs(head)).toMatchObject([{ userName: '민준' }]);
  });

  it('needs confirmation from the last active member', async () => {
    const { head, member } = await createMembers();
    await leaveHousehold(member);

    const response = await leaveHousehold(head, { confirmMoveOut: false });

    expect(response.body.code).toBe('move_out_confirmation_required');
  });
});
