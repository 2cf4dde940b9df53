import { screen } from '@testing-library/react-native';

import { ModerationUserScreen } from '../../../src/screens/Moderation/ModerationUserScreen';
import { mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderWithApp';

const PATH = '/moderation/users/user-1';

async function renderUser(overrides) {
  mockApi.onGet(PATH).reply(200, {
    id: 'user-1',
    displayName: 'Kerem Aslan',
    avatarUrl: null,
    email: 'kerem@example.com',
    roles: ['customer'],
    status: 'active',
    suspensionReason: null,
    suspensionDecisionId: null,
    createdAt: '2027-01-05T09:00:00Z',
    ...overrides,
  });
  mockApi.onGet(`${PATH}/content`).reply(200, { items: [], nextCursor: null });
  await renderScreen(ModerationUserScreen, { params: { userId: 'user-1' } });
  await screen.findByText(/^They haven't/);
}

test.each([
  ['provider', 3],
  ['customer', 0],
])('a %s has %i content tabs', async (role, tabCount) => {
  await renderUser({ roles: [role] });

  expect(screen.queryAllByRole('tab')).toHaveLength(tabCount);
});

test('a deletion that can still be cancelled is shown as requested', async () => {
  await renderUser({ status: 'deletionRequested' });

  expect(screen.getByText('Deletion requested')).toBeOnTheScreen();
});

test('an erased account cannot be suspended', async () => {
  await renderUser({ status: 'deletionRequested', displayName: null, email: null });

  expect(screen.queryByRole('button', { name: 'Suspend user' })).toBeNull();
});
