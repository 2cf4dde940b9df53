import { fireEvent, screen } from '@testing-library/react-native';

import { ProviderEditSectionScreen } from '../../../src/screens/ProviderSetup/ProviderEditSectionScreen';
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

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  await screen.findByText('Profile updated');
  expect(getRequestBodies('put', PATH)[0]).toMatchObject({
    phone: '0532 123 45 67',
    radiusKm: 40,
  });
});

test('an unreachable server offers a retry and keeps the input', async () => {
  await enterPhone();
  mockApi.onPut(PATH).networkError();

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Try again')).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('0532 123 45 67');
});

test('the weekdays preset selects Monday to Friday', async () => {
  mockApi.onGet(PATH).reply(200, buildOwnProfile({ weeklyHours: {} }));
  await renderScreen(ProviderEditSectionScreen, { params: { section: 'hours' } });

  fireEvent.press(await screen.findByRole('button', { name: 'Weekdays' }));

  const checkedDays = screen.getAllByRole('checkbox', { checked: true });
  expect(checkedDays.map((day) => day.props.accessibilityLabel)).toEqual([
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
  ]);
});
