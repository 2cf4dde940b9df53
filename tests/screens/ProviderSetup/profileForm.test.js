import '../../../src/i18n';
import { hoursSchema, toHoursValue } from '../../../src/screens/ProviderSetup/hoursForm';
import {
  profileSchema,
  toFormValues,
  toProfileBody,
} from '../../../src/screens/ProviderSetup/profileForm';
import { LEAK_REPAIR } from '../../support/catalog';
import { buildOwnProfile } from '../../support/providerProfiles';

const OFFICE = { opensAt: '09:00', closesAt: '18:00' };
const NIGHT = { opensAt: '20:00', closesAt: '02:00' };

test.each([
  ['no hours', {}],
  ['equal hours', { monday: NIGHT, friday: NIGHT }],
  ['different hours', { monday: OFFICE, saturday: NIGHT }],
])('%s are unchanged by opening and saving the form', (_name, weeklyHours) => {
  expect(hoursSchema.parse(toHoursValue(weeklyHours))).toEqual(weeklyHours);
});

test('"same every day" applies the shared hours to the open days only', () => {
  const value = { ...toHoursValue({ monday: OFFICE, saturday: NIGHT }), isSameEveryDay: true };

  expect(hoursSchema.parse(value)).toEqual({ monday: OFFICE, saturday: OFFICE });
});

test('a profile is unchanged by opening and saving the form', () => {
  const fields = {
    bio: 'Usta',
    experienceYears: 0,
    formattedPhone: '0532 123 45 67',
    showPhone: true,
  };
  const services = [{ service: LEAK_REPAIR, priceHint: '₺750' }];
  const profile = buildOwnProfile({ ...fields, services, weeklyHours: { monday: OFFICE } });

  const {
    services: sentServices,
    phone,
    ...sentFields
  } = toProfileBody(profileSchema.parse(toFormValues(profile)));

  expect(sentServices).toEqual([{ serviceId: LEAK_REPAIR.id, priceHint: '₺750' }]);
  expect(phone).toBe(profile.formattedPhone);
  expect(profile).toMatchObject(sentFields);
});

test.each([
  ['serviceIds', []],
  ['radiusKm', '0'],
  ['radiusKm', '101'],
  ['radiusKm', '2,5'],
  ['priceHints', { [LEAK_REPAIR.id]: 'a'.repeat(61) }],
  ['avatarUrl', 'file:///still-uploading.jpg'],
])('%s of %j is refused', (name, value) => {
  const { error } = profileSchema.safeParse({ ...toFormValues(buildOwnProfile()), [name]: value });

  expect(error.issues.map((issue) => issue.path[0])).toEqual([name]);
});

test.each([
  ['750', '₺750'],
  ['900 - 1.500', '₺900 - 1.500'],
  ['750 TL', '750 TL'],
  ['2 hours for ₺900', '2 hours for ₺900'],
  ['', ''],
])('the price hint "%s" is saved as "%s"', (hint, expectedHint) => {
  const priceHints = profileSchema.shape.priceHints.parse({ [LEAK_REPAIR.id]: hint });

  expect(priceHints).toEqual({ [LEAK_REPAIR.id]: expectedHint });
});
