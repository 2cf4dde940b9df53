import { screen } from '@testing-library/react-native';

import { ChatScreen } from '../../../src/screens/Chat/ChatScreen';
import { buildConversation, buildHistoryPage, buildMessage } from '../../support/chat';
import { getRequestBodies, mockApi } from '../../support/mockApi';
import { receiveSocketEvent } from '../../support/mockSocket';
import { renderScreen } from '../../support/renderWithApp';
import { buildAccount } from '../../support/session';

const PATH = '/conversations/conversation-1';

test.each([
  ['active', [{ sequence: 2 }]],
  ['suspended', []],
])('an account that is %s sends the read receipts %j', async (status, expectedBodies) => {
  mockApi.onGet(PATH).reply(200, buildConversation());
  mockApi.onGet(`${PATH}/messages`).reply(200, buildHistoryPage([buildMessage(1)]));
  mockApi.onPost(`${PATH}/read`).reply(204);
  await renderScreen(ChatScreen, {
    account: buildAccount({ status }),
    params: { conversationId: 'conversation-1' },
  });
  await screen.findByText('Message 1');

  await receiveSocketEvent('message:new', buildMessage(2, { readAt: null }));
  await screen.findByText('Message 2');

  expect(getRequestBodies('post', `${PATH}/read`)).toEqual(expectedBodies);
});
