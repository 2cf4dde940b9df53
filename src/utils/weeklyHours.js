export const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

export function getIsoWeekday(weekday) {
  return WEEKDAYS.indexOf(weekday) + 1;
}

export function areHoursEqual(first, second) {
  return first?.opensAt === second?.opensAt && first?.closesAt === second?.closesAt;
}

/** Groups consecutive days with equal hours as `{firstDay, lastDay, hours}`. Closed: no `hours`. */
export function groupWeeklyHours(weeklyHours) {
  const groups = [];
  for (const day of WEEKDAYS) {
    const lastGroup = groups.at(-1);
    if (lastGroup && areHoursEqual(lastGroup.hours, weeklyHours[day])) lastGroup.lastDay = day;
    else groups.push({ firstDay: day, lastDay: day, hours: weeklyHours[day] });
  }
  return groups;
}
