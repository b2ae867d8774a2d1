const { defineConfig } = require('@playwright/test');
const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

const API_PORT = Number(process.env.E2E_PORT ?? 8090);
const PREVIEW_PORT = API_PORT + 1;
const SMTP_PORT = API_PORT + 2;

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgres://postgres@localhost/eavemark');
databaseUrl.pathname += '_e2e';

const env = { API_PORT, PREVIEW_PORT, SMTP_PORT, E2E_DATABASE_URL: databaseUrl.href };

/** Returns undefined without a system Chromium, which selects Playwright's own. */
function findChromium() {
  const candidates = process.env.PATH.split(delimiter).map(directory =>
    join(directory, 'chromium'),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

module.exports = defineConfig({
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    ...['en', 'es'].map(locale => ({
      name: `screenshots-${locale}`,
      testDir: 'e2e/screenshots',
      use: { locale, contextOptions: { reducedMotion: 'reduce' } },
    })),
  ],
  // The tests share one server, whose clock some of them advance.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  metadata: { smtpPort: SMTP_PORT },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: 'npm run dev:server -- --reset-database --database-url "$E2E_DATABASE_URL"',
      env,
      wait: { stdout: /API ready at/ },
      timeout: 30 * 60_000,
    },
    {
      command:
        'npx vite build --config dev/preview/vite.config.mjs --logLevel error && npx vite preview --config dev/preview/vite.config.mjs',
      env,
      port: PREVIEW_PORT,
      timeout: 5 * 60_000,
    },
  ],
});
