import { execFileSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const PORT = 8091;
const OWN_SERVER_URL = `http://127.0.0.1:${PORT}`;

const chromiumPath =
  process.env.CHROMIUM_PATH ??
  execFileSync('sh', ['-c', 'command -v chromium || command -v chromium-browser'], {
    encoding: 'utf8',
  }).trim();

export default defineConfig({
  outputDir: 'build/playwright',
  reporter: 'line',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    // PREVIEW_URL selects a preview that is already running.
    baseURL: process.env.PREVIEW_URL ?? OWN_SERVER_URL,
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    launchOptions: {
      executablePath: chromiumPath,
      args: ['--disable-quic', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: { deviceScaleFactor: 2, contextOptions: { reducedMotion: 'reduce' } },
    },
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npm run dev -- --port ${PORT}`,
        url: `${OWN_SERVER_URL}/dev/preview/index.bundle?platform=web&dev=true`,
        timeout: 600_000,
      },
});
