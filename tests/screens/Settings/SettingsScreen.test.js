import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen } from '@testing-library/react-native';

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

async function failDataDownload({ status, isOnline = true }) {
  const { adapters } = await renderScreen(SettingsScreen);
  act(() => onlineManager.setOnline(isOnline));
  adapters.fileSharing.shareRemoteFile.mockRejectedValue(Object.assign(new Error(), { status }));
  fireEvent.press(screen.getByText('Download my data'));
}

test.each([
  ['the rate limit', 429, /too many times. Try again in an hour/],
  ['a server error', 500, /a problem on our side/],
  ['an interrupted transfer', null, /The download didn't finish/],
  ['a share sheet error', undefined, /Your phone couldn't save or share the file/],
])('a data download that fails from %s names the cause', async (_, status, expectedMessage) => {
  await failDataDownload({ status });

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a data download without a connection says that the phone is offline', async () => {
  await failDataDownload({ status: null, isOnline: false });

  expect(await screen.findByText(/You're offline/)).toBeOnTheScreen();
});

test('a suspended account changes the language without a write', async () => {
  await renderScreen(SettingsScreen, { account: buildAccount({ status: 'suspended' }) });

  fireEvent.press(screen.getByText('Language'));
  fireEvent.press(await screen.findByText('Türkçe'));

  expect(await screen.findByText('Ayarlar')).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/me')).toEqual([]);
});
