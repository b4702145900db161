import { spawn } from 'node:child_process';
import fs from 'node:fs/promises';
import path from 'node:path';

import { expect } from '@playwright/test';

import { API_PORT, API_URL, DATABASE_URL, PREVIEW_PORT } from '../../e2e/support/environment';

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

const isResponding = (url) =>
  fetch(url).then(
    (response) => response.ok,
    () => false,
  );

/** Starts the preview and the research server. Returns a function that stops both. */
export async function startServers(workDirectory) {
  const urls = [PREVIEW_URL, `${API_URL}/health`];
  for (const url of urls) {
    if (await isResponding(url)) {
      throw new Error(`url ${url} is in use; set E2E_PREVIEW_PORT and E2E_API_PORT`);
    }
  }

  // The server refuses to start if its manifest names a missing file.
  await fs.writeFile(path.join(workDirectory, 'tutorials.json'), '[]');
  const env = {
    ...process.env,
    DATABASE_URL,
    PORT: String(API_PORT),
    CORS_ORIGINS: PREVIEW_URL,
    MEDIA_DIRECTORY: workDirectory,
    LOG_LEVEL: 'warn',
  };
  const stdio = ['ignore', 'ignore', 'inherit'];
  const children = [
    spawn(process.execPath, ['scripts/serve-preview.mjs', PREVIEW_PORT], { stdio }),
    spawn(process.execPath, ['src/commands/dev.js'], { cwd: 'server', env, stdio: 'inherit' }),
  ];
  const stopServers = () => children.forEach((child) => child.kill());

  try {
    for (const url of urls) {
      await expect.poll(() => isResponding(url), { message: url, timeout: 60_000 }).toBe(true);
    }
  } catch (error) {
    stopServers();
    throw error;
  }
  return stopServers;
}
