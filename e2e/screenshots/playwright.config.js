const { defineConfig } = require('@playwright/test');

const baseConfig = require('../../playwright.config');

const [previewServer] = baseConfig.webServer;

module.exports = defineConfig({
  ...baseConfig,
  testDir: '.',
  outputDir: '../../test-results',
  fullyParallel: true,
  timeout: 0,
  use: { ...baseConfig.use, actionTimeout: 60_000, trace: 'off' },
  projects: [
    { name: 'catalog', testMatch: 'catalog.capture.js' },
    { name: 'readme', testMatch: 'readme.capture.js', use: { deviceScaleFactor: 2 } },
  ],
  webServer: { ...previewServer, cwd: '../..', reuseExistingServer: true },
});
