import { i18n } from '../../i18n';

const NETWORK_ERROR_CODES = ['offline', 'timeout', 'server_unreachable'];
const GATEWAY_STATUSES = [502, 503, 504];

/** A failed API call. `message` and the texts in `fieldErrors` are ready to show to the user. */
export class ApiError extends Error {
  constructor({ code, message, status = null, fieldErrors, details }) {
    super(message ?? i18n.t(`errors:${code}`));
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fieldErrors = fieldErrors ?? {};
    this.details = details ?? {};
    this.isNetworkError = NETWORK_ERROR_CODES.includes(code);
  }
}

/** @param {import('axios').AxiosError} axiosError */
export function convertAxiosError({ code, response }) {
  if (!response) {
    const isTimeout = code === 'ECONNABORTED' || code === 'ETIMEDOUT';
    return new ApiError({ code: isTimeout ? 'timeout' : 'server_unreachable' });
  }

  const { status, data } = response;
  if (data?.code && data.message) {
    return new ApiError({ ...data, status });
  }
  // The response came from a proxy in front of the server.
  const isGatewayError = GATEWAY_STATUSES.includes(status);
  return new ApiError({ code: isGatewayError ? 'server_unreachable' : 'unexpected', status });
}
