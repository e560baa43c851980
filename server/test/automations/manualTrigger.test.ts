import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Automation } from '../../src/features/automations/schemas.ts';
import {
  buildDeviceCondition,
  createAutomation,
  fetchAutomations,
  fetchRuns,
  sendAutomationEnabled,
  sendManualTrigger,
} from '../support/automationFactories.ts';
import {
  createMember,
  createResident,
  type TestResident,
} from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { insertRun, runManually } from './runHelpers.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let automation: Automation;

beforeEach(async () => {
  resident = await createResident(environment);
  automation = await createAutomation(resident, {
    conditions: [buildDeviceCondition(resident, 'gasValve', 'locked', true)],
  });
});

describe('a manual trigger', () => {
  it('runs a disabled automation whose condition is false', async () => {
    await sendAutomationEnabled(resident, automation, false);

    await runManually(environment, resident, automation);

    expect(await fetchAutomations(resident)).toMatchObject([
      {
        enabled: false,
        lastResult: '1 of 1 succeeded',
        lastRun: { trigger: { type: 'manual' } },
      },
    ]);
  });

  it('within 60 s of the last run is rejected with the remaining time', async () => {
    await runManually(environment, resident, automation);
    environment.clock.advanceTime({ seconds: 18 });

    const response = await sendManualTrigger(resident, automation);

    expect(response.status).toBe(409);
    expect(response.body).toMatchObject({
      code: 'run_interval_not_elapsed',
      retryAfterSeconds: 42,
    });
    expect(await fetchRuns(resident, automation)).toHaveLength(1);
  });

  it('is rejected while a run is unfinished', async () => {
    await insertRun(environment, resident, automation, { status: 'running' });

    const response = await sendManualTrigger(resident, automation);

    expect(response.status).toBe(409);
    expect(response.body.code).toBe('automation_running');
  });

  it('from two members at once runs once', async () => {
    const member = await createMember(environment, resident);

    const responses = await Promise.all(
      [resident, member].map(user => sendManualTrigger(user, automation)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 409,
    ]);
    expect(await fetchRuns(resident, automation)).toHaveLength(1);
  });

  it.each([0, 90])(
    'that is retried after %i s succeeds without a second run',
    async seconds => {
      const headers = { 'Idempotency-Key': randomUUID() };
      await sendManualTrigger(resident, automation).set(headers);
      await environment.waitForJobs();
      environment.clock.advanceTime({ seconds });

      const response = await sendManualTrigger(resident, automation).set(
        headers,
      );

      expect(response.status).toBe(200);
      expect(await fetchRuns(resident, automation)).toHaveLength(1);
    },
  );
});
