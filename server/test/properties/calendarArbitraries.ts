import fc from 'fast-check';

/** Includes a 45-minute offset, a 30-minute DST shift, DST at midnight and both sides of the date line. */
const timeZoneArbitrary = fc.constantFrom(
  'Asia/Seoul',
  'Asia/Kathmandu',
  'America/New_York',
  'America/Santiago',
  'Europe/London',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

const calendarDateArbitrary = fc
  .date({
    min: new Date('2024-01-01'),
    max: new Date('2035-12-31'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString().slice(0, 10));

const dstTransitionArbitrary = fc.constantFrom(
  { timeZone: 'America/New_York', calendarDate: '2024-03-10' },
  { timeZone: 'America/New_York', calendarDate: '2024-11-03' },
  { timeZone: 'America/Santiago', calendarDate: '2024-04-06' },
  { timeZone: 'America/Santiago', calendarDate: '2024-09-08' },
  { timeZone: 'Australia/Lord_Howe', calendarDate: '2024-04-07' },
  { timeZone: 'Australia/Lord_Howe', calendarDate: '2024-10-06' },
);

/** Half of the values are days on which the UTC offset changes. */
export const zonedDateArbitrary = fc.oneof(
  fc.record({
    timeZone: timeZoneArbitrary,
    calendarDate: calendarDateArbitrary,
  }),
  dstTransitionArbitrary,
);

/** Uses Intl, so that expected values do not come from the library under test. */
export function getLocalTime(instant: Date, timeZone: string) {
  const localTime = new Date(
    `${instant.toLocaleString('sv-SE', { timeZone }).replace(' ', 'T')}Z`,
  );
  return {
    calendarDate: localTime.toISOString().slice(0, 10),
    weekday: localTime.getUTCDay() || 7,
    minuteOfDay: localTime.getUTCHours() * 60 + localTime.getUTCMinutes(),
    timeOfDay: localTime.toISOString().slice(11, 16),
  };
}
