import { fireEvent, screen } from '@testing-library/react-native';

import { UserSearch } from '../../../src/screens/Moderation/UserSearch';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderWithApp';

const USER = {
  id: 'user-1',
  displayName: 'Kerem Aslan',
  avatarUrl: null,
  email: 'kerem@example.com',
  status: 'active',
};

const typeText = (text) => fireEvent.changeText(screen.getByRole('searchbox'), text);

test('the matches stay while the next search loads', async () => {
  mockApi.onGet('/moderation/users').reply(200, { items: [USER], hasMore: false });
  await renderScreen(UserSearch);
  typeText('ker');
  await screen.findByText('Kerem Aslan');
  mockApi.onGet('/moderation/users').reply(() => new Promise(() => {}));

  typeText('kere');

  expect(screen.getByText('Kerem Aslan')).toBeOnTheScreen();
});
