import { getInitials, joinDetails } from '../../src/utils/text';

test.each([
  ['Ayşe Nur Kaya', 'AK'],
  ['irem ılgaz', 'İI'],
  ['Usta', 'U'],
])('the initials of "%s" are %s', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});

test('joinDetails skips absent parts', () => {
  expect(joinDetails([null, 'Kadıköy', false, ''])).toBe('Kadıköy');
});

test('joinDetails allows no line break before a separator', () => {
  expect(joinDetails(['Kadıköy', '1 km'])).toBe('Kadıköy\u00A0· 1 km');
});
