import { focusManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { buildPhotoSource } from '../src/services/api/photoSource';
import { startApp } from '../src/startApp';
import { mockApi } from './support/mockApi';
import { getSocket } from './support/mockSocket';
import { renderWithApp } from './support/renderWithApp';

const adapters = { connectivity: { subscribe: () => () => {} } };

const countAccountRequests = () => mockApi.history.get.filter(({ url }) => url === '/me').length;

/** Returns a function that moves the app to the background for `durationMs`, and back. */
async function startSignedIn() {
  startApp({ apiUrl: 'https://api.example.com', adapters });
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  await renderWithApp(null);

  return async function returnFromBackground(durationMs) {
    await act(async () => handleAppState('background'));
    jest.spyOn(Date, 'now').mockReturnValue(Date.now() + durationMs);
    await act(async () => handleAppState('active'));
  };
}

afterEach(() => {
  Date.now.mockRestore?.();
  focusManager.setFocused(undefined);
});

test('a missing apiUrl names the build setting', () => {
  expect(() => startApp({ apiUrl: undefined, adapters })).toThrow('Set API_URL');
});

test('a trailing slash in apiUrl does not reach a photo URL', () => {
  startApp({ apiUrl: 'https://api.example.com/', adapters });

  expect(buildPhotoSource('/photos/1').uri).toBe('https://api.example.com/photos/1');
});

test('returning from the background refetches stale queries', async () => {
  const returnFromBackground = await startSignedIn();
  await waitFor(() => expect(countAccountRequests()).toBe(1));

  await returnFromBackground(60_000);

  await waitFor(() => expect(countAccountRequests()).toBe(2));
});

test('returning from the background reconnects the socket without a backoff', async () => {
  const returnFromBackground = await startSignedIn();
  const connect = jest.spyOn(getSocket(), 'connect');

  await returnFromBackground(60_000);

  expect(connect).toHaveBeenCalledTimes(1);
});
