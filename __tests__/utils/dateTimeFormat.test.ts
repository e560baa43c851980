import {
  addCalendarDays,
  getCalendarDate,
} from '../../src/utils/dateTimeFormat';

describe('getCalendarDate', () => {
  it.each([
    ['2024-03-03T14:59:59Z', 'Asia/Seoul', '2024-03-03'],
    ['2024-03-03T15:00:00Z', 'Asia/Seoul', '2024-03-04'],
    ['2024-03-03T15:00:00Z', 'UTC', '2024-03-03'],
  ])('maps %s in %s to %s', (instant, timeZone, expectedDate) => {
    expect(getCalendarDate(instant, timeZone)).toBe(expectedDate);
  });
});

describe('addCalendarDays', () => {
  it.each([
    ['a leap day', '2024-02-28', 2, '2024-03-01'],
    ['a year boundary', '2024-01-01', -1, '2023-12-31'],
    ['a daylight saving change', '2024-03-09', 2, '2024-03-11'],
  ])('crosses %s', (_description, date, dayCount, expectedDate) => {
    expect(addCalendarDays(date, dayCount)).toBe(expectedDate);
  });
});
