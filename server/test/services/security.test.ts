import { describe, expect, it } from 'vitest';
import { fetchControlLogs, fetchDashboard } from '../support/deviceRequests.ts';
import { createResident } from '../support/factories.ts';
import {
  sampleReports,
  sendReport,
  setSecurityMode,
} from '../support/serviceRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

const fetchSecurityState = async resident =>
  (await fetchDashboard(resident)).security;

describe('a change from the app', () => {
  it('records who changed the mode and when', async () => {
    const resident = await createResident(environment, { displayName: '서연' });
    environment.clock.advanceTime({ hours: 1 });

    await setSecurityMode(resident, 'away');

    expect(await fetchSecurityState(resident)).toEqual({
      mode: 'away',
      changedAt: '2030-03-06T02:00:00.001Z',
      changedByName: '서연',
      changeSource: 'app',
    });
  });

  it.each([
    ['fails', { failureMode: 'serverError' }],
    ['responds with the previous mode', { responseOverrides: { mode: 'off' } }],
  ])(
    'is logged as failed when the gateway %s',
    async (_name, gatewaySettings) => {
      const resident = await createResident(environment);
      Object.assign(resident.gateway, gatewaySettings);

      await setSecurityMode(resident, 'away');

      expect(await fetchControlLogs(resident)).toMatchObject([
        {
          target: 'security',
          deviceId: null,
          command: { mode: 'away' },
          result: 'failed',
        },
      ]);
      expect((await fetchSecurityState(resident)).mode).toBe('off');
    },
  );

  it('is attributed to its user when a later report confirms it', async () => {
    const resident = await createResident(environment, { displayName: '민준' });
    resident.gateway.failureMode = 'connectionReset';
    await setSecurityMode(resident, 'night');
    const [{ commandId }] = resident.gateway.getRequests('security-mode');

    await sendReport(resident, { ...sampleReports.securityMode, commandId });

    expect(await fetchSecurityState(resident)).toMatchObject({
      mode: 'night',
      changedByName: '민준',
    });
  });
});

describe('a report from the wall pad', () => {
  it('replaces the previous user and arrives live', async () => {
    const resident = await createResident(environment);
    await setSecurityMode(resident, 'away');
    const socket = await connectSocket(environment, resident);

    await sendReport(resident, sampleReports.securityMode);

    await socket.waitForEvent('security:changed');
    expect(await fetchSecurityState(resident)).toMatchObject({
      mode: 'night',
      changedByName: null,
      changeSource: 'wallpad',
    });
  });

  it.each([
    ['a changed mode', {}, 1],
    ['the current mode', { mode: 'off' }, 0],
    ['an older mode', { observedAt: '2030-03-06T09:00:00+09:00' }, 0],
  ])(
    'with %s (%j) adds %i history rows',
    async (_name, overrides, expectedRowCount) => {
      const resident = await createResident(environment);

      await sendReport(resident, {
        ...sampleReports.securityMode,
        ...overrides,
      });

      expect(await fetchControlLogs(resident)).toHaveLength(expectedRowCount);
    },
  );
});
