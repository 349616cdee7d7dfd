import { defineConfig } from '@playwright/test';

import {
  apiPort,
  apiUrl,
  appPort,
  appUrl,
  databaseUrl,
  findChromium,
} from './e2e/support/environment';

const phoneViewport = { width: 390, height: 844 };
const smallPhoneViewport = { width: 320, height: 568 };

const screenshotProjects = ['en', 'hi'].flatMap((language) => [
  { name: `screenshots-${language}-390`, use: { locale: language } },
  {
    name: `screenshots-${language}-320`,
    use: { locale: language, viewport: smallPhoneViewport, hasLongNames: true },
  },
]);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '75%',
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: appUrl,
    viewport: phoneViewport,
    locale: 'en',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'flows', testMatch: '*.spec.ts' },
    { name: 'accessibility', testMatch: '*.screens.ts' },
    ...screenshotProjects.map((project) => ({ ...project, testMatch: '*.screens.ts' })),
  ],
  webServer: [
    {
      command:
        'CGO_ENABLED=0 go build -trimpath -o bin/ ./cmd/walkround ./dev && exec bin/dev -empty -reset',
      cwd: 'server',
      env: { DATABASE_URL: databaseUrl, HTTP_ADDRESS: `127.0.0.1:${apiPort}` },
      url: `${apiUrl}/readyz`,
      timeout: 600_000,
    },
    {
      command: `expo export --platform web --output-dir dist dev && exec expo serve dev/dist --port ${appPort}`,
      env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      url: appUrl,
      timeout: 600_000,
    },
  ],
});
