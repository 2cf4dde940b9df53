import { getInitials, joinDetails } from '../../src/utils/text';

test.each([
  ['Ayşe Nur Kaya', 'AK'],
  ['irem ılgaz', 'İI'],
  ['Usta', 'U'],
])('the initials of "%s" are %s', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});

test('joinDetails skips absent parts', () => {
  expect(joinDetails(['Kadıköy', null, '1 km'])).toBe('Kadıköy · 1 km');
});
