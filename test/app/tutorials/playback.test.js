import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/controls';
import { flushPromises, restartApp } from '../../support/renderApp';
import { setConnected } from '../../support/researchScreens';
import {
  createServerVideo,
  launchWithVideos,
  listTutorialRequests,
  openTutorials,
  playTutorial,
} from '../../support/tutorialScreens';

const OFFLINE_TITLE = 'Video needs an internet connection.';
const SERVER_TITLE = 'Okapi’s server is not answering properly.';
const FIRST_VERSION_NAME = 'first-entry.en.first-entry_v1_mp4.mp4';
const SECOND_VERSION_NAME = 'first-entry.en.first-entry_v2_mp4.mp4';

async function findPlayingFileName() {
  const player = await screen.findByTestId('video-player');
  return player.props.uri.replace('file:///cache/videos/', '');
}

async function listVideoFiles({ files }) {
  return (await files.list('videos')).filter((name) => name.endsWith('.mp4'));
}

test('a watched video plays again offline after a restart, without a request', async () => {
  const { services } = await launchWithVideos();
  await openTutorials();
  await playTutorial();
  expect(await findPlayingFileName()).toBe(FIRST_VERSION_NAME);
  await setConnected(services, false);

  await restartApp(services);
  await openTutorials();
  await playTutorial('Your first entry, 45 seconds, Plays offline');

  expect(await findPlayingFileName()).toBe(FIRST_VERSION_NAME);
  expect(listTutorialRequests(services)).toHaveLength(1);
  expect(services.files.download).toHaveBeenCalledTimes(1);
});

test('Try again plays the video after reconnecting', async () => {
  const { services } = await launchWithVideos();
  await setConnected(services, false);
  await openTutorials();
  await pressButton(/^Your first entry/);
  await pressButton('Try again');
  expect(await screen.findByText(OFFLINE_TITLE)).toBeOnTheScreen();

  await setConnected(services, true);
  await pressButton('Try again');

  expect(await findPlayingFileName()).toBe(FIRST_VERSION_NAME);
});

test.each([{ type: 'refuse', status: 503 }, { type: 'loseRequest' }])(
  'the server fault $type is not reported as offline',
  async (fault) => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { services } = await launchWithVideos();
    services.researchServer.addFaults(fault);
    await openTutorials();

    await playTutorial();

    expect(await screen.findByText(SERVER_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
  },
);

test('a video that the server does not list is reported as unavailable', async () => {
  await launchWithVideos({ videos: [] });
  await openTutorials();

  await playTutorial();

  expect(await screen.findByText('This video is not available right now.')).toBeOnTheScreen();
});

test('a full disk is reported as a failed download', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services } = await launchWithVideos();
  await openTutorials();
  services.files.failWrites();

  await playTutorial();

  expect(await screen.findByText('The download did not finish.')).toBeOnTheScreen();
});

test('a connection lost during the download is reported as offline', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services } = await launchWithVideos();
  services.files.download.mockImplementationOnce(async () => {
    services.connectivity.setConnected(false);
    throw new Error('ECONNRESET');
  });
  await openTutorials();

  await playTutorial();

  expect(await screen.findByText(OFFLINE_TITLE)).toBeOnTheScreen();
});

test('a second press during loading starts no second download', async () => {
  const { services } = await launchWithVideos();
  let releaseResponse;
  const waitForRelease = () => new Promise((resolve) => (releaseResponse = resolve));
  services.researchServer.addFaults({ type: 'delayResponse', waitForRelease });
  await openTutorials();
  await playTutorial();

  await pressButton('Loading the video');
  await act(async () => releaseResponse());

  expect(await findPlayingFileName()).toBe(FIRST_VERSION_NAME);
  expect(services.files.download).toHaveBeenCalledTimes(1);
});

test('a file that cannot be played is downloaded again on retry', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services } = await launchWithVideos();
  await openTutorials();
  await playTutorial();

  fireEvent(await screen.findByTestId('video-player'), 'error', { message: 'Invalid data' });
  await flushPromises();
  expect(screen.getByText('The video could not be played.')).toBeOnTheScreen();
  await pressButton('Try again');

  expect(await findPlayingFileName()).toBe(FIRST_VERSION_NAME);
  expect(services.files.download).toHaveBeenCalledTimes(2);
});

describe('after the server publishes a new version of a watched video', () => {
  async function reopenAfterUpdate() {
    const { services, publishVideos } = await launchWithVideos({ mode: 'research' });
    await openTutorials();
    await playTutorial();
    publishVideos([createServerVideo({ version: 'v2' })]);
    await restartApp(services);
    await openTutorials();
    return services;
  }

  test('the new version replaces the cached file', async () => {
    const services = await reopenAfterUpdate();

    await playTutorial();

    expect(await findPlayingFileName()).toBe(SECOND_VERSION_NAME);
    expect(await listVideoFiles(services)).toEqual([SECOND_VERSION_NAME]);
  });

  test('the cached version still plays offline', async () => {
    const services = await reopenAfterUpdate();
    await setConnected(services, false);

    await playTutorial();

    expect(await findPlayingFileName()).toBe(FIRST_VERSION_NAME);
  });
});
