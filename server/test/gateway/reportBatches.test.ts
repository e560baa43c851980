import { describe, expect, it } from 'vitest';
import { fetchDashboard } from '../support/deviceRequests.ts';
import { createComplex, createResident } from '../support/factories.ts';
import {
  fetchEvents,
  sampleReports,
  sendBatch,
  sendReport,
} from '../support/serviceRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const futureTime = '2030-03-06T19:00:00+09:00';

it('gives one event and one push for a report that is repeated simultaneously', async () => {
  const resident = await createResident(environment);
  const report = { ...sampleReports.parcel, id: 'report-1' };

  await Promise.all([
    sendReport(resident, report),
    sendReport(resident, report),
  ]);
  await environment.waitForJobs();

  expect(await fetchEvents(resident, 'parcel')).toHaveLength(1);
  expect(environment.pushSender.messages).toHaveLength(1);
});

describe('an invalid report', () => {
  it.each([
    ['an unknown type', { type: 'earthquake' }, 'validation_failed'],
    ['an unknown unit', { ...sampleReports.parcel, unit: '9999' }, 'not_found'],
    [
      'an unknown device',
      { ...sampleReports.deviceState, externalId: 'sauna' },
      'not_found',
    ],
    ['an unknown parcel', sampleReports.parcelCollected, 'not_found'],
    [
      'an incomplete state',
      { ...sampleReports.deviceState, state: {} },
      'required',
    ],
    [
      'an undecodable image',
      { ...sampleReports.visitor, imageBase64: 'AAAA' },
      'invalid_image',
    ],
    [
      'a negative amount',
      { ...sampleReports.energyReading, amount: -1 },
      'validation_failed',
    ],
  ])(
    'with %s is named and does not block the next one',
    async (_name, report, code) => {
      const resident = await createResident(environment);

      const { body } = await sendBatch(resident, [
        { ...report, id: 'invalid-1' },
        sampleReports.vehicleEntry,
        sampleReports.emergency,
      ]);

      expect(body).toMatchObject({
        acceptedCount: 2,
        rejected: [{ index: 0, id: 'invalid-1', code }],
      });
      expect(await fetchDashboard(resident)).toMatchObject({
        vehicleEntries: { unreadCount: 1 },
        unacknowledgedEmergencies: [{ payload: { kind: 'fire' } }],
      });
    },
  );

  it('that is not an object is named by its index', async () => {
    const { gateway } = await createComplex(environment);

    const { body } = await gateway.sendReports([
      null,
      'fire',
      { type: 'emergency' },
    ]);

    expect(body.rejected.map(({ index }) => index)).toEqual([0, 1, 2]);
  });

  it('can be corrected and sent with the same id', async () => {
    const resident = await createResident(environment);
    const report = { ...sampleReports.visitor, id: 'report-1' };

    await sendBatch(resident, [{ ...report, imageBase64: 'AAAA' }, report]);

    expect(await fetchEvents(resident, 'visitor')).toHaveLength(1);
  });
});

it('applies an emergency before the earlier reports of its batch', async () => {
  const resident = await createResident(environment);
  const socket = await connectSocket(environment, resident);

  await sendBatch(resident, [sampleReports.visitor, sampleReports.emergency]);

  expect((await socket.waitForEvent('event:new')).type).toBe('emergency');
});

it('normalises the address in a report', async () => {
  const resident = await createResident(environment);

  await resident.gateway.sendReport(
    { building: '0101', unit: '1201호' },
    sampleReports.parcel,
  );

  expect(await fetchEvents(resident, 'parcel')).toHaveLength(1);
});

describe('with a gateway clock that is 9 hours ahead', () => {
  it.each(['emergency', 'parcel', 'visitor', 'vehicleEntry'])(
    'a report of type %s is stored with the time of receipt',
    async type => {
      const resident = await createResident(environment);

      await sendReport(resident, {
        ...sampleReports[type],
        observedAt: futureTime,
      });

      expect(await fetchEvents(resident, type)).toMatchObject([
        { at: '2030-03-06T01:00:00.000Z', read: false },
      ]);
    },
  );

  it.each(['deviceState', 'securityMode', 'elevatorStatus', 'energyReading'])(
    'a report of type %s is rejected, because it would outdate correct ones',
    async type => {
      const { body } = await sendBatch(await createResident(environment), [
        { ...sampleReports[type], observedAt: futureTime },
      ]);

      expect(body.rejected).toMatchObject([{ code: 'invalid_value' }]);
    },
  );
});
