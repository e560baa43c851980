import { describe, expect, it } from 'vitest';
import {
  buildTimeCondition,
  createAutomation,
  fetchRuns,
} from '../support/automationFactories.ts';
import { createResidentInComplex } from '../support/householdRequests.ts';
import { useTestEnvironment } from '../support/useTestEnvironment.ts';
import { getCommandTargets, runSchedulerAt } from './runHelpers.ts';

const environment = useTestEnvironment();

async function createAutomationInZone(
  timeZone: string,
  time: string,
  weekdays: number[],
) {
  const resident = await createResidentInComplex(environment, { timeZone });
  const automation = await createAutomation(resident, {
    conditions: [buildTimeCondition(time, weekdays)],
  });
  return { resident, automation };
}

describe('a time condition', () => {
  it.each([
    ['Asia/Seoul', '07:00', [1], '2030-03-10T22:00:00.000Z'],
    ['Asia/Seoul', '00:00', [7], '2030-03-09T15:00:00.000Z'],
    ['Asia/Seoul', '10:00', [3], '2030-03-13T01:00:00.000Z'],
    ['Asia/Kathmandu', '07:00', [3], '2030-03-06T01:15:00.000Z'],
    ['America/New_York', '21:00', [2], '2030-03-06T02:00:00.000Z'],
  ])(
    'in %s for %s on weekdays %j is next due at %s',
    async (timeZone, time, weekdays, expectedTime) => {
      const { automation } = await createAutomationInZone(
        timeZone,
        time,
        weekdays,
      );

      expect(automation.nextRunAt).toBe(expectedTime);
    },
  );

  it('runs at 03:30 on the day when daylight saving time omits 02:30', async () => {
    const { resident } = await createAutomationInZone(
      'America/New_York',
      '02:30',
      [7],
    );

    await runSchedulerAt(environment, '2030-03-10T03:30:00-04:00');

    expect(getCommandTargets(resident)).toEqual(['livingLight']);
  });

  it('runs once on the day when 01:30 occurs twice', async () => {
    environment.clock.setTime('2030-11-02T12:00:00-04:00');
    const { resident, automation } = await createAutomationInZone(
      'America/New_York',
      '01:30',
      [7],
    );

    await runSchedulerAt(environment, '2030-11-03T01:30:00-04:00');
    await runSchedulerAt(environment, '2030-11-03T01:30:00-05:00');

    expect(await fetchRuns(resident, automation)).toMatchObject([
      { status: 'completed' },
    ]);
  });
});
