import { screen, waitFor } from '@testing-library/react-native';

import { mockCatalog } from '../../support/catalog';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { renderApp } from '../../support/renderApp';

test('when no section loads, one retry reloads them all', async () => {
  mockApi.onGet('/categories').reply(400);
  mockApi.onGet('/conversations').reply(400);
  await renderApp();
  await screen.findAllByRole('button', { name: 'Try again' });
  await waitFor(() => expect(screen.queryByText('Categories')).toBeNull());
  mockCatalog();
  mockApi.onGet('/conversations').reply(200, { items: [], nextCursor: null });

  await pressButton('Try again');

  expect(await screen.findByText('Plumbing')).toBeOnTheScreen();
  expect(await screen.findByText('No chats yet')).toBeOnTheScreen();
});

test('when only the chats fail to load, the categories are shown', async () => {
  mockCatalog();
  mockApi.onGet('/conversations').reply(400);

  await renderApp();

  await screen.findByRole('button', { name: 'Try again' });
  expect(await screen.findByText('Plumbing')).toBeOnTheScreen();
});
