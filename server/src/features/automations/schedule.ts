import { DateTime } from 'luxon';
import {
  getCalendarDate,
  getInstantAt,
  parseMinuteOfDay,
} from '../complexes/calendar.ts';
import type { Condition } from './schemas.ts';

export function findTimeCondition(conditions: Condition[]) {
  return conditions.find(condition => condition.type === 'time');
}

/** Returns the first instant after `after` that matches the time condition, or null if there is none. */
export function computeNextRunAt(
  conditions: Condition[],
  timeZone: string,
  after: Date,
): Date | null {
  const condition = findTimeCondition(conditions);
  if (!condition) {
    return null;
  }
  const firstDay = DateTime.fromISO(getCalendarDate(after, timeZone), {
    zone: 'utc',
  });
  for (let dayOffset = 0; dayOffset <= 7; dayOffset++) {
    const day = firstDay.plus({ days: dayOffset });
    if (condition.weekdays.includes(day.weekday)) {
      const runAt = getInstantAt(
        day.toFormat('yyyy-MM-dd'),
        parseMinuteOfDay(condition.time),
        timeZone,
      );
      if (runAt > after) {
        return runAt;
      }
    }
  }
  return null;
}
