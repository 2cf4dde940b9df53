import { fireEvent, screen } from '@testing-library/react-native';

import { buildInitialValues } from '../../../src/screens/ProviderSetup/profileForm';
import { ProviderSetupScreen } from '../../../src/screens/ProviderSetup/ProviderSetupScreen';
import { createAccountStorage } from '../../../src/services/storage/storage';
import { LEAK_REPAIR, mockCatalog } from '../../support/catalog';
import { KADIKOY } from '../../support/fakeAdapters';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { buildOwnProfile } from '../../support/providerProfiles';
import { renderScreen } from '../../support/renderWithApp';
import { buildAccount } from '../../support/session';

const PATH = '/me/provider-profile';
const DRAFT_NAME = 'providerSetupDraft';
const account = buildAccount({ roles: ['provider'] });
const storage = createAccountStorage(account.id);

async function resumeDraft(step, valueOverrides) {
  const values = { ...buildInitialValues(KADIKOY), serviceIds: [LEAK_REPAIR.id] };
  await storage.setItem(DRAFT_NAME, { step, values: { ...values, ...valueOverrides } });
  mockCatalog();
  await renderScreen(ProviderSetupScreen, { account });
}

test('a stored draft opens at its step with its text', async () => {
  await resumeDraft('about', { bio: 'Twenty years of plumbing.' });

  expect(await screen.findByDisplayValue('Twenty years of plumbing.')).toBeOnTheScreen();
});

test('the step and the typed text are saved as a draft', async () => {
  await resumeDraft('hours');
  await pressButton('Continue');

  fireEvent.changeText(await screen.findByLabelText('About you'), 'I repair');

  await screen.findByDisplayValue('I repair');
  expect(await storage.getItem(DRAFT_NAME)).toMatchObject({
    step: 'about',
    values: { bio: 'I repair' },
  });
});

test("a draft's avatar, which may have expired, is not sent", async () => {
  mockApi.onPut(PATH).reply(200, buildOwnProfile());
  await resumeDraft('about', { avatarUrl: '/photos/expired' });

  await pressButton('Publish profile');

  await screen.findByText('Your profile is live');
  expect(mockApi.history.patch).toEqual([]);
});

test('publishing deletes the draft', async () => {
  mockApi.onPut(PATH).reply(200, buildOwnProfile());
  await resumeDraft('about');

  await pressButton('Publish profile');

  await screen.findByText('Your profile is live');
  expect(await storage.getItem(DRAFT_NAME)).toBeNull();
});

test('a failed publication keeps the draft', async () => {
  mockApi.onPut(PATH).networkError();
  await resumeDraft('about');

  await pressButton('Publish profile');

  await screen.findByText('Try again');
  expect(await storage.getItem(DRAFT_NAME)).toMatchObject({ step: 'about' });
});
