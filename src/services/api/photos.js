import { api } from './client';

const URL_PREFIX = '/photos/';
const HTTP_NOT_FOUND = 404;

/** Distinguishes an uploaded photo's URL from the URI of a local file. */
export function isUploadedPhoto(url) {
  return url.startsWith(URL_PREFIX);
}

export function getPhotoId(url) {
  return url.slice(URL_PREFIX.length);
}

/**
 * @param part The result of the photo adapter's `createUploadPart`.
 * @param {{onProgress?: (fraction: number) => void, signal?: AbortSignal}} [options]
 * @returns {Promise<import('./schema').components['schemas']['UploadedPhoto']>}
 */
export function uploadPhoto(part, { onProgress, signal } = {}) {
  const body = new FormData();
  body.append('file', part);
  return api.post('/photos', body, {
    onUploadProgress: ({ progress = 0 }) => onProgress?.(progress),
    signal,
  });
}

/** @returns {Promise<import('./schema').components['schemas']['UploadedPhoto']>} */
export function copyPhoto(url) {
  return api.post(`${url}/copy`);
}

/** @returns {Promise<boolean>} */
export async function checkPhotoExists(url) {
  try {
    await api.get(`${url}/thumbnail`);
    return true;
  } catch (error) {
    if (error.status === HTTP_NOT_FOUND) return false;
    throw error;
  }
}
