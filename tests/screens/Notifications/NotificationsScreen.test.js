import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../src/navigation/navigationRef';
import { Routes } from '../../../src/navigation/routeNames';
import { NotificationsScreen } from '../../../src/screens/Notifications/NotificationsScreen';
import { mockApi } from '../../support/mockApi';
import { buildNotification } from '../../support/notifications';
import { renderScreen } from '../../support/renderWithApp';
import { buildAccount } from '../../support/session';

test('a double tap on a notification opens its target once', async () => {
  const notification = buildNotification({ isRead: true });
  mockApi.onGet('/notifications').reply(200, { items: [notification], nextCursor: null });
  await renderScreen(NotificationsScreen);
  const row = await screen.findByText(notification.title.en);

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
