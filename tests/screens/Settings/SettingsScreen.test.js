import { fireEvent, screen } from '@testing-library/react-native';

import { SettingsScreen } from '../../../src/screens/Settings/SettingsScreen';
import { buildErrorBody, getRequestBodies, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderWithApp';
import { buildAccount } from '../../support/session';

test('a toggle that the server refuses reverts and shows the reason', async () => {
  mockApi.onPatch('/me').reply(403, buildErrorBody({ message: 'Your account is suspended.' }));
  await renderScreen(SettingsScreen);

  fireEvent.press(screen.getByLabelText('E-mail reminders'));

  expect(await screen.findByText('Your account is suspended.')).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail reminders')).toBeChecked();
});

test('a moderator sees the queue with its open count', async () => {
  mockApi.onGet('/moderation/open-counts').reply(200, { caseCount: 5, certificationCount: 2 });

  await renderScreen(SettingsScreen, {
    account: buildAccount({ roles: ['customer', 'moderator'] }),
  });

  expect(await screen.findByText('7')).toBeOnTheScreen();
});

test('a customer is not offered the moderation queue', async () => {
  await renderScreen(SettingsScreen);

  expect(screen.queryByText('Moderation queue')).toBeNull();
});

test("the support row composes an e-mail to the operator's address", async () => {
  mockApi.onGet('/operator').reply(200, { supportEmail: 'support@example.com' });
  const { adapters } = await renderScreen(SettingsScreen);

  fireEvent.press(await screen.findByText('Contact support'));

  expect(adapters.systemLinks.composeEmail).toHaveBeenCalledWith('support@example.com');
});

test('a failed data download shows an error', async () => {
  const { adapters } = await renderScreen(SettingsScreen);
  adapters.fileSharing.shareRemoteFile.mockRejectedValue(new Error('status 500'));

  fireEvent.press(screen.getByText('Download my data'));

  expect(await screen.findByText(/couldn't download your data/)).toBeOnTheScreen();
});

test('a suspended account changes the language without a write', async () => {
  await renderScreen(SettingsScreen, { account: buildAccount({ status: 'suspended' }) });

  fireEvent.press(screen.getByText('Language'));
  fireEvent.press(await screen.findByText('Türkçe'));

  expect(await screen.findByText('Ayarlar')).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/me')).toEqual([]);
});
