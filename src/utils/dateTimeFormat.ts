const formatsByKey = new Map<string, Intl.DateTimeFormat>();

const dayMs = 24 * 60 * 60_000;

/** Caches the formats, because constructing one calls into the platform on Hermes. */
export function formatInstant(
  instant: string | number,
  locale: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = locale + JSON.stringify(options);
  const format =
    formatsByKey.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatsByKey.set(key, format);
  return format.format(new Date(instant));
}

/** A YYYY-MM-DD date has no time zone, so UTC arithmetic is exact. */
export function addCalendarDays(
  calendarDate: string,
  dayCount: number,
): string {
  return new Date(Date.parse(calendarDate) + dayCount * dayMs)
    .toISOString()
    .slice(0, 10);
}

export function getCalendarDate(
  instant: string | number,
  timeZone: string,
): string {
  const dayMonthYear = formatInstant(instant, 'en-GB', {
    timeZone,
    day: '2-digit',
    month: '2-digit',
    year: 'numeric',
  });
  return dayMonthYear.split('/').reverse().join('-');
}

/** `weekday` is 1 for Monday to 7 for Sunday. */
export function formatWeekday(weekday: number, locale: string): string {
  // January 2024 starts on a Monday.
  return formatInstant(Date.UTC(2024, 0, weekday), locale, {
    timeZone: 'UTC',
    weekday: 'short',
  });
}

export function formatHour(hour: number): string {
  return `${String(hour).padStart(2, '0')}:00`;
}

export function formatHourRange(fromHour: number, toHour: number): string {
  return `${formatHour(fromHour)}–${formatHour(toHour)}`;
}
