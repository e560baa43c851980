import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import type { Automation } from '../../src/features/automations/schemas.ts';
import { automations } from '../../src/features/automations/tables.ts';
import {
  buildAction,
  fetchRuns,
  sendAutomationEnabled,
  sendAutomationUpdate,
  sendManualTrigger,
} from '../support/automationFactories.ts';
import type { TestResident } from '../support/factories.ts';
import { leaveHousehold } from '../support/householdRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  createScheduledAutomation,
  getCommandTargets,
  insertRun,
  reportDeviceRemoved,
} from './runHelpers.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let automation: Automation;

beforeEach(async () => {
  ({ resident, automation } = await createScheduledAutomation(environment));
});

async function executeQueuedRuns() {
  await environment.runCronJob('runScheduler');
  return getCommandTargets(resident);
}

describe('a queued run of a time trigger', () => {
  beforeEach(async () => {
    await insertRun(environment, resident, automation);
    await environment.db
      .update(automations)
      .set({ lastRunAt: environment.clock.now() })
      .where(eq(automations.id, automation.id));
  });

  it.each([
    [5, 'completed', ['livingLight']],
    [6, 'missed', []],
  ])(
    'that has waited %i minutes becomes %s',
    async (minutes, status, expectedTargets) => {
      environment.clock.advanceTime({ minutes });

      expect(await executeQueuedRuns()).toEqual(expectedTargets);
      expect(await fetchRuns(resident, automation)).toMatchObject([{ status }]);
    },
  );

  it('starts the minimum run interval when it starts, not when it was queued', async () => {
    environment.clock.advanceTime({ minutes: 2 });
    await executeQueuedRuns();

    const response = await sendManualTrigger(resident, automation);

    expect(response.body).toMatchObject({
      code: 'run_interval_not_elapsed',
      retryAfterSeconds: 60,
    });
  });

  it.each([
    ['is disabled', () => sendAutomationEnabled(resident, automation, false)],
    [
      'gets other conditions',
      () =>
        sendAutomationUpdate(resident, automation, {
          conditions: [{ type: 'manual' }],
        }),
    ],
    [
      'loses its only device',
      () => reportDeviceRemoved(resident, 'livingLight'),
    ],
  ])(
    'is skipped when the automation %s',
    async (_description, changeAutomation) => {
      await changeAutomation();

      expect(await executeQueuedRuns()).toEqual([]);
      expect(await fetchRuns(resident, automation)).toMatchObject([
        { status: 'skipped', skipReason: 'automationChanged' },
      ]);
    },
  );

  it('sends the new actions when they are edited', async () => {
    await sendAutomationUpdate(resident, automation, {
      actions: [buildAction(resident, 'bedroomLight', { power: true })],
    });

    expect(await executeQueuedRuns()).toEqual(['bedroomLight']);
  });

  it('still runs when the automation is renamed', async () => {
    await sendAutomationUpdate(resident, automation, { name: 'Morning' });

    expect(await executeQueuedRuns()).toEqual(['livingLight']);
  });

  it('does not run when the automation is deleted', async () => {
    await resident.apiClient.delete(`/automations/${automation.id}`);

    expect(await executeQueuedRuns()).toEqual([]);
  });

  it('does not run after a move-out', async () => {
    await leaveHousehold(resident);

    expect(await executeQueuedRuns()).toEqual([]);
  });
});

describe('a queued run of a manual trigger', () => {
  beforeEach(() =>
    insertRun(environment, resident, automation, {
      trigger: { type: 'manual' },
    }),
  );

  it('still runs when the automation is disabled', async () => {
    await sendAutomationEnabled(resident, automation, false);

    expect(await executeQueuedRuns()).toEqual(['livingLight']);
  });

  it('is skipped when the automation loses its only device', async () => {
    await reportDeviceRemoved(resident, 'livingLight');

    expect(await fetchRuns(resident, automation)).toMatchObject([
      { status: 'skipped', skipReason: 'automationChanged' },
    ]);
  });
});
