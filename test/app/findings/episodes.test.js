import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { readFindings } from '../../support/findings';
import { flushPromises, renderApp, restartApp } from '../../support/renderApp';
import { pickDateTime, pressDialogButton } from '../../support/systemUi';

const STALE_EPISODE = {
  type: 'episode',
  title: 'Seizure',
  startAt: '2027-01-10T07:00:00+01:00',
  isOngoing: true,
};

async function openHome(findings) {
  const services = await createDiary({ conditionCode: 'dravet_syndrome', findings });
  await renderApp({ services });
  return services;
}

async function startEpisodeOnHome() {
  const services = await openHome();
  await pressButton('Start');
  services.clock.setNow('2027-01-14T10:00:01+01:00');
  return services;
}

async function answerAnotherOne(answer) {
  await pressButton('Another one');
  await pressDialogButton(answer);
}

test('one tap on Home stores an episode titled with the word of the condition', async () => {
  const services = await startEpisodeOnHome();

  expect(await readFindings(services)).toMatchObject([
    { type: 'episode', title: 'Seizure', startAt: '2027-01-14T10:00:00+01:00', isOngoing: true },
  ]);
});

test('a double tap on Start stores one episode', async () => {
  const services = await openHome();
  const startButton = await screen.findByRole('button', { name: 'Start' });

  fireEvent.press(startButton);
  fireEvent.press(startButton);
  await flushPromises();

  expect(await readFindings(services)).toHaveLength(1);
});

test.each(['Ended', 'Undo'])(
  'the second tap of a double tap on Start does not press %s',
  async (name) => {
    const services = await openHome();
    await pressButton('Start');
    services.clock.setNow('2027-01-14T10:00:00.300+01:00');

    await pressButton(name);

    expect(await readFindings(services)).toMatchObject([{ isOngoing: true }]);
  },
);

test('the second tap of a double tap on Ended does not press Start', async () => {
  const services = await startEpisodeOnHome();
  services.clock.advanceMinutes(5);
  await pressButton('Ended');

  await pressButton('Start');

  expect(await readFindings(services)).toMatchObject([{ isOngoing: false }]);
});

test('an Undo that was ignored as a double tap stays on offer', async () => {
  await openHome();
  await pressButton('Start');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

test('Undo removes the started episode', async () => {
  const services = await startEpisodeOnHome();

  await pressButton('Undo');

  expect(await readFindings(services)).toEqual([]);
});

test('a failed start shows a message', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await openHome();
  services.databaseFaults.shouldFailWrites = true;

  await pressButton('Start');

  expect(screen.getByText('That could not be saved')).toBeOnTheScreen();
});

test('the elapsed time follows the clock to the second', async () => {
  const services = await startEpisodeOnHome();

  services.clock.setNow('2027-01-14T10:00:07+01:00');

  expect(await screen.findByText('0:07')).toBeOnTheScreen();
});

test('the ongoing card survives a restart', async () => {
  const services = await startEpisodeOnHome();
  services.clock.setNow('2027-01-14T11:02:05+01:00');

  await restartApp(services);

  expect(await screen.findByText('1:02:05')).toBeOnTheScreen();
});

test('Ended stores the end to the second and offers the details', async () => {
  const services = await startEpisodeOnHome();
  services.clock.setNow('2027-01-14T10:00:40+01:00');

  await pressButton('Ended');

  expect(await readFindings(services)).toMatchObject([
    { endAt: '2027-01-14T10:00:40+01:00', isOngoing: false },
  ]);
  expect(screen.getByRole('button', { name: /^Add details.*lasted 40 s$/ })).toBeOnTheScreen();
});

test('Undo after Ended resumes the episode', async () => {
  const services = await startEpisodeOnHome();
  await pressButton('Ended');
  services.clock.setNow('2027-01-14T10:00:02+01:00');

  await pressButton('Undo');

  expect(await readFindings(services)).toMatchObject([{ endAt: null, isOngoing: true }]);
});

test('Home counts the episodes of today', async () => {
  const services = await openHome();

  for (const minuteCount of [1, 90, 1]) {
    await pressButton('Start');
    services.clock.advanceMinutes(minuteCount);
    await pressButton('Ended');
    services.clock.advanceMinutes(1);
  }

  expect(screen.getByText('3 today')).toBeOnTheScreen();
});

test('another episode can be counted into the ongoing one', async () => {
  const services = await startEpisodeOnHome();

  await answerAnotherOne('Count with this one');

  expect(await readFindings(services)).toMatchObject([{ episodeCount: 2 }]);
});

test('another episode can start while one is ongoing', async () => {
  const services = await startEpisodeOnHome();
  services.clock.advanceMinutes(30);

  await answerAnotherOne('Start a new one');

  expect(await readFindings(services)).toHaveLength(2);
});

test('Start stays available beside the question about an episode left open for days', async () => {
  await openHome([STALE_EPISODE]);

  expect(await screen.findByText('Seizure: still going?')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

test('"Still going" brings the ongoing card back', async () => {
  await openHome([STALE_EPISODE]);

  await pressButton('Still going');

  expect(screen.getByText('99:00:00')).toBeOnTheScreen();
});

test('the second tap of a double tap on "Still going" does not press Ended', async () => {
  const services = await openHome([STALE_EPISODE]);
  await pressButton('Still going');

  await pressButton('Ended');

  expect(await readFindings(services)).toMatchObject([{ isOngoing: true }]);
});

test('an episode left open can end at an unknown time', async () => {
  const services = await openHome([STALE_EPISODE]);

  await pressButton('Over, end not known');

  expect(await readFindings(services)).toMatchObject([{ endAt: null, isOngoing: false }]);
});

test('the end of an episode left open can be entered', async () => {
  const services = await openHome([STALE_EPISODE]);

  await pressButton('Enter the end');
  await pressButton(/^End date/);
  await pickDateTime('2027-01-11');
  await pressButton('Save');

  expect(await readFindings(services)).toMatchObject([
    { endAt: '2027-01-11T10:00:00+01:00', isOngoing: false },
  ]);
});

test('"Medicine taken" opens the dose editor and withdraws Undo', async () => {
  await startEpisodeOnHome();

  await pressButton('Medicine taken');

  expect(screen.getByRole('heading', { name: 'Medicine taken' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});
