import { focusManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createPushService } from '../../../src/adapters/pushService';
import { NotificationBell } from '../../../src/components/Notifications/NotificationBell';
import { useAuth } from '../../../src/context/AuthContext';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { Routes } from '../../../src/navigation/routeNames';
import { buildConversation, buildMessage } from '../../support/chat';
import { getRequestBodies, mockApi } from '../../support/mockApi';
import { connectSocket, receiveSocketEvent } from '../../support/mockSocket';
import { buildNotification } from '../../support/notifications';
import { getCurrentRoute, renderScreen } from '../../support/renderWithApp';
import { buildAccount } from '../../support/session';

function BellScreen() {
  const { activeRole } = useAuth();
  return (
    <>
      <Text>{activeRole}</Text>
      <NotificationBell />
    </>
  );
}

const mockUnreadCount = (count) =>
  mockApi.onGet('/notifications/unread-count').reply(200, { count });
const findBell = (count) => screen.findByLabelText(`Notifications, ${count} unread`);
const openRoute = (name, params) => act(async () => navigationRef.navigate(name, params));
const receiveNotification = (overrides) =>
  receiveSocketEvent('notification:new', buildNotification(overrides));

async function renderBell(options) {
  await renderScreen(BellScreen, options);
  await findBell(1);
}

function buildPushAdapters(register) {
  return { createPushService: (socket) => ({ ...createPushService(socket), register }) };
}

beforeEach(() => {
  focusManager.setFocused(true);
  mockUnreadCount(1);
  mockApi.onPost('/notifications/read').reply(204);
  mockApi.onGet('/conversations/conversation-1').reply(200, buildConversation());
});

describe('a notification', () => {
  test('opens its target in its role when the banner is pressed', async () => {
    await renderBell({ account: buildAccount({ roles: ['customer', 'provider'] }) });
    await receiveNotification({ type: 'leadReceived', role: 'provider', title: { en: 'A lead' } });

    fireEvent.press(screen.getByText('A lead'));

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({
        name: Routes.LeadDetail,
        params: { requestId: 'request-1' },
      }),
    );
    expect(screen.getByText('provider')).toBeOnTheScreen();
  });

  test('updates the count without a banner while banners are off', async () => {
    await renderBell({ account: buildAccount({ bannersEnabled: false }) });
    mockUnreadCount(2);

    await receiveNotification();

    expect(await findBell(2)).toBeOnTheScreen();
    expect(screen.queryByTestId('banner')).toBeNull();
  });

  test('shows no banner over its own target', async () => {
    await renderBell();
    await openRoute(Routes.RequestDetail, { requestId: 'request-1' });

    await receiveNotification();

    expect(screen.queryByTestId('banner')).toBeNull();
  });

  test('is marked read when its target opens', async () => {
    await renderBell();

    await openRoute(Routes.JobDetail, { jobId: 'job-1' });

    await waitFor(() =>
      expect(getRequestBodies('post', '/notifications/read')).toEqual([{ targetId: 'job-1' }]),
    );
  });

  test('stays unread while the app is in the background', async () => {
    await renderBell();
    act(() => focusManager.setFocused(false));

    await openRoute(Routes.JobDetail, { jobId: 'job-1' });

    expect(getRequestBodies('post', '/notifications/read')).toEqual([]);
  });

  test('that was sent during a disconnection is counted after the reconnect', async () => {
    await renderBell();
    mockUnreadCount(2);

    await connectSocket();

    expect(await findBell(2)).toBeOnTheScreen();
  });
});

describe('a message', () => {
  test('opens its chat when the banner is pressed', async () => {
    await renderBell();
    await receiveSocketEvent('message:new', buildMessage(2));

    fireEvent.press(await screen.findByLabelText('Mehmet Demir · Message 2'));

    await waitFor(() =>
      expect(getCurrentRoute()).toEqual({
        name: Routes.Chat,
        params: { conversationId: 'conversation-1' },
      }),
    );
  });

  test('shows no banner in its open chat', async () => {
    await renderBell();
    await receiveSocketEvent('message:new', buildMessage(2));
    fireEvent.press(await screen.findByLabelText('Dismiss'));
    await openRoute(Routes.Chat, { providerId: 'provider-1' });

    await receiveSocketEvent('message:new', buildMessage(3));

    expect(screen.queryByTestId('banner')).toBeNull();
  });

  test("from the account's other phone does not replace the banner", async () => {
    await renderBell();
    await receiveSocketEvent('message:new', buildMessage(2));
    await screen.findByText('Message 2');

    await receiveSocketEvent('message:new', buildMessage(3, { senderId: 'account-1' }));

    expect(screen.getByText('Message 2')).toBeOnTheScreen();
  });
});

describe('push registration', () => {
  test('stores a token on the server', async () => {
    mockApi.onPatch('/me').reply(200, buildAccount());

    await renderBell({ adapters: buildPushAdapters(async () => 'push-token-1') });

    expect(getRequestBodies('patch', '/me')).toEqual([{ pushToken: 'push-token-1' }]);
  });

  test('without a token sends no request', async () => {
    await renderBell();

    expect(getRequestBodies('patch', '/me')).toEqual([]);
  });

  test('that fails leaves the count correct', async () => {
    await renderBell({ adapters: buildPushAdapters(() => Promise.reject(new Error('denied'))) });
    mockUnreadCount(2);

    await receiveNotification();

    expect(await findBell(2)).toBeOnTheScreen();
  });
});
