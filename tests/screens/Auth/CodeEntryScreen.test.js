import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { addMinutes } from 'date-fns';

import { CodeEntryScreen } from '../../../src/screens/Auth/CodeEntryScreen';
import { buildErrorBody, getRequestBodies, mockApi } from '../../support/mockApi';
import { renderScreen } from '../../support/renderWithApp';
import { buildAccount } from '../../support/session';

const email = 'ali@example.com';

function renderCodeEntry({ resendInMinutes = 1 } = {}) {
  const resendAvailableAt = addMinutes(Date.now(), resendInMinutes).toISOString();
  return renderScreen(CodeEntryScreen, { account: null, params: { email, resendAvailableAt } });
}

function typeCode(code) {
  fireEvent.changeText(screen.getByLabelText('Sign-in code'), code);
}

test('a pasted code with a space signs in', async () => {
  mockApi.onPost('/auth/verify').reply(200, { token: 'token-2', user: buildAccount() });
  const { adapters } = await renderCodeEntry();

  typeCode('012 345');

  await waitFor(async () => expect(await adapters.tokenStore.getToken()).toBe('token-2'));
  expect(getRequestBodies('post', '/auth/verify')).toEqual([{ email, code: '012345' }]);
});

test("a wrong code shows the server's message and empties the boxes", async () => {
  const body = buildErrorBody({ code: 'code_incorrect', message: 'That code is wrong.' });
  mockApi.onPost('/auth/verify').reply(422, body);
  await renderCodeEntry();

  typeCode('111111');

  expect(await screen.findByText('That code is wrong.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('an unreachable server shows a retry and keeps the code', async () => {
  mockApi.onPost('/auth/verify').networkError();
  await renderCodeEntry();

  typeCode('012345');

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeEnabled();
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('012345');
});

test('resend is not offered during the countdown', async () => {
  await renderCodeEntry({ resendInMinutes: 1 });

  expect(screen.queryByRole('button', { name: 'Send a new code' })).toBeNull();
});

test('a resend after the countdown starts a new countdown', async () => {
  const resendAvailableAt = addMinutes(Date.now(), 1).toISOString();
  mockApi.onPost('/auth/code', { email }).reply(200, { resendAvailableAt });
  await renderCodeEntry({ resendInMinutes: -1 });

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText(/Resend in \d+ s/)).toBeOnTheScreen();
});

test('on a phone whose clock is an hour behind, the countdown is at most 60 s', async () => {
  await renderCodeEntry({ resendInMinutes: 61 });

  expect(screen.getByText(/^Resend in \d\d s$/)).toBeOnTheScreen();
});

test('a resend within the delay says that the last code still works', async () => {
  const details = { resendAvailableAt: addMinutes(Date.now(), 1).toISOString() };
  const body = buildErrorBody({ code: 'code_resend_too_soon', details });
  mockApi.onPost('/auth/code').reply(429, body);
  await renderCodeEntry({ resendInMinutes: -1 });

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));

  expect(await screen.findByText(/It still works/)).toBeOnTheScreen();
});

test('a failed resend does not turn the sign-in button into a retry', async () => {
  mockApi.onPost('/auth/code').networkError();
  await renderCodeEntry({ resendInMinutes: -1 });

  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }));
  await screen.findByText(/We couldn't reach Civar/);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});
