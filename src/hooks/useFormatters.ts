import { useTranslation } from 'react-i18next';
import {
  addCalendarDays,
  formatInstant,
  getCalendarDate,
} from '../utils/dateTimeFormat';
import { useOptionalAccount } from './useAccount';
import { useLocale } from './useLocale';

/** Formats in the user's language and the complex's time zone, wherever the user is. */
export function useFormatters() {
  const { t } = useTranslation();
  const locale = useLocale();
  const timeZone = useOptionalAccount()?.complex?.timeZone ?? 'Asia/Seoul';

  const getToday = () => getCalendarDate(Date.now(), timeZone);

  // en-GB gives 00:00 to 23:59 on every engine, without the hourCycle option.
  const formatTime = (instant: string) =>
    formatInstant(instant, 'en-GB', {
      timeZone,
      hour: '2-digit',
      minute: '2-digit',
    });

  function formatCalendarDate(calendarDate: string): string {
    const year =
      calendarDate.slice(0, 4) === getToday().slice(0, 4)
        ? undefined
        : 'numeric';
    return formatInstant(calendarDate, locale, {
      timeZone: 'UTC',
      ...(year && { year }),
      month: 'short',
      day: 'numeric',
      weekday: 'short',
    });
  }

  function formatDay(instant: string): string {
    const today = getToday();
    const relativeLabels = {
      [addCalendarDays(today, -1)]: t('common.yesterday'),
      [today]: t('common.today'),
      [addCalendarDays(today, 1)]: t('common.tomorrow'),
    };
    const calendarDate = getCalendarDate(instant, timeZone);
    return relativeLabels[calendarDate] ?? formatCalendarDate(calendarDate);
  }

  return {
    getToday,
    formatTime,
    formatCalendarDate,
    formatDay,
    formatTimeRange: (start: string, end: string) =>
      `${formatTime(start)}–${formatTime(end)}`,
    formatDateTime: (instant: string) =>
      `${formatDay(instant)} ${formatTime(instant)}`,
    formatNumber: (value: number) =>
      value.toLocaleString(locale, { maximumFractionDigits: 3 }),
  };
}
