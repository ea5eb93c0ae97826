export const SERVER_PORT = Number(process.env.E2E_PORT ?? 8100);
export const PREVIEW_PORT = SERVER_PORT + 1;
export const SERVER_URL = `http://127.0.0.1:${SERVER_PORT}`;

// The tests reset their database, so it is never the one that DATABASE_URL names.
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres:///vetiver');
databaseUrl.pathname += '_e2e';

export const SERVER_ENVIRONMENT = {
  DATABASE_URL: databaseUrl.href,
  DJANGO_SETTINGS_MODULE: 'dev.settings',
  EMAIL_URL: 'dummymail://',
  LOG_LEVEL: 'ERROR',
  PUBLIC_URL: SERVER_URL,
};
