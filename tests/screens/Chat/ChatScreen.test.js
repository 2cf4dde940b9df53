import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { Routes } from '../../../src/navigation/routeNames';
import { ChatScreen } from '../../../src/screens/Chat/ChatScreen';
import { MessageStatus } from '../../../src/screens/Chat/MessageStatus';
import { buildConversation, buildHistoryPage, buildMessage } from '../../support/chat';
import { buildErrorBody, getRequestBodies, mockApi } from '../../support/mockApi';
import { connectSocket, getSocket, receiveSocketEvent } from '../../support/mockSocket';
import { getCurrentRoute, renderScreen } from '../../support/renderWithApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

// Each render of a row renders one MessageStatus, so its calls count the rows' renders.
jest.mock('../../../src/screens/Chat/MessageStatus', () => ({
  MessageStatus: jest.fn(
    jest.requireActual('../../../src/screens/Chat/MessageStatus').MessageStatus,
  ),
}));

const PATH = '/conversations/conversation-1';
const WARNING = /looks like a phone number/;

let storedMessages;

async function renderChat(conversationOverrides) {
  mockApi.onGet(PATH).reply(200, buildConversation(conversationOverrides));
  mockApi.onPost(`${PATH}/read`).reply(204);
  mockApi.onGet(`${PATH}/messages`).reply(({ params }) => {
    const items = storedMessages.filter(({ sequence }) => sequence > (params?.after ?? 0));
    return [200, buildHistoryPage(items, { lastSequence: storedMessages.length })];
  });
  await renderScreen(ChatScreen, { params: { conversationId: 'conversation-1' } });
  await screen.findByText('Message 2');
  await screen.findByText(/Mehmet Demir|Deleted user/);
}

const typeText = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text);
const getRenderedTexts = () => MessageStatus.mock.calls.map(([{ message }]) => message.text);

function sendText(text) {
  typeText(text);
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
}

beforeEach(() => {
  storedMessages = [buildMessage(1, { senderId: 'account-1' }), buildMessage(2)];
});

test('typing renders no message row', async () => {
  await renderChat();
  MessageStatus.mockClear();

  typeText('0532');
  typeText('0532 123 45 67');

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
  expect(getRenderedTexts()).toEqual([]);
});

test('a new message renders only its own row', async () => {
  await renderChat();
  MessageStatus.mockClear();

  await receiveSocketEvent('message:new', buildMessage(3));
  await screen.findByText('Message 3');

  expect(getRenderedTexts()).toEqual(['Message 3']);
});

test('a sequence gap fetches the missed message', async () => {
  await renderChat();
  storedMessages.push(buildMessage(3), buildMessage(4));

  await receiveSocketEvent('message:new', buildMessage(4));

  expect(await screen.findByText('Message 3')).toBeOnTheScreen();
});

test('connecting fetches the messages that arrived meanwhile', async () => {
  await renderChat();
  storedMessages.push(buildMessage(3));

  await connectSocket();

  expect(await screen.findByText('Message 3')).toBeOnTheScreen();
});

test('a visible unread message is marked as read', async () => {
  await renderChat();

  await receiveSocketEvent('message:new', buildMessage(3, { readAt: null }));

  await waitFor(() => expect(getRequestBodies('post', `${PATH}/read`)).toEqual([{ sequence: 3 }]));
});

test("the counterpart's read event changes the ticks", async () => {
  await renderChat();
  const event = { conversationId: 'conversation-1', readerId: 'provider-1', sequence: 2 };

  await receiveSocketEvent('message:read', event);

  expect(await screen.findByLabelText('Read')).toBeOnTheScreen();
});

describe('a refused message', () => {
  beforeEach(async () => {
    await renderChat();
    await connectSocket();
    const error = buildErrorBody({ message: 'Unreachable.' });
    getSocket().emitWithAck.mockResolvedValue({ error });
    sendText('Hello');
    await screen.findByText(/^Not sent/);
  });

  test('shows the reason', () => {
    expect(screen.getByText('Not sent · Unreachable.')).toBeOnTheScreen();
  });

  test('can be deleted', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Delete' }));

    await waitFor(() => expect(screen.queryByText('Hello')).toBeNull());
  });
});

test('a message with contact details is queued, and the warning stays', async () => {
  await renderChat();

  sendText('ali@example.com');
  await screen.findByText('Waiting for connection');

  expect(screen.getByText(WARNING)).toBeOnTheScreen();
});

test.each([
  [2000, false],
  [2001, true],
])('with %i emoji, Send is disabled: %s', async (length, isDisabled) => {
  await renderChat();

  typeText('😀'.repeat(length));

  expect(screen.getByRole('button', { name: 'Send', disabled: isDisabled })).toBeOnTheScreen();
});

test('a long press on a received message offers to report it', async () => {
  await renderChat();

  fireEvent(screen.getByText('Message 2'), 'longPress');
  fireEvent.press(await screen.findByText('Report message'));

  expect(getCurrentRoute()).toEqual({
    name: Routes.Report,
    params: { targetType: 'message', targetId: 'message-2' },
  });
});

test.each(['Message 1', 'Message 2'])('a long press on "%s" offers to copy it', async (text) => {
  await renderChat();

  fireEvent(screen.getByText(text), 'longPress');
  fireEvent.press(await screen.findByText('Copy text'));

  await screen.findByText('Message copied');
  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(text);
});

test('the open options of a waiting message stop offering to delete it once it is being sent', async () => {
  await renderChat();
  getSocket().emitWithAck.mockReturnValue(new Promise(() => {}));
  sendText('Hello');
  await screen.findByText('Waiting for connection');
  fireEvent(screen.getByText('Hello'), 'longPress');
  await screen.findByText('Delete message');

  await connectSocket();

  expect(screen.queryByText('Delete message')).toBeNull();
});

test("a draft's warning is removed when a block replaces the composer", async () => {
  await renderChat();
  typeText('ali@example.com');
  mockApi.onGet(PATH).reply(200, buildConversation({ isBlockedByViewer: true }));

  await connectSocket();

  await screen.findByText(/You blocked this person/);
  expect(screen.queryByText(WARNING)).toBeNull();
});

test('"Hire this provider" opens the direct hire', async () => {
  await renderChat();

  fireEvent.press(screen.getByRole('button', { name: 'Hire this provider' }));

  expect(getCurrentRoute()).toEqual({
    name: Routes.DirectHire,
    params: { providerId: 'provider-1' },
  });
});

test('the provider of a conversation is not offered to hire, whichever role is active', async () => {
  await renderChat({ role: 'provider' });

  expect(screen.queryByText('Hire this provider')).toBeNull();
});

test.each([
  [/deleted their account/, { counterpart: { id: 'provider-1', displayName: null } }],
  [/You blocked this person/, { isBlockedByViewer: true, isCounterpartReachable: false }],
  [/can't be reached/, { isCounterpartReachable: false }],
  [/once the customer replies/, { remainingMessageCount: 0 }],
])('the notice %s replaces the composer', async (notice, overrides) => {
  await renderChat(overrides);

  expect(screen.getByText(notice)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).toBeNull();
});

test('a first message can be queued offline', async () => {
  onlineManager.setOnline(false);
  await renderScreen(ChatScreen, { params: { providerId: 'provider-1' } });
  await screen.findByText('Say hello');

  sendText('Hello');

  expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
});

test('opening the keyboard scrolls to the newest message', async () => {
  await renderChat();
  const [, handleKeyboardShow] = KeyboardEvents.addListener.mock.lastCall;
  ScrollView.prototype.scrollToEnd.mockClear();

  act(() => handleKeyboardShow());

  await waitFor(() =>
    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledWith({ animated: true }),
  );
});

describe('the list', () => {
  function scrollTo(y, contentHeight) {
    const size = (height) => ({ width: 390, height });
    fireEvent.scroll(screen.getByTestId('messages'), {
      nativeEvent: {
        contentOffset: { x: 0, y },
        contentSize: size(contentHeight),
        layoutMeasurement: size(500),
      },
    });
  }

  const growContent = () => fireEvent(screen.getByTestId('messages'), 'contentSizeChange');

  beforeEach(async () => {
    await renderChat();
    scrollTo(500, 1000);
    ScrollView.prototype.scrollToEnd.mockClear();
  });

  test('stays at its end when its frame shrinks', () => {
    fireEvent(screen.getByTestId('messageFrame'), 'layout');

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledWith({ animated: false });
  });

  test('follows a message that arrives before it has reached the previous one', () => {
    scrollTo(600, 1500);

    growContent();

    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalledWith({ animated: false });
  });

  test('keeps its position after the user has scrolled up', () => {
    scrollTo(400, 1000);

    growContent();

    expect(ScrollView.prototype.scrollToEnd).not.toHaveBeenCalled();
  });

  test('counts a message that arrives just beyond the autoscroll threshold', async () => {
    scrollTo(350, 1000);

    await receiveSocketEvent('message:new', buildMessage(3));

    expect(await screen.findByRole('button', { name: /^Go to 1 new message/ })).toBeOnTheScreen();
  });
});
