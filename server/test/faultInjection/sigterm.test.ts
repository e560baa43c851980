import { once } from 'node:events';
import { request } from 'node:http';
import { describe, expect, it } from 'vitest';
import { enqueueJob } from '../../src/jobs/enqueueJob.ts';
import { createApiClient } from '../support/apiClient.ts';
import { sendCommand } from '../support/deviceRequests.ts';
import { createResident } from '../support/factories.ts';
import { countRunsByStatus, waitForFinalRuns } from '../support/runProgress.ts';
import { waitUntil } from '../support/waitUntil.ts';
import {
  startAutomationBurst,
  waitForGatewayCommands,
} from './recoverySteps.ts';
import { interruptAdapterListen } from './socketSteps.ts';
import { useProcessEnvironment } from './useProcessEnvironment.ts';

const environment = useProcessEnvironment();

function waitForClosedPort(server) {
  return waitUntil('the server rejects connections', () =>
    createApiClient(server.url)
      .get('/health')
      .then(
        () => false,
        () => true,
      ),
  );
}

describe('SIGTERM', () => {
  it('finishes a request in flight before the process exits', async () => {
    const server = await environment.startServer();
    const resident = await createResident(environment);
    resident.gateway.delayMs = 1_000;

    const [response, exitCode] = await Promise.all([
      sendCommand(resident, 'livingLight', { power: true }),
      waitForGatewayCommands(resident.gateway, 1).then(() =>
        server.stop('SIGTERM'),
      ),
    ]);

    expect(response.body.result).toBe('ok');
    expect(exitCode).toBe(0);
  });

  it('interrupts no run of an automation burst', async () => {
    const server = await environment.startServer();
    const complex = await startAutomationBurst(environment, 150, {
      delayMs: 300,
    });
    await waitForGatewayCommands(complex.gateway, 1);

    await server.stop('SIGTERM');
    await environment.startServer();
    await waitForFinalRuns(environment, complex, 150);

    expect(await countRunsByStatus(environment, complex)).toEqual({
      completed: 150,
    });
  });

  it('exits although a client never sends its request body', async () => {
    const server = await environment.startServer();
    const stalledRequest = request(`${server.url}/auth/session`, {
      method: 'POST',
      headers: {
        'Content-Type': 'application/json',
        'Content-Length': 100,
        Expect: '100-continue',
      },
    });
    await once(stalledRequest, 'continue');

    const [exitCode] = await Promise.all([
      server.stop('SIGTERM'),
      once(stalledRequest, 'error'),
    ]);

    expect(exitCode).toBe(0);
  });

  it('exits after recording a job failed while three others were in progress', async () => {
    const { server, proxy } = await environment.startProxiedServer();
    for (let jobIndex = 0; jobIndex < 3; jobIndex++) {
      const complex = await startAutomationBurst(environment, 1, {
        delayMs: 3_000,
      });
      await waitForGatewayCommands(complex.gateway, 1);
    }
    await Promise.all([
      proxy.resetNextQuery('complete_job'),
      enqueueJob(environment.db, 'runScheduler', {}),
    ]);

    expect(await server.stop('SIGTERM')).toBe(0);
  });

  it("exits normally although the job worker's LISTEN fails during the shutdown", async () => {
    const proxy = await environment.startProxy();
    proxy.withholdResponses('LISTEN "jobs');
    const server = await environment.startServer(proxy.url);

    const [exitCode] = await Promise.all([
      server.stop('SIGTERM'),
      waitForClosedPort(server).then(() => proxy.startOutage()),
    ]);

    expect(exitCode).toBe(0);
  });

  it('exits during a database outage', async () => {
    const { server, proxy } = await environment.startProxiedServer();
    await interruptAdapterListen(proxy);
    proxy.startOutage();
    await createApiClient(server.url).get('/health').expect(503);

    expect(await server.stop('SIGTERM')).toBe(0);
  });
});
