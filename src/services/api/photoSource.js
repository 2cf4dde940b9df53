import { buildAuthorizationHeaders, getApiBaseUrl } from './client';

/**
 * Builds an expo-image `source` from a photo's relative URL. Any other URI, such as that of a
 * local file, gets no session token.
 */
export function buildPhotoSource(url) {
  return url.startsWith('/')
    ? { uri: getApiBaseUrl() + url, headers: buildAuthorizationHeaders() }
    : { uri: url };
}
