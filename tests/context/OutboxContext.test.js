import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Button } from '../../src/components/Common';
import { useAuth } from '../../src/context/AuthContext';
import { useOutbox } from '../../src/context/OutboxContext';
import { buildTarget } from '../support/chat';
import { mockApi } from '../support/mockApi';
import { renderWithApp } from '../support/renderWithApp';

function QueueButton() {
  const outbox = useOutbox();
  const message = { clientId: '1', target: buildTarget(), text: 'Private' };
  return <Button label="Queue" onPress={() => outbox.enqueue(message)} />;
}

function Controls() {
  const { account, confirmSignOut } = useAuth();
  return (
    account && (
      <>
        <QueueButton />
        <Button label="Leave" onPress={confirmSignOut} />
      </>
    )
  );
}

async function requestSignOutWithUnsentMessage() {
  mockApi.onPost('/auth/sign-out').reply(204);
  await renderWithApp(<Controls />);
  await act(async () => fireEvent.press(screen.getByText('Queue')));
  fireEvent.press(screen.getByText('Leave'));
}

test('signing out warns of an unsent message', async () => {
  await requestSignOutWithUnsentMessage();

  expect(await screen.findByText(/You have 1 unsent message/)).toBeOnTheScreen();
});

test('signing out erases the outbox', async () => {
  await requestSignOutWithUnsentMessage();
  expect(await AsyncStorage.getAllKeys()).toContain('account/account-1/outbox');

  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }));

  await waitFor(() => expect(screen.queryByText('Queue')).toBeNull());
  expect(await AsyncStorage.getAllKeys()).not.toContain('account/account-1/outbox');
});
