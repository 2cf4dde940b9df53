import { addDays, lightFormat, parseISO } from 'date-fns';

// A calendar date is 'YYYY-MM-DD' and a clock time is 'HH:mm', both in Europe/Istanbul. An instant
// is a Date, an ISO timestamp or epoch milliseconds. Istanbul has been at UTC+3 all year since 2016.
const ISTANBUL_OFFSET = '+03:00';
const ISTANBUL_OFFSET_MS = 3 * 60 * 60 * 1000;
const CALENDAR_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

function toIstanbulIsoString(instant) {
  return new Date(new Date(instant).getTime() + ISTANBUL_OFFSET_MS).toISOString();
}

/** Returns the calendar date of an instant. A calendar date is returned unchanged. */
export function toCalendarDate(value) {
  return CALENDAR_DATE_PATTERN.test(value) ? value : toIstanbulIsoString(value).slice(0, 10);
}

export function toClockTime(instant) {
  return toIstanbulIsoString(instant).slice(11, 16);
}

/** Returns the ISO timestamp of `clockTime` on `calendarDate`. */
export function toInstant(calendarDate, clockTime) {
  return new Date(`${calendarDate}T${clockTime}:00${ISTANBUL_OFFSET}`).toISOString();
}

export function getToday() {
  return toCalendarDate(Date.now());
}

/** Returns midnight of `calendarDate` in the phone's time zone, for date-fns and the picker. */
export function toLocalDate(calendarDate) {
  return parseISO(calendarDate);
}

export function fromLocalDate(localDate) {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function addCalendarDays(calendarDate, dayCount) {
  return fromLocalDate(addDays(toLocalDate(calendarDate), dayCount));
}
