import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { navigationRef } from '../../src/navigation/navigationRef';
import { Routes } from '../../src/navigation/routeNames';
import { mockApi } from '../support/mockApi';
import { renderApp } from '../support/renderApp';
import { getCurrentRoute } from '../support/renderWithApp';
import { buildAccount } from '../support/session';
import { signIn } from '../support/signInFlow';

const provider = buildAccount({ roles: ['provider'], hasProviderProfile: true });

function listStackParams() {
  const [, ...routesAboveTabs] = navigationRef.getRootState().routes;
  return routesAboveTabs.map(({ params }) => params);
}

async function signOutFromSettings() {
  mockApi.onPost('/auth/sign-out').reply(204);
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByRole('button', { name: 'Cancel' });
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
}

test('a link that arrives while the app runs opens its screen', async () => {
  await renderApp();
  const [, handleLink] = Linking.addEventListener.mock.lastCall;

  act(() => handleLink({ url: 'civar://jobs/42' }));

  await waitFor(() =>
    expect(getCurrentRoute()).toEqual({ name: Routes.JobDetail, params: { jobId: '42' } }),
  );
});

test('a link to another item opens a new screen instead of reusing the open one', async () => {
  await renderApp({ url: 'civar://jobs/41' });
  const [, handleLink] = Linking.addEventListener.mock.lastCall;

  act(() => handleLink({ url: 'civar://jobs/42' }));

  await waitFor(() => expect(listStackParams()).toEqual([{ jobId: '41' }, { jobId: '42' }]));
});

test('a link to the open item adds no screen', async () => {
  await renderApp({ url: 'civar://jobs/42' });
  const [, handleLink] = Linking.addEventListener.mock.lastCall;

  await act(async () => handleLink({ url: 'civar://jobs/42' }));

  expect(listStackParams()).toEqual([{ jobId: '42' }]);
});

test('an unknown launch link opens the tabs', async () => {
  await renderApp({ url: 'civar://unknown/42' });

  expect(getCurrentRoute().name).toBe(Routes.Home);
});

test('a launch link that needs a session opens after the sign-in', async () => {
  await renderApp({ url: 'civar://settings', account: null });

  await signIn(provider);

  expect(getCurrentRoute().name).toBe(Routes.Settings);
});

test('the launch link does not open again after signing out and in', async () => {
  await renderApp({ url: 'civar://settings', account: provider });
  await signOutFromSettings();

  await signIn(provider);

  expect(getCurrentRoute().name).toBe(Routes.ProviderHome);
});
