import {defineConfig} from '@playwright/test';
import which from 'which';

/** Differs from the port of `npm run dev`, so that both can run at once. */
const PORT = 5183;
const BASE_URL = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  timeout: 300_000,
  expect: {timeout: 30_000},
  workers: 2,
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    baseURL: BASE_URL,
    actionTimeout: 60_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    {name: 'browser', testDir: 'test/browser'},
    {name: 'screenshots', testDir: 'test/screenshots'},
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT} --no-background-build`,
    url: BASE_URL,
    timeout: 600_000,
    stdout: 'pipe',
  },
});
