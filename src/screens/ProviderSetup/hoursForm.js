import { z } from 'zod';

import { areHoursEqual, WEEKDAYS } from '../../utils/weeklyHours';

const DEFAULT_DAY_HOURS = { opensAt: '09:00', closesAt: '18:00' };

const dayHoursSchema = z.object({ opensAt: z.string(), closesAt: z.string() });

/** Parses the form's value into the API's `weeklyHours`. */
export const hoursSchema = z
  .object({
    openDays: z.array(z.enum(WEEKDAYS)),
    isSameEveryDay: z.boolean(),
    shared: dayHoursSchema,
    byDay: z.record(z.enum(WEEKDAYS), dayHoursSchema),
  })
  .transform(({ openDays, isSameEveryDay, shared, byDay }) =>
    Object.fromEntries(openDays.map((day) => [day, isSameEveryDay ? shared : byDay[day]])),
  );

export function buildHoursByDay(getHours) {
  return Object.fromEntries(WEEKDAYS.map((day) => [day, { ...getHours(day) }]));
}

export function hasUniformHours(hoursList) {
  return hoursList.every((hours) => areHoursEqual(hours, hoursList[0]));
}

export function toHoursValue(weeklyHours) {
  const openDays = WEEKDAYS.filter((day) => weeklyHours[day]);
  const shared = weeklyHours[openDays[0]] ?? DEFAULT_DAY_HOURS;
  return {
    openDays,
    isSameEveryDay: hasUniformHours(openDays.map((day) => weeklyHours[day])),
    shared,
    byDay: buildHoursByDay((day) => weeklyHours[day] ?? shared),
  };
}
