import { describe, expect, it } from 'vitest';
import { fetchControlLogs, sendCommand } from '../support/deviceRequests.ts';
import { createResident } from '../support/factories.ts';
import {
  buildRequestWithRetry,
  callElevator,
  setSecurityMode,
} from '../support/serviceRequests.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';

const environment = useTestEnvironment();

describe.each([
  ['device', resident => sendCommand(resident, 'livingLight', { power: true })],
  ['security', resident => setSecurityMode(resident, 'away')],
  ['elevator', callElevator],
])('the log row of a command with target %s', (target, sendRequest) => {
  it('is committed as pending before the gateway is called', async () => {
    const resident = await createResident(environment);
    let rows;
    resident.gateway.onRequest = async () => {
      rows = await fetchControlLogs(resident);
    };

    await sendRequest(resident);

    expect(rows).toMatchObject([{ target, result: 'pending' }]);
  });

  it('is not repeated by a retry a minute later', async () => {
    const resident = await createResident(environment);
    const [request, retry] = buildRequestWithRetry(() => sendRequest(resident));
    await request;
    environment.clock.advanceTime({ minutes: 1 });

    expect((await retry).body.result).toBe('ok');
    expect(await fetchControlLogs(resident)).toHaveLength(1);
  });

  it('is announced live when the command fails', async () => {
    const resident = await createResident(environment);
    const socket = await connectSocket(environment, resident);
    resident.gateway.failureMode = 'serverError';

    await sendRequest(resident);

    expect(await socket.waitForEvent('command:failed')).toEqual({});
  });
});
