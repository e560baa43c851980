import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { enqueueJob } from '../../src/jobs/enqueueJob.ts';
import {
  countRepeatedCommands,
  countRunsByStatus,
  waitForFinalRuns,
} from '../support/runProgress.ts';
import {
  simulateDowntime,
  startAutomationBurst,
  waitForGatewayCommands,
} from './recoverySteps.ts';
import { useProcessEnvironment } from './useProcessEnvironment.ts';

const environment = useProcessEnvironment();

describe('the job worker after a database outage', () => {
  it('resumes an automation burst without sending an action twice', async () => {
    const { proxy } = await environment.startProxiedServer();
    const complex = await startAutomationBurst(environment, 200, {
      delayMs: 100,
    });
    await waitForGatewayCommands(complex.gateway, 1);

    proxy.startOutage();
    await simulateDowntime(environment);
    proxy.endOutage();
    await waitForFinalRuns(environment, complex, 200);

    expect(countRepeatedCommands(complex)).toBe(0);
  });

  it('runs jobs although the query that registers the job names failed', async () => {
    const proxy = await environment.startProxy();
    await Promise.all([
      proxy.resetNextQuery('executeAutomationRuns'),
      environment.startServer(proxy.url),
    ]);

    const complex = await startAutomationBurst(environment, 1);
    await waitForFinalRuns(environment, complex, 1);

    expect(await countRunsByStatus(environment, complex)).toEqual({
      completed: 1,
    });
  });
});

describe('the retention job', () => {
  it('deletes the job of a killed process after its lock expires', async () => {
    const { db } = environment;
    const server = await environment.startServer();
    const complex = await startAutomationBurst(environment, 1, {
      failureMode: 'hang',
    });
    await waitForGatewayCommands(complex.gateway, 1);
    await server.stop('SIGKILL');
    complex.gateway.failureMode = 'none';
    await db.execute(
      sql`select graphile_worker.force_unlock_workers(array(select locked_by from graphile_worker.jobs))`,
    );

    await environment.startServer();
    await enqueueJob(db, 'deleteExpiredData', {});

    await expect
      .poll(async () => db.$count(sql`graphile_worker.jobs`), {
        timeout: 20_000,
      })
      .toBe(0);
  });
});
