import { screen, waitFor } from '@testing-library/react-native';

import { FavoriteButton } from '../../../src/components/Search/FavoriteButton';
import { pressButton } from '../../support/interactions';
import { buildErrorBody, mockApi } from '../../support/mockApi';
import { renderWithApp } from '../../support/renderWithApp';

const FAVORITE_URL = '/me/favorites/provider-1';

function renderButton(favoriteIds) {
  mockApi.onGet('/me/favorites/ids').reply(200, { items: favoriteIds });
  return renderWithApp(<FavoriteButton providerId="provider-1" />);
}

test('the heart fills before the server answers', async () => {
  mockApi.onPut(FAVORITE_URL).reply(() => new Promise(() => {}));
  await renderButton([]);

  await pressButton('Add to favorites');

  expect(await screen.findByRole('button', { name: 'Remove from favorites' })).toBeOnTheScreen();
});

test('pressing a filled heart removes the favorite', async () => {
  mockApi.onDelete(FAVORITE_URL).reply(204);
  await renderButton(['provider-1']);

  await pressButton('Remove from favorites');

  await waitFor(() => expect(mockApi.history.delete.map(({ url }) => url)).toEqual([FAVORITE_URL]));
});

test('a refusal empties the heart again and shows its message', async () => {
  mockApi.onPut(FAVORITE_URL).reply(409, buildErrorBody({ message: 'Remove one first.' }));
  await renderButton([]);

  await pressButton('Add to favorites');

  expect(await screen.findByText('Remove one first.')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Add to favorites' })).toBeOnTheScreen();
});
