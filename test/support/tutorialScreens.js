import { createResearchServer } from '../../dev/fakes/researchServer';
import { pressButton, pressControl } from './controls';
import { createDiary } from './diary';
import { renderApp } from './renderApp';
import { giveConsent } from './research';

export function createServerVideo({ id = 'first-entry', version = 'v1', ...overrides } = {}) {
  return {
    id,
    language: 'en',
    title: 'Your first entry',
    durationSec: 45,
    url: `https://research.invalid/media/${id}.${version}.mp4`,
    thumbnailUrl: `https://research.invalid/media/${id}.${version}.jpg`,
    ...overrides,
  };
}

/**
 * Launches an onboarded app. files.download is a spy, and publishVideos replaces the videos that
 * the server lists and serves.
 */
export async function launchWithVideos({ mode = 'documentation', videos, languageCode } = {}) {
  const tutorials = [];
  const researchServer = createResearchServer({ tutorials });
  const services = await createDiary({ researchServer, researchApi: researchServer.api });
  jest.spyOn(services.files, 'download');

  function publishVideos(nextVideos) {
    tutorials.splice(0, Infinity, ...nextVideos);
    nextVideos.forEach(({ url }) => services.files.remoteFiles.set(url, [1, 2, 3]));
  }

  publishVideos(videos ?? [createServerVideo()]);
  if (languageCode) services.locale.setLocale({ languageCode });
  if (mode === 'research') await giveConsent(services);
  await renderApp({ services });
  return { services, publishVideos };
}

export async function openTutorials() {
  await pressControl('tab', 'Settings');
  await pressButton('Tutorials');
}

export async function playTutorial(name = /^Your first entry/) {
  await pressButton(name);
  await pressButton('Play');
}

export function listTutorialRequests({ researchServer }) {
  return researchServer.requests.filter((request) => request.path === '/tutorials');
}
