import { beforeEach, describe, expect, it } from 'vitest';
import type { Automation } from '../../src/features/automations/schemas.ts';
import {
  buildAction,
  createAutomation,
  fetchRuns,
  sendAutomationUpdate,
} from '../support/automationFactories.ts';
import { createResident, type TestResident } from '../support/factories.ts';
import { fetchPages } from '../support/householdRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { insertRun, reportDeviceRemoved, runManually } from './runHelpers.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let automation: Automation;

beforeEach(async () => {
  resident = await createResident(environment);
  automation = await createAutomation(resident);
  await runManually(environment, resident, automation);
});

describe('the run history', () => {
  it('keeps the actions that ran when the automation is edited', async () => {
    await sendAutomationUpdate(resident, automation, {
      actions: [buildAction(resident, 'ventilation', { level: 'high' })],
    });

    expect(await fetchRuns(resident, automation)).toMatchObject([
      { actions: [{ command: { power: true } }], actionResults: ['ok'] },
    ]);
  });

  it('still describes a device that was removed', async () => {
    await reportDeviceRemoved(resident, 'livingLight');

    const response = await resident.apiClient.get(
      `/automations/${automation.id}/runs`,
    );

    expect(response.body.devices).toMatchObject([{ name: '거실 조명' }]);
  });

  it('has pages of 20 runs, newest first', async () => {
    for (let index = 0; index < 20; index++) {
      environment.clock.advanceTime({ minutes: 1 });
      await insertRun(environment, resident, automation, { status: 'missed' });
    }

    const pages = await fetchPages(
      resident,
      `/automations/${automation.id}/runs`,
    );

    expect(pages).toMatchObject([
      Array(20).fill({ status: 'missed' }),
      [{ status: 'completed' }],
    ]);
  });

  it('keeps runs for 90 days', async () => {
    environment.clock.advanceTime({ days: 2 });
    await runManually(environment, resident, automation);
    environment.clock.advanceTime({ days: 89 });

    await environment.runCronJob('deleteExpiredData');

    expect(await fetchRuns(resident, automation)).toMatchObject([
      { triggeredAt: '2030-03-08T01:00:00.000Z' },
    ]);
  });
});
