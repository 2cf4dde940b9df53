import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '../../../src/navigation/navigationRef';
import { Routes } from '../../../src/navigation/routeNames';
import { NotificationsScreen } from '../../../src/screens/Notifications/NotificationsScreen';
import { mockApi } from '../../support/mockApi';
import { buildNotification } from '../../support/notifications';
import { renderScreen } from '../../support/renderWithApp';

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
