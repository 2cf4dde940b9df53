import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../src/navigation/navigationRef';
import { Routes } from '../../../src/navigation/routeNames';
import { NotificationsScreen } from '../../../src/screens/Notifications/NotificationsScreen';
import { mockApi } from '../../support/mockApi';
import { buildNotification } from '../../support/notifications';
import { renderScreen } from '../../support/renderWithApp';
import { buildAccount } from '../../support/session';

/** Resolves to the title of the notification's row. */
async function renderNotification(overrides) {
  const notification = buildNotification(overrides);
  mockApi.onGet('/notifications').reply(200, { items: [notification], nextCursor: null });
  await renderScreen(NotificationsScreen);
  return screen.findByText(notification.title.en);
}

test('a double tap on a notification opens its target once', async () => {
  const row = await renderNotification({ isRead: true });

  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });

  const routeNames = navigationRef.getRootState().routes.map(({ name }) => name);
  expect(routeNames.filter((name) => name === Routes.RequestDetail)).toHaveLength(1);
});

test.each([
  ['active', 1],
  ['suspended', 0],
])('an account that is %s has %i "Mark all as read" buttons', async (status, buttonCount) => {
  mockApi.onGet('/notifications').reply(200, { items: [buildNotification()], nextCursor: null });
  mockApi.onGet('/notifications/unread-count').reply(200, { count: 1 });

  await renderScreen(NotificationsScreen, { account: buildAccount({ status }) });
  await screen.findByText('1 new');

  expect(screen.queryAllByText('Mark all as read')).toHaveLength(buttonCount);
});

test.each([
  [false, 1],
  [true, 0],
])('a notification without a screen and isRead=%s has %i buttons', async (isRead, buttonCount) => {
  await renderNotification({ type: 'reportDismissed', title: { en: 'No violation' }, isRead });

  expect(screen.queryAllByRole('button', { name: /No violation/ })).toHaveLength(buttonCount);
});

test('a notification shows the avatar of its actor', async () => {
  await renderNotification({
    actor: { id: 'provider-1', displayName: 'Mehmet Demir', avatarUrl: null },
  });

  expect(screen.getByText('MD', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a list that failed to load does not offer to mark all as read', async () => {
  mockApi.onGet('/notifications/unread-count').reply(200, { count: 1 });
  mockApi.onGet('/notifications').networkError();

  await renderScreen(NotificationsScreen);

  await screen.findByText('Try again');
  expect(screen.queryByText('Mark all as read')).toBeNull();
});
