import { describe, expect, it } from 'vitest';
import { getSuccessBody } from '../support/apiClient.ts';
import { fetchDashboard } from '../support/deviceRequests.ts';
import { createMember, createResident } from '../support/factories.ts';
import { fetchPages } from '../support/householdRequests.ts';
import {
  fetchEvents,
  sampleReports,
  sendBatch,
  sendReport,
} from '../support/serviceRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const markRead = (resident, event) =>
  getSuccessBody(resident.apiClient.put(`/events/${event.id}/read`));
const fetchReadStates = async (resident, type) =>
  (await fetchEvents(resident, type)).map(({ read }) => read);

it.each([
  ['parcel', { locker: 'A-12' }],
  ['visitor', { location: 'lobby' }],
  ['vehicleEntry', { plate: '12가3456' }],
  ['emergency', { kind: 'fire' }],
])('an event of type %s arrives live and is listed', async (type, payload) => {
  const resident = await createResident(environment);
  const socket = await connectSocket(environment, resident);

  await sendReport(resident, sampleReports[type]);

  const { eventId } = await socket.waitForEvent('event:new');
  expect(await fetchEvents(resident, type)).toMatchObject([
    { id: eventId, payload },
  ]);
});

it('lists events newest first, 20 on a page', async () => {
  const resident = await createResident(environment);
  await sendBatch(
    resident,
    Array.from({ length: 21 }, (_, index) => ({
      ...sampleReports.parcel,
      locker: `A-${index}`,
    })),
  );

  const pages = await fetchPages(resident, '/events?type=parcel');

  expect(pages.slice(1)).toMatchObject([[{ payload: { locker: 'A-0' } }]]);
});

describe('the read state', () => {
  it.each([
    ['visitor', [false, true, true]],
    ['emergency', [false, true, false]],
  ])(
    'after reading the second of three %s events is %j, newest first',
    async (type, expectedStates) => {
      const resident = await createResident(environment);
      await sendBatch(resident, Array(3).fill(sampleReports[type]));

      await markRead(resident, (await fetchEvents(resident, type))[1]);

      expect(await fetchReadStates(resident, type)).toEqual(expectedStates);
    },
  );

  it('keeps an emergency on the dashboard of each member until that member acknowledges it', async () => {
    const head = await createResident(environment);
    const member = await createMember(environment, head);
    await sendReport(head, sampleReports.emergency);

    await markRead(head, (await fetchEvents(head, 'emergency'))[0]);

    expect((await fetchDashboard(head)).unacknowledgedEmergencies).toEqual([]);
    expect(
      (await fetchDashboard(member)).unacknowledgedEmergencies,
    ).toHaveLength(1);
  });

  it('counts an event from before the membership as read', async () => {
    const head = await createResident(environment);
    await sendReport(head, sampleReports.emergency);
    environment.clock.advanceTime({ days: 1 });

    const member = await createMember(environment, head);

    expect(await fetchReadStates(member, 'emergency')).toEqual([true]);
  });

  it('determines the unread count on the dashboard', async () => {
    const resident = await createResident(environment);
    await sendBatch(resident, [
      sampleReports.visitor,
      { ...sampleReports.visitor, observedAt: '2030-03-06T01:00:05Z' },
    ]);

    await markRead(resident, (await fetchEvents(resident, 'visitor'))[1]);

    expect((await fetchDashboard(resident)).visitors).toEqual({
      unreadCount: 1,
      latestAt: '2030-03-06T01:00:05.000Z',
    });
  });
});

describe('a parcel', () => {
  it('is waiting until its own collection is reported', async () => {
    const resident = await createResident(environment);
    await sendBatch(resident, [
      sampleReports.parcel,
      { ...sampleReports.parcel, parcelId: 'P-2' },
    ]);

    await sendReport(resident, sampleReports.parcelCollected);

    expect((await fetchDashboard(resident)).waitingParcelCount).toBe(1);
  });

  it('is not collected by a late report for an earlier parcel with the same parcelId', async () => {
    const resident = await createResident(environment);
    await sendBatch(resident, [
      { ...sampleReports.parcel, observedAt: '2030-03-01T00:00:00Z' },
      sampleReports.parcel,
    ]);

    await sendReport(resident, {
      ...sampleReports.parcelCollected,
      observedAt: '2030-03-02T00:00:00Z',
    });

    expect(await fetchEvents(resident, 'parcel')).toMatchObject([
      { collectedAt: null },
      { collectedAt: '2030-03-02T00:00:00.000Z' },
    ]);
  });
});
