import { DateTime, Duration } from 'luxon';

export function getZonedTime(instant: Date, timeZone: string): DateTime {
  return DateTime.fromJSDate(instant, { zone: timeZone });
}

/** Returns the YYYY-MM-DD date that instant falls on in timeZone. */
export function getCalendarDate(instant: Date, timeZone: string): string {
  return getZonedTime(instant, timeZone).toFormat('yyyy-MM-dd');
}

export function getCalendarMonth(instant: Date, timeZone: string): string {
  return getZonedTime(instant, timeZone).toFormat('yyyy-MM');
}

export function parseMinuteOfDay(timeOfDay: string): number {
  return Duration.fromISOTime(timeOfDay).as('minutes');
}

/** A minuteOfDay of 1440 is midnight at the end of calendarDate. */
export function getInstantAt(
  calendarDate: string,
  minuteOfDay: number,
  timeZone: string,
): Date {
  return DateTime.fromISO(calendarDate, { zone: 'utc' })
    .plus({ minutes: minuteOfDay })
    .setZone(timeZone, { keepLocalTime: true })
    .toJSDate();
}
