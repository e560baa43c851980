import fc from 'fast-check';
import { afterEach, expect, it, vi } from 'vitest';
import { computeNextRunAt } from '../../src/features/automations/schedule.ts';
import { buildTimeCondition } from '../support/automationFactories.ts';
import { getLocalTime, zonedDateArbitrary } from './calendarArbitraries.ts';
import { propertyOptions } from './propertyOptions.ts';

const dayMs = 86_400_000;
const anyTimeArbitrary = fc.stringMatching(/^(0[0-3]|[01]\d|2[0-3]):[0-5]\d$/);
// No generated time zone skips a time after 03:00.
const existingTimeArbitrary = anyTimeArbitrary.filter(time => time >= '03:00');

/** Checks two weeks of consecutive runs, which start up to three days before the generated date. */
function assertScheduleProperty(timeArbitrary, checkRuns) {
  fc.assert(
    fc.property(
      timeArbitrary,
      fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
      zonedDateArbitrary,
      fc.nat(3 * dayMs),
      (time, weekdays, { calendarDate, timeZone }, offsetMs) => {
        const getNextRun = after =>
          computeNextRunAt(
            [buildTimeCondition(time, weekdays)],
            timeZone,
            after,
          );
        const startTime = new Date(Date.parse(calendarDate) - offsetMs);
        const runs = [];
        for (let index = 0; index < weekdays.length * 2; index++) {
          runs.push(getNextRun(runs.at(-1) ?? startTime));
        }
        const localTimes = runs.map(run => getLocalTime(run, timeZone));
        checkRuns({ runs, localTimes, time, weekdays, startTime, getNextRun });
      },
    ),
    { ...propertyOptions, numRuns: 200 },
  );
}

afterEach(() => {
  vi.useRealTimers();
});

it('schedules the next run strictly after the given instant', () => {
  assertScheduleProperty(anyTimeArbitrary, ({ runs, startTime }) => {
    expect(runs[0] - startTime).toBeGreaterThan(0);
  });
});

it("runs at the condition's time in the complex's time zone", () => {
  assertScheduleProperty(existingTimeArbitrary, ({ localTimes, time }) => {
    expect(new Set(localTimes.map(({ timeOfDay }) => timeOfDay))).toEqual(
      new Set([time]),
    );
  });
});

it('runs exactly once on each selected weekday, also when DST skips or repeats the time', () => {
  assertScheduleProperty(anyTimeArbitrary, ({ localTimes, weekdays }) => {
    const firstDayMs = Date.parse(localTimes[0].calendarDate);
    const expectedDates = Array.from({ length: 14 }, (_, index) =>
      getLocalTime(new Date(firstDayMs + index * dayMs), 'UTC'),
    )
      .filter(({ weekday }) => weekdays.includes(weekday))
      .map(({ calendarDate }) => calendarDate);
    expect(localTimes.map(({ calendarDate }) => calendarDate)).toEqual(
      expectedDates,
    );
  });
});

it('still schedules a run one millisecond before it is due', () => {
  assertScheduleProperty(anyTimeArbitrary, ({ runs, getNextRun }) => {
    expect(runs.map(run => getNextRun(new Date(run - 1)))).toEqual(runs);
  });
});

it('schedules Monday 07:00 in Seoul on Sunday at 22:00 UTC', () => {
  const nextRunAt = computeNextRunAt(
    [buildTimeCondition('07:00', [1])],
    'Asia/Seoul',
    new Date('2030-03-06T00:00:00Z'),
  );

  expect(nextRunAt).toEqual(new Date('2030-03-10T22:00:00Z'));
});

it.each(['2024-07-01', '2024-12-01'])(
  'schedules a repeated local time at its first occurrence when the system date is %s',
  systemDate => {
    vi.setSystemTime(systemDate);

    const nextRunAt = computeNextRunAt(
      [buildTimeCondition('01:30', [7])],
      'America/New_York',
      new Date('2024-11-03T00:00:00Z'),
    );

    expect(nextRunAt).toEqual(new Date('2024-11-03T05:30:00Z'));
  },
);
