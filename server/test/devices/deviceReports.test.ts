import { describe, expect, it } from 'vitest';
import { getSuccessBody } from '../support/apiClient.ts';
import {
  fetchControlLogs,
  fetchDevice,
  sendCommand,
} from '../support/deviceRequests.ts';
import { createResident } from '../support/factories.ts';
import { fetchBody } from '../support/householdRequests.ts';
import { sendBatch, sendReport } from '../support/serviceRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const buildReport = (second, fields) => ({
  externalId: 'ventilation',
  observedAt: `2030-03-06T10:00:0${second}+09:00`,
  ...fields,
});
const buildStateReport = (second, level) =>
  buildReport(second, { type: 'deviceState', state: { level } });
const buildOfflineReport = second =>
  buildReport(second, { type: 'deviceOnline', online: false });
const buildRemovalReport = second =>
  buildReport(second, { type: 'deviceRemoved' });
const buildAdditionReport = second => ({
  ...buildStateReport(second, 'low'),
  type: 'deviceAdded',
  driver: 'ventilation',
  room: '거실',
  name: '환기',
  online: true,
});

describe('report order', () => {
  it.each([
    [
      'an older state is ignored',
      [buildStateReport(2, 'high'), buildStateReport(1, 'low')],
      { state: { level: 'high' }, version: 2 },
    ],
    [
      'a state with the same time is ignored',
      [buildStateReport(2, 'high'), buildStateReport(2, 'low')],
      { state: { level: 'high' }, version: 2 },
    ],
    [
      'a newer state increments the version',
      [buildStateReport(1, 'high'), buildStateReport(2, 'low')],
      { state: { level: 'low' }, version: 3 },
    ],
    [
      'an older state does not end a newer offline status',
      [buildOfflineReport(2), buildStateReport(1, 'high')],
      { state: { level: 'high' }, online: false },
    ],
    [
      'a newer state ends an offline status',
      [buildOfflineReport(1), buildStateReport(2, 'high')],
      { online: true },
    ],
    [
      'an older offline status is ignored',
      [buildStateReport(2, 'high'), buildOfflineReport(1)],
      { online: true },
    ],
    [
      'an older removal is ignored',
      [buildStateReport(2, 'high'), buildRemovalReport(1)],
      { online: true },
    ],
    [
      'a newer addition restores a removed device',
      [buildRemovalReport(1), buildAdditionReport(2)],
      { state: { level: 'low' } },
    ],
  ])('%s', async (_name, reports, expectedDevice) => {
    const resident = await createResident(environment);

    const { body } = await sendBatch(resident, reports);

    expect(body.acceptedCount).toBe(2);
    expect(await fetchDevice(resident, 'ventilation')).toMatchObject(
      expectedDevice,
    );
  });

  it.each([
    ['an older addition', buildAdditionReport(1)],
    ['a newer state', buildStateReport(3, 'high')],
  ])('%s does not restore a removed device', async (_name, report) => {
    const resident = await createResident(environment);

    await sendBatch(resident, [buildRemovalReport(2), report]);

    expect(await fetchDevice(resident, 'ventilation')).toBeUndefined();
  });

  it('an addition between two removals does not restore the device', async () => {
    const resident = await createResident(environment);

    await sendBatch(resident, [
      buildRemovalReport(1),
      buildRemovalReport(3),
      buildAdditionReport(2),
    ]);

    expect(await fetchDevice(resident, 'ventilation')).toBeUndefined();
  });

  it('an older removal does not remove a device that was restored as offline', async () => {
    const resident = await createResident(environment);

    await sendBatch(resident, [
      buildRemovalReport(1),
      { ...buildAdditionReport(3), online: false },
      buildRemovalReport(2),
    ]);

    expect(await fetchDevice(resident, 'ventilation')).toMatchObject({
      online: false,
    });
  });
});

describe('a change on site', () => {
  it.each([
    [
      'heating',
      { targetTemperature: 25, currentTemperature: 23 },
      { targetTemperature: 25 },
    ],
    ['livingLight', { power: true }, { power: true }],
  ])(
    'of %s to %j adds a wallpad row for %j',
    async (externalId, change, expectedCommand) => {
      const resident = await createResident(environment);

      await resident.gateway.simulateWallpadChange(
        resident.household,
        externalId,
        change,
      );

      expect(await fetchControlLogs(resident)).toEqual([
        expect.objectContaining({
          source: 'wallpad',
          userName: null,
          command: expectedCommand,
        }),
      ]);
    },
  );

  it.each([
    ['a read-only value', { currentTemperature: 23 }],
    ['no value', {}],
  ])('of %s adds no row', async (_name, change) => {
    const resident = await createResident(environment);

    await resident.gateway.simulateWallpadChange(
      resident.household,
      'heating',
      change,
    );

    expect(await fetchControlLogs(resident)).toEqual([]);
  });

  it('can open a locked gas valve', async () => {
    const resident = await createResident(environment);
    await getSuccessBody(sendCommand(resident, 'gasValve', { locked: true }));

    await resident.gateway.simulateWallpadChange(
      resident.household,
      'gasValve',
      { locked: false },
    );

    expect(await fetchDevice(resident, 'gasValve')).toMatchObject({
      state: { locked: false },
      version: 3,
    });
  });
});

it.each([
  ['offline', buildOfflineReport(1), 'device_offline'],
  ['removed', buildRemovalReport(1), 'not_found'],
])(
  'rejects a command to a device that is reported %s',
  async (_name, report, expectedCode) => {
    const resident = await createResident(environment);
    await sendReport(resident, report);

    const response = await sendCommand(resident, 'ventilation', {
      level: 'low',
    });

    expect(response.body.code).toBe(expectedCode);
    expect(resident.gateway.getRequests('device-command')).toEqual([]);
  },
);

it('keeps the history and name of a removed device', async () => {
  const resident = await createResident(environment);

  await sendBatch(resident, [
    buildStateReport(1, 'high'),
    buildRemovalReport(2),
  ]);

  expect(await fetchBody(resident, '/control-logs')).toMatchObject({
    items: [{ command: { level: 'high' } }],
    devices: [{ name: '환기' }],
  });
});

it.each([buildAdditionReport(1), buildRemovalReport(1)])(
  'announces a report of type $type live',
  async report => {
    const resident = await createResident(environment);
    await environment.waitForJobs();
    const socket = await connectSocket(environment, resident);

    await sendReport(resident, report);

    expect(await socket.waitForEvent('devices:changed')).toEqual({});
  },
);
