import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { Button } from '../../src/components/Common';
import { useAuth, useSignOutParticipant } from '../../src/context/AuthContext';
import { setLanguage } from '../../src/i18n/language';
import { buildErrorBody, getRequestBodies, mockApi } from '../support/mockApi';
import { renderWithApp } from '../support/renderWithApp';
import { buildAccount } from '../support/session';

function AuthControls({ warning, cleanUp }) {
  const { activeRole, switchRole, confirmSignOut } = useAuth();
  useSignOutParticipant({ warning, cleanUp });

  return (
    <>
      <Text>{activeRole ?? 'signed out'}</Text>
      <Button label="Switch role" onPress={() => switchRole('provider')} />
      <Button label="Start sign-out" onPress={confirmSignOut} />
    </>
  );
}

async function signOut() {
  fireEvent.press(screen.getByText('Start sign-out'));
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));
  await screen.findByText('signed out');
}

test('switching to a role that the account lacks adds it', async () => {
  mockApi.onPatch('/me').reply(200, buildAccount({ roles: ['customer', 'provider'] }));
  await renderWithApp(<AuthControls />);

  fireEvent.press(screen.getByText('Switch role'));

  expect(await screen.findByText('provider')).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/me')).toEqual([{ roles: ['provider'] }]);
});

test("changing the language updates the account's locale", async () => {
  mockApi.onPatch('/me').reply(200, buildAccount({ locale: 'tr' }));
  await renderWithApp(<AuthControls />);

  await act(() => setLanguage('tr'));

  await waitFor(() => expect(getRequestBodies('patch', '/me')).toEqual([{ locale: 'tr' }]));
});

test('sign-out revokes the session with its token', async () => {
  mockApi.onPost('/auth/sign-out').reply(204);
  await renderWithApp(<AuthControls />);

  await signOut();

  expect(mockApi.history.post[0].headers.Authorization).toBe('Bearer token-1');
});

test('sign-out with an unreachable server still leaves nothing on the phone', async () => {
  mockApi.onPost('/auth/sign-out').networkError();
  const { adapters } = await renderWithApp(<AuthControls />);

  await signOut();

  expect(await adapters.tokenStore.getToken()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(adapters.photos.removeAllCopies).toHaveBeenCalledTimes(1);
  expect(adapters.fileSharing.removeDownloads).toHaveBeenCalledTimes(1);
});

test("the sign-out confirmation shows a participant's warning", async () => {
  await renderWithApp(<AuthControls warning="2 messages are unsent." />);

  fireEvent.press(screen.getByText('Start sign-out'));

  expect(await screen.findByText('2 messages are unsent.')).toBeOnTheScreen();
});

test("sign-out runs a participant's clean-up", async () => {
  const cleanUp = jest.fn();
  await renderWithApp(<AuthControls cleanUp={cleanUp} />);

  await signOut();

  expect(cleanUp).toHaveBeenCalledTimes(1);
});

test('a 401 ends the session and says so', async () => {
  mockApi.onGet('/me').reply(401, buildErrorBody({ code: 'unauthenticated' }));

  await renderWithApp(<AuthControls />);

  expect(await screen.findByText('signed out')).toBeOnTheScreen();
  expect(screen.getByText('Your session has ended. Please sign in again.')).toBeOnTheScreen();
});
