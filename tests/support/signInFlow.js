import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from './mockApi';
import { waitUntilNavigationIsReady } from './renderWithApp';

/** Signs in as `account`, starting from the Welcome screen of `renderApp`. */
export async function signIn(account) {
  mockApi.onPost('/auth/code').reply(200, { resendAvailableAt: new Date().toISOString() });
  mockApi.onPost('/auth/verify').reply(200, { token: `token-of-${account.id}`, user: account });
  mockApi.onGet('/me').reply(200, account);

  fireEvent.changeText(await screen.findByLabelText('E-mail'), account.email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), '012345');
  await waitFor(() => expect(screen.queryAllByLabelText('Sign-in code').length).toBe(0));
  await waitUntilNavigationIsReady();
}
