import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Routes } from '../../src/navigation/routeNames';
import { getRequestBodies, mockApi } from '../support/mockApi';
import { receiveSocketEvent } from '../support/mockSocket';
import { buildNotification } from '../support/notifications';
import { renderApp } from '../support/renderApp';
import { getCurrentRoute } from '../support/renderWithApp';
import { buildAccount } from '../support/session';

jest.mock('../../src/screens/Legal/documents', () => ({
  ...jest.requireActual('../../src/screens/Legal/documents'),
  TERMS_VERSION: '2',
}));

const pendingAccount = buildAccount({
  status: 'deletionRequested',
  erasureAt: '2027-02-09T09:00:00Z',
});

function mockTermsVersion(termsVersion) {
  const operator = { name: 'Civar', supportEmail: 'support@example.com', termsVersion };
  mockApi.onGet('/operator').reply(200, operator);
}

test('accepting newer terms stores the acceptance and opens the tabs', async () => {
  mockTermsVersion('2');
  mockApi.onPatch('/me').reply(200, buildAccount({ termsVersion: '2' }));
  await renderApp();

  fireEvent.press(await screen.findByText('I accept'));

  await waitFor(() => expect(getCurrentRoute().name).toBe(Routes.Home));
  expect(getRequestBodies('patch', '/me')).toEqual([{ acceptTerms: true, termsVersion: '2' }]);
});

test('an outdated app accepts the version that it shows and opens the tabs', async () => {
  mockTermsVersion('3');
  mockApi.onPatch('/me').reply(200, buildAccount({ termsVersion: '2' }));
  await renderApp();

  fireEvent.press(await screen.findByText('I accept'));

  await waitFor(() => expect(getCurrentRoute().name).toBe(Routes.Home));
  expect(getRequestBodies('patch', '/me')).toEqual([{ acceptTerms: true, termsVersion: '2' }]);
});

test('a suspended account with outdated terms can still request deletion', async () => {
  mockTermsVersion('2');
  mockApi.onPost('/me/deletion').reply(200, pendingAccount);
  await renderApp({ account: buildAccount({ status: 'suspended' }), url: 'civar://settings' });

  fireEvent.press(await screen.findByText('Delete my data'));
  fireEvent.press(await screen.findByText('Request deletion'));
  fireEvent.press(await screen.findByText('Yes, delete'));

  expect(await screen.findByText('Your data will be erased on 9 February 2027')).toBeOnTheScreen();
});

test('no banner appears while deletion is pending', async () => {
  await renderApp({ account: pendingAccount });

  await receiveSocketEvent('notification:new', buildNotification());

  expect(screen.queryByTestId('banner')).toBeNull();
});
