import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, isCancel } from 'axios';

import { i18n } from '../../i18n';
import { ApiError, convertAxiosError } from './ApiError';

const TIMEOUT_MS = 15_000;

let sessionToken = null;
let unauthenticatedHandler = null;

/** Its methods resolve to the response body and reject with an `ApiError`. */
export const api = axios.create({ timeout: TIMEOUT_MS, paramsSerializer: { indexes: null } });

export function setApiBaseUrl(baseUrl) {
  api.defaults.baseURL = baseUrl.replace(/\/$/, '');
}

export function getApiBaseUrl() {
  return api.defaults.baseURL;
}

export function setSessionToken(token) {
  sessionToken = token;
}

export function buildAuthorizationHeaders() {
  return sessionToken ? { Authorization: `Bearer ${sessionToken}` } : {};
}

/** Sets the function to call when the server rejects the current session token. */
export function setUnauthenticatedHandler(handler) {
  unauthenticatedHandler = handler;
}

function prepareRequest(config) {
  if (!onlineManager.isOnline()) {
    throw new ApiError({ code: 'offline' });
  }
  config.headers.set({ 'Accept-Language': i18n.language, ...buildAuthorizationHeaders() }, false);
  return config;
}

function rejectWithApiError(error) {
  if (!isAxiosError(error) || isCancel(error)) {
    throw error;
  }
  // A late response to a previous session's request must not end the current session.
  const usedCurrentToken = error.config?.headers.Authorization === `Bearer ${sessionToken}`;
  if (error.response?.status === 401 && usedCurrentToken) {
    unauthenticatedHandler?.();
  }
  throw convertAxiosError(error);
}

api.interceptors.request.use(prepareRequest);
api.interceptors.response.use((response) => response.data, rejectWithApiError);
