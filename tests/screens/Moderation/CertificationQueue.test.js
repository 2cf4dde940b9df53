import { fireEvent, screen } from '@testing-library/react-native';

import { CertificationQueue } from '../../../src/screens/Moderation/CertificationQueue';
import { pressButton } from '../../support/interactions';
import { buildErrorBody, getRequestBodies, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderWithApp';

const DECISION_PATH = '/moderation/certifications/item-1/decision';
const DECISION = { id: 'decision-1', action: 'verify', targetType: 'portfolio' };

function mockQueue(overrides) {
  const certification = {
    id: 'item-1',
    provider: { id: 'provider-1', displayName: 'Mehmet Demir', avatarUrl: null },
    title: 'Master plumber',
    description: '',
    photoUrls: [],
    documentUrl: '/photos/photo-1',
    createdAt: '2027-01-05T09:00:00Z',
    version: 'version-1',
    ...overrides,
  };
  mockApi
    .onGet('/moderation/certifications')
    .reply(200, { items: [certification], nextCursor: null });
}

async function renderQueue() {
  mockQueue();
  await renderScreen(CertificationQueue);
  await screen.findByText('Master plumber');
}

test('Verify sends the displayed version', async () => {
  mockApi.onPost(DECISION_PATH).reply(200, DECISION);
  await renderQueue();

  await pressButton('Verify');

  await screen.findByText('Certificate verified');
  expect(getRequestBodies('post', DECISION_PATH)).toEqual([
    { action: 'verify', version: 'version-1' },
  ]);
});

test('Undo reverses the decision', async () => {
  mockApi.onPost(DECISION_PATH).reply(200, DECISION);
  mockApi.onPost('/moderation/decisions/decision-1/reversal').reply(200, DECISION);
  await renderQueue();
  await pressButton('Verify');

  fireEvent.press(await screen.findByText('Undo'));

  expect(await screen.findByText('Certificate back in the queue')).toBeOnTheScreen();
});

test('a conflict shows its message and the edited certification', async () => {
  const error = buildErrorBody({ code: 'certification_changed', message: 'Edited.' });
  mockApi.onPost(DECISION_PATH).reply(409, error);
  await renderQueue();
  mockQueue({ title: 'Master electrician', version: 'version-2' });

  await pressButton('Verify');

  expect(await screen.findByText('Edited.')).toBeOnTheScreen();
  expect(await screen.findByText('Master electrician')).toBeOnTheScreen();
});
