import { fireEvent, screen } from '@testing-library/react-native';

import { ProviderEditSectionScreen } from '../../../src/screens/ProviderSetup/ProviderEditSectionScreen';
import { pressButton, pressControl } from '../../support/interactions';
import { getRequestBodies, mockApi } from '../../support/mockApi';
import { buildOwnProfile } from '../../support/providerProfiles';
import { renderScreen } from '../../support/renderWithApp';

const PATH = '/me/provider-profile';

async function enterPhone() {
  mockApi.onGet(PATH).reply(200, buildOwnProfile());
  await renderScreen(ProviderEditSectionScreen, { params: { section: 'contact' } });
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '0532 123 45 67');
}

test('saving a section keeps a change made to another section on another phone', async () => {
  await enterPhone();
  mockApi.onGet(PATH).reply(200, buildOwnProfile({ radiusKm: 40 }));
  mockApi.onPut(PATH).reply(200, buildOwnProfile());

  await pressButton('Save');

  await screen.findByText('Profile updated');
  expect(getRequestBodies('put', PATH)[0]).toMatchObject({
    phone: '0532 123 45 67',
    radiusKm: 40,
  });
});

test('an unreachable server offers a retry and keeps the input', async () => {
  await enterPhone();
  mockApi.onPut(PATH).networkError();

  await pressButton('Save');

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0532 123 45 67');
});

test('the weekdays preset selects Monday to Friday', async () => {
  mockApi.onGet(PATH).reply(200, buildOwnProfile({ weeklyHours: {} }));
  await renderScreen(ProviderEditSectionScreen, { params: { section: 'hours' } });

  await pressButton('Weekdays');

  const checkedDays = screen.getAllByRole('checkbox', { checked: true });
  expect(checkedDays.map((day) => day.props.accessibilityLabel)).toEqual([
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
  ]);
});

test('turning "Same hours every day" on and off keeps the hours of each day', async () => {
  const weeklyHours = {
    monday: { opensAt: '09:00', closesAt: '18:00' },
    saturday: { opensAt: '10:00', closesAt: '14:00' },
  };
  mockApi.onGet(PATH).reply(200, buildOwnProfile({ weeklyHours }));
  await renderScreen(ProviderEditSectionScreen, { params: { section: 'hours' } });

  await pressControl('switch', 'Same hours every day');
  await pressControl('switch', 'Same hours every day');

  expect(screen.getByLabelText('Saturday, To: 14:00')).toBeOnTheScreen();
});

test('the phone number is not marked optional while calls are allowed', async () => {
  await enterPhone();

  await pressControl('switch', /Let customers call me/);

  expect(screen.queryByText('Optional')).toBeNull();
});
