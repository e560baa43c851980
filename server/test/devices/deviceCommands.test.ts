import { describe, expect, it } from 'vitest';
import {
  fetchControlLogs,
  fetchDevice,
  sendCommand,
} from '../support/deviceRequests.ts';
import { createMember, createResident } from '../support/factories.ts';
import { buildRequestWithRetry } from '../support/serviceRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

describe('a confirmed command', () => {
  it('returns the state that the gateway reported', async () => {
    const resident = await createResident(environment);

    const response = await sendCommand(resident, 'livingLight', {
      power: true,
    });

    expect(response.body).toMatchObject({
      result: 'ok',
      device: { state: { power: true, brightness: 80 } },
    });
  });

  it('adds one control log row with the name of the user', async () => {
    const resident = await createResident(environment, { displayName: '서연' });

    await sendCommand(resident, 'livingLight', { power: true });

    expect(await fetchControlLogs(resident)).toMatchObject([
      {
        source: 'app',
        userName: '서연',
        command: { power: true },
        result: 'ok',
      },
    ]);
  });

  it('emits device:state to a member connected to another instance', async () => {
    const head = await createResident(environment);
    const member = await createMember(environment, head);
    const { url } = await environment.startSecondServer();
    const memberSocket = await connectSocket(environment, member, url);

    await sendCommand(head, 'ventilation', { level: 'high' });

    expect(await memberSocket.waitForEvent('device:state')).toMatchObject({
      deviceId: head.deviceIds.ventilation,
      state: { level: 'high' },
    });
  });

  it('reaches the gateway once when it is retried while in progress', async () => {
    const resident = await createResident(environment);
    resident.gateway.delayMs = 200;

    const responses = await Promise.all(
      buildRequestWithRetry(() =>
        sendCommand(resident, 'livingLight', { power: true }),
      ),
    );

    expect(responses.map(response => response.body.result)).toEqual([
      'ok',
      'ok',
    ]);
    expect(resident.gateway.getRequests('device-command')).toHaveLength(1);
  });
});

describe('an invalid command', () => {
  it.each([
    ['heating', { targetTemperature: 40.5 }, 'value_out_of_range'],
    ['heating', { targetTemperature: 22.3 }, 'value_out_of_range'],
    ['heating', { currentTemperature: 20 }, 'capability_unsupported'],
    ['livingLight', { power: 'true' }, 'value_out_of_range'],
    ['bedroomLight', { brightness: 50 }, 'capability_unsupported'],
    ['ventilation', { level: 'turbo' }, 'value_out_of_range'],
    ['gasValve', { locked: false }, 'gas_unlock_forbidden'],
  ])(
    'to %s with %j is rejected as %s before the gateway is called',
    async (externalId, command, expectedCode) => {
      const resident = await createResident(environment);

      const response = await sendCommand(resident, externalId, command);

      expect(response.status).toBe(422);
      expect(response.body.code).toBe(expectedCode);
      expect(resident.gateway.getRequests('device-command')).toEqual([]);
    },
  );
});

describe.each(['serverError', 'connectionReset', 'malformedResponse'])(
  'with gateway failure mode %s',
  failureMode => {
    it('returns and logs the result failed', async () => {
      const resident = await createResident(environment);
      resident.gateway.failureMode = failureMode;

      const response = await sendCommand(resident, 'heating', {
        targetTemperature: 24,
      });

      expect(response.body.result).toBe('failed');
      expect(await fetchControlLogs(resident)).toMatchObject([
        { result: 'failed' },
      ]);
    });

    it('keeps the last confirmed state', async () => {
      const resident = await createResident(environment);
      resident.gateway.failureMode = failureMode;

      await sendCommand(resident, 'heating', { targetTemperature: 24 });

      expect(await fetchDevice(resident, 'heating')).toMatchObject({
        state: { targetTemperature: 22 },
      });
    });
  },
);
