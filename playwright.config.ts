import {execSync} from 'node:child_process';

import {defineConfig} from '@playwright/test';

import type {VariantOptions} from './dev/screenshots/support/fixtures';
import {
  PREVIEW_PORT,
  SERVER_ENVIRONMENT,
  SERVER_PORT,
  SERVER_URL,
} from './e2e/support/environment';

const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  execSync('command -v chromium || command -v chromium-browser')
    .toString()
    .trim();

export const PREVIEW_SERVER = {
  name: 'preview',
  command: `npx vite build dev/preview && npx vite preview dev/preview --port ${PREVIEW_PORT}`,
  cwd: __dirname,
  env: {PUBLIC_URL: SERVER_URL},
  port: PREVIEW_PORT,
  timeout: 180_000,
};

export default defineConfig<VariantOptions>({
  projects: [
    {name: 'e2e', testDir: 'e2e'},
    {
      name: 'accessibility',
      testDir: 'dev/screenshots/scenarios',
      testMatch: '*.ts',
      use: {inspection: 'accessibility', colorSchemes: ['light', 'dark']},
    },
  ],
  fullyParallel: true,
  forbidOnly: true,
  // A test that passes on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 15_000},
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
  webServer: [
    {
      name: 'server',
      command: [
        '.venv/bin/python manage.py prepare_database --reset',
        '.venv/bin/python manage.py seed_database',
        `.venv/bin/python -m uvicorn config.asgi:application --port ${SERVER_PORT} --log-level warning`,
      ].join(' && '),
      cwd: 'server',
      env: SERVER_ENVIRONMENT,
      url: `${SERVER_URL}/config`,
      timeout: 180_000,
    },
    {
      name: 'worker',
      command: '.venv/bin/python -m celery --app config worker --pool solo',
      cwd: 'server',
      env: SERVER_ENVIRONMENT,
      wait: {stdout: /\[queues\]/},
      timeout: 180_000,
    },
    PREVIEW_SERVER,
  ],
});
