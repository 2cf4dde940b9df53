import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { createAccountStorage } from '../../src/services/storage/storage';
import { buildTarget } from '../support/chat';
import { buildErrorBody, mockApi } from '../support/mockApi';
import { connectSocket, getSocket } from '../support/mockSocket';
import { renderApp } from '../support/renderApp';
import { buildAccount } from '../support/session';
import { signIn } from '../support/signInFlow';

const account = buildAccount();
const otherAccount = buildAccount({ id: 'account-2', email: 'ali@example.com' });
const storage = createAccountStorage(account.id);
const DRAFT_NAME = 'messageDraft/account-1:provider-1';
const UNSENT_ENTRY = {
  clientId: 'unsent',
  target: buildTarget(),
  text: 'Merhaba',
  photoUrl: null,
  createdAt: '2027-01-10T09:00:00.000Z',
  status: 'pending',
  failureCount: 0,
  refusalMessage: null,
};

async function startWithExpiredSession(storedAccount = account) {
  await storage.setItem('outbox', [UNSENT_ENTRY]);
  await storage.setItem(DRAFT_NAME, 'Yarın');
  let rejectToken;
  const rejection = new Promise((resolve) => {
    rejectToken = () => resolve([401, buildErrorBody({ code: 'unauthenticated' })]);
  });
  mockApi.onGet('/me').reply(() => rejection);
  const { adapters } = await renderApp({ account: storedAccount });

  rejectToken();
  await screen.findByRole('button', { name: 'Send me a code' });
  return adapters;
}

async function connectAndListSentTexts() {
  const { emitWithAck } = getSocket();
  emitWithAck.mockReturnValue(new Promise(() => {}));
  await connectSocket();
  return emitWithAck.mock.calls.map(([, payload]) => payload.text);
}

test('an expired session keeps the drafts and the photo copies', async () => {
  const { photos } = await startWithExpiredSession();

  expect(await storage.getItem(DRAFT_NAME)).toBe('Yarın');
  expect(photos.removeAllCopies).not.toHaveBeenCalled();
});

test('an expired session erases the token, the account and the query cache', async () => {
  const { tokenStore } = await startWithExpiredSession();

  expect(await tokenStore.getToken()).toBeNull();
  expect(await storage.getItem('account')).toBeNull();
  expect(await storage.getItem('queryCache')).toBeNull();
});

test("an unsent message is sent after the same account's next sign-in", async () => {
  await startWithExpiredSession();

  await signIn(account);

  expect(await connectAndListSentTexts()).toEqual(['Merhaba']);
});

test('another account gets neither the unsent messages nor the photo copies', async () => {
  const { photos } = await startWithExpiredSession();

  await signIn(otherAccount);

  expect(await connectAndListSentTexts()).toEqual([]);
  expect(photos.selectAccount).toHaveBeenLastCalledWith(otherAccount.id);
});

test('a 401 for an account that asked for deletion leaves nothing on the phone', async () => {
  const deletion = { status: 'deletionRequested', erasureAt: '2027-02-09T09:00:00Z' };

  await startWithExpiredSession({ ...account, ...deletion });

  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
