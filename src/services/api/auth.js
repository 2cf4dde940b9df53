import { api, buildAuthorizationHeaders } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CodeReceipt']>} */
export function requestCode(email) {
  return api.post('/auth/code', { email });
}

/** @returns {Promise<Schemas['SignInResult']>} */
export function verifyCode({ email, code }) {
  return api.post('/auth/verify', { email, code });
}

/** Reads the token before it returns, so that the caller can clear the token at once. */
export function revokeSession() {
  return api.post('/auth/sign-out', undefined, { headers: buildAuthorizationHeaders() });
}
