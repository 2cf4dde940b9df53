import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import { Routes } from '../../src/navigation/routeNames';
import { mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import { getCurrentRoute } from '../support/renderWithApp';
import { buildAccount } from '../support/session';

const provider = buildAccount({ roles: ['provider'], hasProviderProfile: true });

test.each([
  ['no session', { account: null }, Routes.Welcome],
  ['a new account', { account: buildAccount({ displayName: null, roles: [] }) }, Routes.Onboarding],
  ['a customer without a search center', { searchCenter: null }, Routes.Location],
  ['a customer', {}, Routes.Home],
  [
    'a provider without a profile',
    { account: { ...provider, hasProviderProfile: false } },
    Routes.ProviderSetup,
  ],
  ['a provider', { account: provider, searchCenter: null }, Routes.ProviderHome],
])('a start with %s opens the matching first screen', async (_name, options, routeName) => {
  await renderApp(options);

  expect(getCurrentRoute().name).toBe(routeName);
});

test('a start without a network opens signed in', async () => {
  onlineManager.setOnline(false);

  await renderApp();

  expect(getCurrentRoute().name).toBe(Routes.Home);
});

test('the tabs replace provider setup once the account has a profile', async () => {
  mockApi.onGet('/me').reply(200, provider);

  await renderApp({ account: { ...provider, hasProviderProfile: false } });

  await waitFor(() => expect(getCurrentRoute().name).toBe(Routes.ProviderHome));
});

test('pressing a tab opens it', async () => {
  await renderApp({ account: provider });

  fireEvent.press(screen.getByRole('tab', { name: 'Leads' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe(Routes.Leads));
});

test('going back from a deep link opens the tabs', async () => {
  await renderApp({ url: 'civar://location' });
  expect(getCurrentRoute().name).toBe(Routes.Location);

  act(() => navigationRef.goBack());

  await waitFor(() => expect(getCurrentRoute().name).toBe(Routes.Home));
});

test('a deep link to a tab opens Welcome while signed out', async () => {
  await renderApp({ url: 'civar://settings', account: null });

  expect(getCurrentRoute().name).toBe(Routes.Welcome);
});
