import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { recoverUnfinishedRuns } from '../../src/features/automations/runMaintenance.ts';
import type { Automation } from '../../src/features/automations/schemas.ts';
import { complexes } from '../../src/features/complexes/tables.ts';
import { devices } from '../../src/features/devices/tables.ts';
import { runBlockedOperation } from '../community/rowLocks.ts';
import {
  buildAction,
  createAutomation,
  fetchAutomations,
  fetchRuns,
  sendAutomationUpdate,
} from '../support/automationFactories.ts';
import { fetchControlLogs } from '../support/deviceRequests.ts';
import { createResident, type TestResident } from '../support/factories.ts';
import { connectSocket } from '../support/SocketRecorder.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  getCommandTargets,
  insertRun,
  reportDeviceOffline,
  runManually,
} from './runHelpers.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let automation: Automation;

beforeEach(async () => {
  resident = await createResident(environment);
  automation = await createAutomation(resident, {
    name: 'Leaving home',
    actions: [
      buildAction(resident, 'ventilation', { level: 'low' }),
      buildAction(resident, 'gasValve', { locked: true }),
      buildAction(resident, 'heating', { targetTemperature: 18 }),
    ],
  });
});

/** Runs the automation, and calls onBlocked before the result of its second action is stored. */
function pauseAtSecondAction(onBlocked: () => unknown) {
  return runBlockedOperation(environment.db, {
    lockedRow: { table: devices, id: resident.deviceIds.gasValve },
    startOperation: () => runManually(environment, resident, automation),
    onBlocked,
  });
}

describe('a run', () => {
  it('sends its actions in order', async () => {
    await runManually(environment, resident, automation);

    expect(getCommandTargets(resident)).toEqual([
      'ventilation',
      'gasValve',
      'heating',
    ]);
  });

  it('logs each action with source automation', async () => {
    await runManually(environment, resident, automation);

    expect(await fetchControlLogs(resident)).toMatchObject(
      Array(3).fill({
        source: 'automation',
        automationName: 'Leaving home',
        result: 'ok',
      }),
    );
  });

  it.each([
    [
      'failed',
      () => {
        resident.gateway.onRequest = request => {
          const isGasValveCommand =
            request.operation === 'device-command' &&
            request.externalId === 'gasValve';
          resident.gateway.failureMode = isGasValveCommand
            ? 'serverError'
            : 'none';
        };
      },
    ],
    ['offline', () => reportDeviceOffline(resident, 'gasValve')],
  ])(
    'continues after an action with result %s',
    async (expectedResult, injectFailure) => {
      await injectFailure();

      await runManually(environment, resident, automation);

      expect(await fetchAutomations(resident)).toMatchObject([
        {
          lastResult: '2 of 3 succeeded',
          lastRun: { actionResults: ['ok', expectedResult, 'ok'] },
        },
      ]);
    },
  );

  it('records an appliance action as unavailable after the complex loses that feature', async () => {
    await sendAutomationUpdate(resident, automation, {
      actions: [buildAction(resident, 'airConditioner', { mode: 'cool' })],
    });
    await environment.db
      .update(complexes)
      .set({ features: [] })
      .where(eq(complexes.id, resident.complex.id));

    await runManually(environment, resident, automation);

    expect(await fetchRuns(resident, automation)).toMatchObject([
      { actionResults: ['unavailable'] },
    ]);
  });

  it('shows the results so far while it is running', async () => {
    await pauseAtSecondAction(async () => {
      expect(await fetchAutomations(resident)).toMatchObject([
        { lastRun: { status: 'running', actionResults: ['ok'] } },
      ]);
    });
  });

  it('emits automations:changed when it starts and after each action', async () => {
    const socket = await connectSocket(environment, resident);
    const getEventCount = () =>
      socket.getPayloads('automations:changed').length;

    await runManually(environment, resident, automation);

    await expect
      .poll(getEventCount, { timeout: 20_000 })
      .toBeGreaterThanOrEqual(4);
  });

  it('sends no further action after its automation is deleted', async () => {
    await pauseAtSecondAction(() =>
      resident.apiClient.delete(`/automations/${automation.id}`),
    );

    expect(getCommandTargets(resident)).toEqual(['ventilation', 'gasValve']);
  });

  it('sends no further action after it is recorded as interrupted', async () => {
    await pauseAtSecondAction(() => {
      environment.clock.advanceTime({ minutes: 1 });
      return recoverUnfinishedRuns(environment.server.dependencies);
    });

    expect(getCommandTargets(resident)).toEqual(['ventilation', 'gasValve']);
  });

  it('sends nothing after the complex has ended its home IoT service', async () => {
    await insertRun(environment, resident, automation);
    await environment.db
      .update(complexes)
      .set({ iotEnabled: false })
      .where(eq(complexes.id, resident.complex.id));

    await environment.runCronJob('runScheduler');

    expect(getCommandTargets(resident)).toEqual([]);
  });
});

describe('a run whose process was killed', () => {
  it.each([
    [30, 'running'],
    [60, 'interrupted'],
  ])('is not replayed, and %i s later is %s', async (seconds, status) => {
    await insertRun(environment, resident, automation, {
      status: 'running',
      actionResults: ['ok'],
      heartbeatAt: environment.clock.now(),
    });
    environment.clock.advanceTime({ seconds });

    await environment.runCronJob('runScheduler');
    await environment.runCronJob('runScheduler');

    expect(await fetchRuns(resident, automation)).toMatchObject([
      { status, actionResults: ['ok'] },
    ]);
    expect(getCommandTargets(resident)).toEqual([]);
  });
});
