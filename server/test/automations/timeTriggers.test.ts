import { beforeEach, describe, expect, it } from 'vitest';
import type { Automation } from '../../src/features/automations/schemas.ts';
import { automations } from '../../src/features/automations/tables.ts';
import { lockRow, runBlockedOperation } from '../community/rowLocks.ts';
import {
  buildTimeCondition,
  createAutomation,
  fetchAutomations,
  fetchRuns,
  sendAutomationEnabled,
  sendAutomationUpdate,
} from '../support/automationFactories.ts';
import { fetchDevice } from '../support/deviceRequests.ts';
import type { TestResident } from '../support/factories.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import {
  createScheduledAutomation,
  firstDueTime,
  getCommandTargets,
  runSchedulerAt,
} from './runHelpers.ts';

const environment = useTestEnvironment();
let resident: TestResident;
let automation: Automation;

beforeEach(async () => {
  ({ resident, automation } = await createScheduledAutomation(environment));
});

describe('an automation for 07:00 on weekdays', () => {
  it('turns the light on at 07:00 and schedules the next day', async () => {
    await runSchedulerAt(environment, firstDueTime);

    expect(await fetchDevice(resident, 'livingLight')).toMatchObject({
      state: { power: true },
    });
    expect(await fetchAutomations(resident)).toMatchObject([
      {
        lastResult: '1 of 1 succeeded',
        lastRunAt: '2030-03-06T22:00:00.000Z',
        nextRunAt: '2030-03-07T22:00:00.000Z',
      },
    ]);
  });

  it('does not run at 06:59:59', async () => {
    await runSchedulerAt(environment, '2030-03-07T06:59:59+09:00');

    expect(await fetchRuns(resident, automation)).toEqual([]);
  });

  it('runs once when two instances schedule the same minute', async () => {
    const secondServer = await environment.startSecondServer();
    environment.clock.setTime(firstDueTime);

    await Promise.all([
      environment.runCronJob('runScheduler'),
      environment.runCronJob('runScheduler', secondServer),
    ]);

    expect(await fetchRuns(resident, automation)).toMatchObject([
      { status: 'completed' },
    ]);
    expect(getCommandTargets(resident)).toEqual(['livingLight']);
  });

  it('does not run while it is disabled', async () => {
    const response = await sendAutomationEnabled(resident, automation, false);

    await runSchedulerAt(environment, firstDueTime);

    expect(response.body).toMatchObject({ enabled: false, nextRunAt: null });
    expect(await fetchRuns(resident, automation)).toEqual([]);
  });

  it('waits for the next day when it is enabled at 07:01', async () => {
    await sendAutomationEnabled(resident, automation, false);
    environment.clock.setTime('2030-03-07T07:01:00+09:00');

    const response = await sendAutomationEnabled(resident, automation, true);

    expect(response.body.nextRunAt).toBe('2030-03-07T22:00:00.000Z');
  });
});

describe('after downtime', () => {
  it.each([
    ['07:02', 'completed', ['livingLight']],
    ['07:05', 'completed', ['livingLight']],
    ['07:06', 'missed', []],
    ['11:00', 'missed', []],
  ])(
    'a restart at %s records the 07:00 run as %s',
    async (time, status, expectedTargets) => {
      environment.clock.setTime(`2030-03-07T${time}:00+09:00`);

      await environment.runCronJob(
        'runScheduler',
        await environment.startSecondServer(),
      );

      expect(await fetchRuns(resident, automation)).toMatchObject([
        { status, triggeredAt: '2030-03-06T22:00:00.000Z' },
      ]);
      expect(getCommandTargets(resident)).toEqual(expectedTargets);
    },
  );

  it('records each missed weekday and runs only the current one', async () => {
    await runSchedulerAt(environment, '2030-03-11T07:01:00+09:00');

    expect(await fetchRuns(resident, automation)).toMatchObject([
      { status: 'completed', triggeredAt: '2030-03-10T22:00:00.000Z' },
      { status: 'missed', triggeredAt: '2030-03-07T22:00:00.000Z' },
      { status: 'missed', triggeredAt: '2030-03-06T22:00:00.000Z' },
    ]);
  });
});

describe('an edit', () => {
  it('of the time replaces the schedule', async () => {
    const response = await sendAutomationUpdate(resident, automation, {
      conditions: [buildTimeCondition('08:30')],
    });

    await runSchedulerAt(environment, firstDueTime);

    expect(response.body.nextRunAt).toBe('2030-03-06T23:30:00.000Z');
    expect(getCommandTargets(resident)).toEqual([]);
  });

  it('of the name between the due time and the scheduler tick keeps that run', async () => {
    environment.clock.setTime('2030-03-07T07:00:01+09:00');
    await sendAutomationUpdate(resident, automation, { name: 'Morning' });

    await environment.runCronJob('runScheduler');

    expect(await fetchAutomations(resident)).toMatchObject([
      { name: 'Morning', lastResult: '1 of 1 succeeded' },
    ]);
  });

  it('leaves a disabled automation unscheduled', async () => {
    await sendAutomationEnabled(resident, automation, false);

    const response = await sendAutomationUpdate(resident, automation, {
      conditions: [buildTimeCondition('09:00')],
    });

    expect(response.body).toMatchObject({ enabled: false, nextRunAt: null });
  });

  it('on an instance with a lagging clock neither repeats the minute nor stops the scheduler', async () => {
    await runSchedulerAt(environment, firstDueTime);
    environment.clock.setTime('2030-03-07T06:59:58+09:00');
    await sendAutomationUpdate(resident, automation, {
      conditions: [buildTimeCondition('07:00', [4, 5])],
    });

    await runSchedulerAt(environment, '2030-03-07T07:01:00+09:00');

    expect(getCommandTargets(resident)).toEqual(['livingLight']);
    expect(await fetchAutomations(resident)).toMatchObject([
      {
        lastRunAt: '2030-03-06T22:00:00.000Z',
        nextRunAt: '2030-03-07T22:00:00.000Z',
      },
    ]);
  });
});

describe('the scheduler', () => {
  it('locks automations in id order, as state changes do, so that they cannot deadlock', async () => {
    const earlierAutomation = await createAutomation(resident, {
      conditions: [buildTimeCondition('06:59')],
    });

    await runBlockedOperation(environment.db, {
      lockedRow: { table: automations, id: automation.id },
      startOperation: () => runSchedulerAt(environment, firstDueTime),
      onBlocked: transaction =>
        lockRow(transaction, { table: automations, id: earlierAutomation.id }),
    });

    expect(getCommandTargets(resident)).toHaveLength(2);
  });
});
