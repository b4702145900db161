import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../support/controls';
import { restartApp } from '../../support/renderApp';
import { setConnected } from '../../support/researchScreens';
import {
  createServerVideo,
  launchWithVideos,
  listTutorialRequests,
  openTutorials,
  playTutorial,
} from '../../support/tutorialScreens';

const NEW_VIDEO = createServerVideo({ id: 'backup', title: 'Making a backup', durationSec: 33 });

const listRows = () => screen.getAllByRole('button', { name: /\d seconds/ });

function listRemoteThumbnailUrls() {
  return screen
    .getAllByTestId('thumbnail', { includeHiddenElements: true })
    .flatMap((image) => image.props.source)
    .map((source) => source?.uri)
    .filter((uri) => uri?.startsWith('http'));
}

describe('documentation mode', () => {
  test('shows the shipped list and the steps without any request', async () => {
    const { services } = await launchWithVideos();

    await openTutorials();
    expect(listRows()).toHaveLength(5);
    await pressButton(/^Setting up modules/);

    expect(screen.getByText(/contacts its server only when you press Play/)).toBeOnTheScreen();
    expect(screen.getByText(/Open “Settings”, then “Modules”\./)).toBeOnTheScreen();
    expect(services.researchServer.requests).toEqual([]);
    expect(services.files.download).not.toHaveBeenCalled();
    expect(listRemoteThumbnailUrls()).toEqual([]);
  });

  test('Play refreshes the list, and a new video gets no remote thumbnail', async () => {
    const { services } = await launchWithVideos({ videos: [createServerVideo(), NEW_VIDEO] });
    await openTutorials();

    await playTutorial();
    await pressButton('Back');

    expect(await screen.findByLabelText('Making a backup, 33 seconds')).toBeOnTheScreen();
    expect(listTutorialRequests(services)).toHaveLength(1);
    expect(listRemoteThumbnailUrls()).toEqual([]);
  });

  test('reconnecting makes no request', async () => {
    const { services } = await launchWithVideos();
    await setConnected(services, false);
    await openTutorials();
    await pressButton(/^Your first entry/);
    await screen.findByText('Video needs an internet connection.');

    await setConnected(services, true);

    expect(services.researchServer.requests).toEqual([]);
  });
});

describe('research mode', () => {
  test('opening refreshes the list without the participant ID', async () => {
    const videos = [createServerVideo({ durationSec: 59 }), NEW_VIDEO];
    const { services } = await launchWithVideos({ mode: 'research', videos });

    await openTutorials();

    expect(await screen.findByLabelText('Your first entry, 59 seconds')).toBeOnTheScreen();
    expect(listRows()).toHaveLength(6);
    expect(listRemoteThumbnailUrls()).toEqual(['https://research.invalid/media/backup.v1.jpg']);
    expect(listTutorialRequests(services)).toEqual([
      { method: 'get', path: '/tutorials', query: { language: 'en' } },
    ]);
    expect(services.files.download).not.toHaveBeenCalled();
  });

  test('a failed refresh leaves the shipped list', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { services } = await launchWithVideos({ mode: 'research' });
    services.researchServer.addFaults({ type: 'refuse', status: 500 });

    await openTutorials();

    expect(listTutorialRequests(services)).toHaveLength(1);
    expect(listRows()).toHaveLength(5);
  });

  test('a malformed list is ignored', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await launchWithVideos({ mode: 'research', videos: [{ ...NEW_VIDEO, title: {} }] });

    await openTutorials();

    expect(listRows()).toHaveLength(5);
  });

  test('a watched video that is newer than the app plays offline after a restart', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    const { services } = await launchWithVideos({ mode: 'research', videos: [NEW_VIDEO] });
    await openTutorials();
    await playTutorial(/^Making a backup/);
    services.researchServer.setOffline(true);
    await setConnected(services, false);

    await restartApp(services);
    await openTutorials();
    await playTutorial('Making a backup, 33 seconds, Plays offline');

    expect(await screen.findByTestId('video-player')).toBeOnTheScreen();
  });
});

test('a damaged cached list leaves the shipped list', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { services } = await launchWithVideos();
  await services.files.writeText('videos', 'list-en.json', '[{"id":');

  await openTutorials();

  expect(listRows()).toHaveLength(5);
});

test('German shows German steps and plays the German video', async () => {
  const germanVideo = createServerVideo({ language: 'de', version: 'de' });
  await launchWithVideos({ languageCode: 'de', videos: [createServerVideo(), germanVideo] });
  await pressControl('tab', 'Einstellungen');
  await pressButton('Anleitungen');

  await pressButton(/^Dein erster Eintrag/);
  await pressButton('Abspielen');

  expect((await screen.findByTestId('video-player')).props.uri).toBe(
    'file:///cache/videos/first-entry.de.first-entry_de_mp4.mp4',
  );
  expect(screen.getByText('Tippe im „Tagebuch“ auf „Neuer Eintrag“.')).toBeOnTheScreen();
});
