import { describe, expect, it } from 'vitest';
import { createSecondSession } from '../support/accountRequests.ts';
import { getSuccessBody } from '../support/apiClient.ts';
import { fetchDashboard } from '../support/deviceRequests.ts';
import {
  createManager,
  createMember,
  createResident,
} from '../support/factories.ts';
import { fetchBody, fetchPages } from '../support/householdRequests.ts';
import {
  buildRequestWithRetry,
  publishNotice,
} from '../support/serviceRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

async function createNotice(overrides) {
  const resident = await createResident(environment);
  const manager = await createManager(environment, resident.complex);
  const notice = await getSuccessBody(publishNotice(manager, overrides));
  await environment.waitForJobs();
  return { resident, manager, notice };
}

const markRead = (user, notice) =>
  user.apiClient.put(`/notices/${notice.id}/read`);
const fetchUnreadCount = async user =>
  (await fetchBody(user, '/notices')).unreadCount;

it('lists a pinned notice first and once, then the others newest first', async () => {
  const { resident, manager } = await createNotice({
    title: '고정',
    pinned: true,
  });
  for (let index = 0; index <= 20; index++) {
    await publishNotice(manager, { title: `공지 ${index}` });
  }

  const [firstPage, ...laterPages] = await fetchPages(resident, '/notices');

  expect(firstPage.slice(0, 2)).toMatchObject([
    { title: '고정' },
    { title: '공지 20' },
  ]);
  expect(laterPages).toMatchObject([[{ title: '공지 0' }]]);
});

it('publishes and pushes once for a retry', async () => {
  const resident = await createResident(environment);
  const manager = await createManager(environment, resident.complex);

  await Promise.all(
    buildRequestWithRetry(() => publishNotice(manager)).map(getSuccessBody),
  );
  await environment.waitForJobs();

  expect((await fetchDashboard(resident)).unreadNoticeCount).toBe(1);
  expect(environment.pushSender.messages).toHaveLength(1);
});

describe('the read state', () => {
  it('is per user', async () => {
    const { resident, notice } = await createNotice();
    const member = await createMember(environment, resident);

    await markRead(resident, notice);

    expect((await fetchBody(resident, `/notices/${notice.id}`)).read).toBe(
      true,
    );
    expect(await fetchUnreadCount(member)).toBe(1);
  });

  it('reaches the other sessions of the user live', async () => {
    const { resident, notice } = await createNotice();
    const socket = await connectSocket(
      environment,
      await createSecondSession(environment, resident),
    );

    await markRead(resident, notice);

    expect(await socket.waitForEvent('notice:changed')).toEqual({
      noticeId: notice.id,
    });
  });

  it.each([
    [false, 0],
    [true, 1],
  ])(
    'after 30 days with pinned %s gives an unread count of %i',
    async (pinned, expectedCount) => {
      const { resident } = await createNotice({ pinned });

      environment.clock.advanceTime({ days: 30 });

      expect(await fetchUnreadCount(resident)).toBe(expectedCount);
    },
  );
});

it.each([
  [{ title: '단수 연기' }, '2030-03-06T01:00:00.000Z'],
  [{ pinned: true }, null],
])(
  'the edit %j sets editedAt to %s and sends no second push',
  async (change, editedAt) => {
    const { resident, manager, notice } = await createNotice();

    await manager.apiClient
      .put(`/manager/notices/${notice.id}`)
      .send({ ...notice, ...change });
    await environment.waitForJobs();

    expect(await fetchBody(resident, `/notices/${notice.id}`)).toMatchObject({
      ...change,
      editedAt,
    });
    expect(environment.pushSender.messages).toHaveLength(1);
  },
);

it('removes a deleted notice from the list and the unread count', async () => {
  const { resident, manager, notice } = await createNotice();

  await manager.apiClient.delete(`/manager/notices/${notice.id}`);

  expect(await fetchBody(resident, '/notices')).toMatchObject({
    items: [],
    unreadCount: 0,
  });
});
