import { onlineManager } from '@tanstack/react-query';

import { i18n } from '../../../src/i18n';
import { api, setSessionToken, setUnauthenticatedHandler } from '../../../src/services/api/client';
import { buildErrorBody, mockApi } from '../../support/mockApi';

test('a request carries the session token and the current language', async () => {
  setSessionToken('token-1');
  await i18n.changeLanguage('tr');
  mockApi.onGet('/me').reply(200);

  await api.get('/me');

  expect(mockApi.history.get[0].headers).toMatchObject({
    Authorization: 'Bearer token-1',
    'Accept-Language': 'tr',
  });
});

test("a refusal rejects with the server's code, message and field errors", async () => {
  const body = buildErrorBody({ fieldErrors: { displayName: 'Use at least two letters.' } });
  mockApi.onPatch('/me').reply(422, body);

  await expect(api.patch('/me', {})).rejects.toMatchObject({
    ...body,
    status: 422,
    isNetworkError: false,
  });
});

test.each([
  ['a timeout', (handler) => handler.timeout(), 'timeout'],
  ['a connection failure', (handler) => handler.networkError(), 'server_unreachable'],
  ["a proxy's error page", (handler) => handler.reply(502, '<html>'), 'server_unreachable'],
])('%s rejects with a network error in the current language', async (_name, mockFailure, code) => {
  await i18n.changeLanguage('tr');
  mockFailure(mockApi.onGet('/me'));

  await expect(api.get('/me')).rejects.toMatchObject({
    code,
    isNetworkError: true,
    message: expect.stringContaining('tekrar dene'),
  });
});

test('a request made offline rejects without being sent', async () => {
  onlineManager.setOnline(false);

  await expect(api.post('/requests', {})).rejects.toMatchObject({ code: 'offline' });
  expect(mockApi.history.post).toHaveLength(0);
});

test("a 401 for a previous session's token does not end the current session", async () => {
  const handler = jest.fn();
  setUnauthenticatedHandler(handler);
  setSessionToken('token-1');
  mockApi.onGet('/me').reply(() => {
    setSessionToken('token-2');
    return [401, buildErrorBody({ code: 'unauthenticated' })];
  });

  await expect(api.get('/me')).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(handler).not.toHaveBeenCalled();
});
