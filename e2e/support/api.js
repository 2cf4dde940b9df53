import { randomBytes, randomUUID } from 'node:crypto';

import { API_URL } from './environment';

/** Creates a client whose methods resolve to the response body and reject on an error status. */
export function createApiClient(token, apiUrl = API_URL) {
  // Each client stands for one phone, so that the suite does not share one sign-in rate limit.
  const clientAddress = `127.${randomBytes(3).join('.')}`;

  async function sendRequest(method, path, body) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        'Accept-Language': 'en',
        'X-Forwarded-For': clientAddress,
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  }

  return {
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export async function fetchLastCode(email, apiUrl) {
  const query = new URLSearchParams({ email });
  const { code } = await createApiClient(null, apiUrl).get(`/dev/mail/last-code?${query}`);
  return code;
}

/** Signs in with the e-mailed code. Returns the `token`, and an `api` client that sends it. */
export async function signIn(email, apiUrl) {
  await createApiClient(null, apiUrl).post('/auth/code', { email });
  const code = await fetchLastCode(email, apiUrl);
  const { token } = await createApiClient(null, apiUrl).post('/auth/verify', { email, code });
  return { token, api: createApiClient(token, apiUrl) };
}

/** Signs up a user. Returns the account's fields, its `token`, and an `api` client signed in as it. */
export async function createUser({ displayName = 'Ayşe Kaya', roles = ['customer'], apiUrl } = {}) {
  const { token, api } = await signIn(generateEmail(), apiUrl);
  const account = await api.patch('/me', { displayName, roles, locale: 'en', acceptTerms: true });
  return { ...account, token, api };
}
