export const METRO_PORT = 8081;
export const DEV_SERVER_PORT = 8090;

export const PREVIEW_URL = `http://localhost:${METRO_PORT}/`;
export const DEV_SERVER_HOST = '127.0.0.1';
export const DEV_SERVER_URL = `http://${DEV_SERVER_HOST}:${DEV_SERVER_PORT}`;
