import { addCalendarDays, getToday, toCalendarDate, toInstant } from '../../src/utils/dates';

afterEach(() => jest.useRealTimers());

test('at 00:30 in Istanbul, today is the Istanbul date rather than the UTC date', () => {
  jest.useFakeTimers({ now: new Date('2027-01-11T21:30:00Z') });

  expect(getToday()).toBe('2027-01-12');
});

test('toCalendarDate leaves a calendar date unchanged', () => {
  expect(toCalendarDate('2027-01-12')).toBe('2027-01-12');
});

test('toInstant reads the clock time as Istanbul time', () => {
  expect(toInstant('2027-01-12', '01:00')).toBe('2027-01-11T22:00:00.000Z');
});

test('addCalendarDays crosses the end of a year', () => {
  expect(addCalendarDays('2026-12-31', 1)).toBe('2027-01-01');
});
