import { format, setISODay } from 'date-fns';
import { enGB } from 'date-fns/locale/en-GB';
import { tr } from 'date-fns/locale/tr';

import { addCalendarDays, getToday, toCalendarDate, toClockTime, toLocalDate } from './dates';

const DATE_LOCALES = { tr, en: enGB };
const MINUTE_MS = 60 * 1000;
const MINUTES_PER_HOUR = 60;
const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
const MAX_RELATIVE_DAYS = 7;

/** `t` translates keys of the `common` namespace. A `value` is an instant or a calendar date. */
export function createDateFormatters(language, t) {
  const locale = DATE_LOCALES[language];

  function formatPattern(value, pattern) {
    return format(toLocalDate(toCalendarDate(value)), pattern, { locale });
  }

  /** "12 Jan", with the year when it is not the current one. */
  function formatDate(value) {
    const isCurrentYear = toCalendarDate(value).slice(0, 4) === getToday().slice(0, 4);
    return formatPattern(value, isCurrentYear ? 'd MMM' : 'd MMM yyyy');
  }

  /** "Tue 12 Jan" */
  function formatDateWithWeekday(value) {
    return t('date.withWeekday', { date: formatDate(value), weekday: formatPattern(value, 'EEE') });
  }

  /** "12–14 Jan" or "30 Jan – 2 Feb" */
  function formatDateRange(dateFrom, dateTo) {
    if (dateFrom === dateTo) return formatDate(dateFrom);
    const isSameMonth = dateFrom.slice(0, 7) === dateTo.slice(0, 7);
    if (isSameMonth) return `${formatPattern(dateFrom, 'd')}–${formatDate(dateTo)}`;
    return `${formatDate(dateFrom)} – ${formatDate(dateTo)}`;
  }

  /** "Today", "Yesterday", "Tomorrow" or the date. */
  function formatDay(value) {
    const date = toCalendarDate(value);
    const today = getToday();
    if (date === today) return t('date.today');
    if (date === addCalendarDays(today, -1)) return t('date.yesterday');
    if (date === addCalendarDays(today, 1)) return t('date.tomorrow');
    return formatDate(date);
  }

  /** "4 min ago" for a past instant; the date after a week. */
  function formatRelativeTime(instant) {
    const minuteCount = Math.floor((Date.now() - new Date(instant).getTime()) / MINUTE_MS);
    const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
    const dayCount = Math.floor(minuteCount / MINUTES_PER_DAY);
    if (minuteCount < 1) return t('date.justNow');
    if (hourCount < 1) return t('date.minutesAgo', { count: minuteCount });
    if (dayCount < 1) return t('date.hoursAgo', { count: hourCount });
    if (dayCount < MAX_RELATIVE_DAYS) return t('date.daysAgo', { count: dayCount });
    return formatDate(instant);
  }

  return {
    formatDate,
    formatDateWithWeekday,
    formatDateRange,
    formatDay,
    formatRelativeTime,
    formatTime: toClockTime,
    formatLongDate: (value) => formatPattern(value, 'd MMMM yyyy'),
    formatDateTime: (instant) => `${formatDateWithWeekday(instant)}, ${toClockTime(instant)}`,
    formatTimeOrDay: (instant) =>
      toCalendarDate(instant) === getToday() ? toClockTime(instant) : formatDay(instant),
    formatWeekday: (isoWeekday, { isShort = false } = {}) =>
      format(setISODay(new Date(), isoWeekday), isShort ? 'EEE' : 'EEEE', { locale }),
  };
}
