import { defineConfig } from '@playwright/test';

import { API_PORT, API_URL, APP_PORT, findChromiumPath } from './e2e/support/environment';

const servers = [
  {
    name: 'API',
    cwd: '../backend',
    command: `.venv/bin/python -m dev.e2e && concurrently --raw --kill-others ".venv/bin/uvicorn dev.e2e:app --port ${API_PORT} --log-level warning" ".venv/bin/celery --quiet --app dev.e2e:celery_app worker"`,
    url: `${API_URL}/health`,
    timeout: 180_000,
  },
  {
    name: 'App',
    // --clear is needed because Metro caches the inlined value of EXPO_PUBLIC_API_URL.
    command: `expo export --clear --platform web --output-dir dist dev && serve --single --no-clipboard --listen tcp://127.0.0.1:${APP_PORT} dev/dist`,
    env: { EXPO_PUBLIC_API_URL: API_URL, EXPO_OFFLINE: '1', NO_UPDATE_CHECK: '1' },
    port: APP_PORT,
    timeout: 900_000,
  },
];

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://localhost:${APP_PORT}`,
    viewport: { width: 390, height: 844 },
    colorScheme: 'dark',
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: process.env.E2E_REUSE_SERVERS ? [] : servers,
});
