const fs = require('node:fs');
const path = require('node:path');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** Returns CHROMIUM_PATH, or the first Chromium on PATH. */
function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(fs.existsSync);
  if (!executablePath) {
    throw new Error(`PATH has none of ${CHROMIUM_NAMES.join(', ')}; set CHROMIUM_PATH`);
  }
  return executablePath;
}

/** Returns E2E_DATABASE_URL, or the database okapi_e2e on the server of DATABASE_URL. */
function getDatabaseUrl({ E2E_DATABASE_URL, DATABASE_URL }) {
  const url = new URL(DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432');
  url.pathname = '/okapi_e2e';
  return E2E_DATABASE_URL ?? url.href;
}

const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8091);
const API_PORT = Number(process.env.E2E_API_PORT ?? 3091);

module.exports = {
  findChromium,
  PREVIEW_PORT,
  API_PORT,
  API_URL: `http://localhost:${API_PORT}`,
  DATABASE_URL: getDatabaseUrl(process.env),
};
