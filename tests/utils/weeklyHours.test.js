import { groupWeeklyHours } from '../../src/utils/weeklyHours';

const hours = { opensAt: '09:00', closesAt: '18:00' };

test('only consecutive days with equal hours form a group', () => {
  expect(groupWeeklyHours({ monday: hours, tuesday: hours, thursday: hours })).toEqual([
    { firstDay: 'monday', lastDay: 'tuesday', hours },
    { firstDay: 'wednesday', lastDay: 'wednesday' },
    { firstDay: 'thursday', lastDay: 'thursday', hours },
    { firstDay: 'friday', lastDay: 'sunday' },
  ]);
});
