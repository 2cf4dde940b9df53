export const WEB_PORT = Number(process.env.E2E_PORT ?? 8090);
export const API_PORT = WEB_PORT + 1;
export const WEB_URL = `http://127.0.0.1:${WEB_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
