import AxiosMockAdapter from 'axios-mock-adapter';

import { api } from '../../src/services/api/client';

/** Replaces the network under the real API client: `mockApi.onGet('/me').reply(200, body)`. */
export const mockApi = new AxiosMockAdapter(api, { onNoMatch: 'throwException' });

/** Returns the JSON bodies of the requests made so far with `method` to `url`. */
export function getRequestBodies(method, url) {
  return mockApi.history[method]
    .filter((request) => request.url === url)
    .map((request) => request.data && JSON.parse(request.data));
}

export function buildErrorBody(overrides) {
  return {
    code: 'invalid_input',
    message: 'Check the form.',
    fieldErrors: {},
    details: {},
    ...overrides,
  };
}
