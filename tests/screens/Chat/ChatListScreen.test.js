import { screen, waitFor } from '@testing-library/react-native';

import { Avatar } from '../../../src/components/Common/Avatar';
import { ChatListScreen } from '../../../src/screens/Chat/ChatListScreen';
import { buildConversation, buildMessage } from '../../support/chat';
import { mockApi } from '../../support/mockApi';
import { receiveSocketEvent } from '../../support/mockSocket';
import { renderScreen } from '../../support/renderWithApp';
import { buildAccount } from '../../support/session';

// Each render of a row renders one Avatar, so its calls count the rows' renders.
jest.mock('../../../src/components/Common/Avatar', () => ({ Avatar: jest.fn(() => null) }));

const ELIF_CONVERSATION = buildConversation({
  id: 'conversation-2',
  providerId: 'provider-2',
  counterpart: { id: 'provider-2', displayName: 'Elif Kaya', avatarUrl: null },
  lastMessageAt: '2027-01-10T10:00:00Z',
});

function setConversations(items) {
  mockApi.onGet('/conversations').reply(200, { items, nextCursor: null });
}

function receiveUpdate(lastSequence, revision = 0) {
  const event = { conversationId: 'conversation-1', lastSequence, revision };
  return receiveSocketEvent('conversation:update', event);
}

async function receiveMessage(message) {
  await receiveSocketEvent('message:new', message);
  await receiveUpdate(message.sequence);
}

async function renderConversation(overrides) {
  setConversations([buildConversation(overrides)]);
  await renderScreen(ChatListScreen);
  await screen.findByText('Mehmet Demir');
}

test('without conversations the list shows its empty state', async () => {
  setConversations([]);

  await renderScreen(ChatListScreen);

  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test('a conversation of the inactive role names that role', async () => {
  setConversations([buildConversation({ role: 'provider' })]);

  await renderScreen(ChatListScreen);

  expect(await screen.findByText('As a provider')).toBeOnTheScreen();
});

test('a new message moves its row up and renders no other row', async () => {
  setConversations([ELIF_CONVERSATION, buildConversation()]);
  await renderScreen(ChatListScreen, { account: buildAccount({ bannersEnabled: false }) });
  await screen.findByText('Elif Kaya');
  Avatar.mockClear();
  await receiveMessage(buildMessage(2, { sentAt: '2027-01-10T11:00:00Z' }));

  await screen.findByRole('button', { name: /Message 2.*1 unread message/ });

  expect(Avatar.mock.calls.map(([{ user }]) => user.displayName)).toEqual(['Mehmet Demir']);
});

test('the next message changes its row without a request for the list', async () => {
  await renderConversation();

  await receiveMessage(buildMessage(2, { senderId: 'account-1' }));

  await screen.findByText('Message 2');
  expect(mockApi.history.get.filter(({ url }) => url === '/conversations')).toHaveLength(1);
});

test('a message after a missed one refetches the unread count of its row', async () => {
  await renderConversation();
  setConversations([buildConversation({ lastMessage: buildMessage(3), unreadCount: 2 })]);

  await receiveMessage(buildMessage(3));

  expect(await screen.findByRole('button', { name: /2 unread messages/ })).toBeOnTheScreen();
});

test("reading on the account's other phone clears the unread count of the row", async () => {
  await renderConversation({ unreadCount: 1 });

  const event = { conversationId: 'conversation-1', readerId: 'account-1', sequence: 1 };
  await receiveSocketEvent('message:read', event);
  await receiveUpdate(1);

  await waitFor(() => expect(screen.queryByRole('button', { name: /unread/ })).toBeNull());
});

test('a new revision removes a hidden message from the preview', async () => {
  await renderConversation({ lastMessage: buildMessage(2) });
  setConversations([buildConversation({ lastMessage: buildMessage(1), revision: 1 })]);

  await receiveUpdate(2, 1);

  expect(await screen.findByText('Message 1')).toBeOnTheScreen();
});

test("the accessible name of a row has the status of the account's own last message", async () => {
  await renderConversation({ lastMessage: buildMessage(1, { senderId: 'account-1' }) });

  expect(screen.getByRole('button', { name: /Message 1 · Read/ })).toBeOnTheScreen();
});
