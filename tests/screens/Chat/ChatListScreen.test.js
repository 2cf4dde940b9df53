import { screen } from '@testing-library/react-native';

import { Avatar } from '../../../src/components/Common/Avatar';
import { ChatListScreen } from '../../../src/screens/Chat/ChatListScreen';
import { buildConversation, buildMessage } from '../../support/chat';
import { mockApi } from '../../support/mockApi';
import { receiveSocketEvent } from '../../support/mockSocket';
import { renderScreen } from '../../support/renderWithApp';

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
  await renderScreen(ChatListScreen);
  await screen.findByText('Elif Kaya');
  Avatar.mockClear();
  const changes = {
    lastMessage: buildMessage(2),
    lastMessageAt: '2027-01-10T11:00:00Z',
    unreadCount: 1,
  };
  setConversations([buildConversation(changes), ELIF_CONVERSATION]);

  await receiveSocketEvent('conversation:update', {
    conversationId: 'conversation-1',
    revision: 0,
  });
  await screen.findByRole('button', { name: /Message 2.*1 unread message/ });

  expect(Avatar.mock.calls.map(([{ user }]) => user.displayName)).toEqual(['Mehmet Demir']);
});
