const { defineConfig } = require('@playwright/test');

const {
  API_PORT,
  API_URL,
  DATABASE_URL,
  findChromium,
  PREVIEW_PORT,
} = require('./e2e/support/environment');

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    launchOptions: { executablePath: findChromium() },
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    trace: 'retain-on-failure',
  },
  webServer: [
    { command: `node scripts/serve-preview.mjs ${PREVIEW_PORT}`, port: PREVIEW_PORT },
    {
      command: 'npm run dev --prefix server',
      url: `${API_URL}/health`,
      env: {
        DATABASE_URL,
        PORT: String(API_PORT),
        CORS_ORIGINS: `http://localhost:${PREVIEW_PORT}`,
        LOG_LEVEL: 'warn',
      },
    },
  ],
});
