// Records the tutorial videos from dev/dist. docs/tutorials.md describes the process.
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromium } from '../../e2e/support/environment';
import { publishVideos } from './publishVideos';
import { recordVideo } from './recordVideo';
import { startServers } from './startServers';
import { FINDINGS } from './storyboards/findings';
import { FIRST_ENTRY } from './storyboards/firstEntry';
import { MODULES } from './storyboards/modules';
import { REPORT } from './storyboards/report';
import { RESEARCH } from './storyboards/research';

const STORYBOARDS = [MODULES, FIRST_ENTRY, FINDINGS, REPORT, RESEARCH];
const LOCALES = { en: 'en-GB', de: 'de-DE' };

/** Continues after a failed language, so that one run reports every failure. */
async function recordStoryboard(storyboard, { browser, workDirectory }) {
  const results = [];
  for (const [language, locale] of Object.entries(LOCALES)) {
    const name = `${storyboard.id}.${language}`;
    const directory = path.join(workDirectory, name);
    await fs.mkdir(directory);
    try {
      const video = await recordVideo(storyboard, { browser, language, locale, directory });
      console.log(`${name}: ${video.durationSec} s`);
      results.push(video);
    } catch (error) {
      console.error(`${name} failed:`, error);
      results.push(null);
    }
  }
  return results;
}

async function recordTutorials() {
  const workDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'okapi-tutorials-'));
  const stopServers = await startServers(workDirectory);
  let browser;
  try {
    // Without a GPU, Chromium's emulation of one makes each screenshot slower.
    browser = await chromium.launch({ executablePath: findChromium(), args: ['--disable-gpu'] });
    const recordings = STORYBOARDS.map((storyboard) =>
      recordStoryboard(storyboard, { browser, workDirectory }),
    );
    const videos = (await Promise.all(recordings)).flat();
    if (videos.includes(null)) {
      throw new Error(`No file was replaced. The screenshots are in ${workDirectory}`);
    }
    await publishVideos(videos);
    await fs.rm(workDirectory, { recursive: true });
  } finally {
    stopServers();
    await browser?.close();
  }
}

recordTutorials().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
