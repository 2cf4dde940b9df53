import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Routes } from '../../../src/navigation/routeNames';
import { WelcomeScreen } from '../../../src/screens/Auth/WelcomeScreen';
import { buildErrorBody, getRequestBodies, mockApi } from '../../support/mockApi';
import { getCurrentRoute, renderScreen } from '../../support/renderWithApp';

const receipt = { resendAvailableAt: '2027-01-10T10:01:00Z' };

beforeEach(() => renderScreen(WelcomeScreen, { account: null }));

function submitEmail(email) {
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send me a code' }));
}

test.each([
  ['ALI@Example.com ', 'ali@example.com'],
  ['İpek@example.com', 'ipek@example.com'],
])('typing %p requests a code for %p', async (input, email) => {
  mockApi.onPost('/auth/code').reply(200, receipt);

  submitEmail(input);

  await waitFor(() => expect(getCurrentRoute().name).toBe(Routes.CodeEntry));
  expect(getRequestBodies('post', '/auth/code')).toEqual([{ email }]);
});

test('an address without @ shows a field error and sends nothing', async () => {
  submitEmail('ali.example.com');

  expect(await screen.findByText(/Enter an e-mail address like/)).toBeOnTheScreen();
  expect(mockApi.history.post).toHaveLength(0);
});

test('an address that just got a code continues to code entry', async () => {
  const body = buildErrorBody({ code: 'code_resend_too_soon', details: receipt });
  mockApi.onPost('/auth/code').reply(429, body);

  submitEmail('ali@example.com');

  const params = { email: 'ali@example.com', ...receipt };
  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: Routes.CodeEntry, params }));
});

test('an unreachable server shows a retry and keeps the address', async () => {
  mockApi.onPost('/auth/code').networkError();

  submitEmail('ali@example.com');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('ali@example.com');
});
