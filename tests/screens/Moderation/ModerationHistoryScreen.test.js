import { Routes } from '../../../src/navigation/routeNames';
import { ModerationHistoryScreen } from '../../../src/screens/Moderation/ModerationHistoryScreen';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { getCurrentRoute, renderScreen } from '../../support/renderWithApp';

async function renderDecision(overrides) {
  const decision = {
    id: 'decision-1',
    action: 'suspend',
    targetType: 'user',
    subject: { id: 'user-1', displayName: 'Kerem Aslan' },
    moderator: { id: 'account-1', displayName: 'Deniz Aydın' },
    reason: 'Repeated insults.',
    createdAt: '2027-01-05T09:00:00Z',
    reversedAt: null,
    ...overrides,
  };
  mockApi.onGet('/moderation/decisions').reply(200, { items: [decision], nextCursor: null });
  await renderScreen(ModerationHistoryScreen);
}

test('a decision about a report opens that report', async () => {
  await renderDecision({ caseId: 'case-1' });

  await pressButton('View report');

  expect(getCurrentRoute()).toEqual({ name: Routes.ModerationCase, params: { caseId: 'case-1' } });
});

test('a decision without a report opens its user', async () => {
  await renderDecision({ caseId: null });

  await pressButton('View user');

  expect(getCurrentRoute()).toEqual({ name: Routes.ModerationUser, params: { userId: 'user-1' } });
});
