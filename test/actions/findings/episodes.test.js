import { endEpisode, startEpisode } from '../../../actions/findings/episodes';
import { createTestDiary } from '../../support/createTestDiary';

test('startEpisode returns the episode that started a second ago', async () => {
  const services = await createTestDiary();
  const episode = await startEpisode(services, 'Seizure');
  services.clock.setNow('2027-01-14T10:00:01+01:00');

  expect(await startEpisode(services, 'Seizure')).toEqual(episode);
});

test('endEpisode records the end with the offset of the current time zone', async () => {
  const services = await createTestDiary();
  const { id } = await startEpisode(services, 'Attack');
  services.clock.advanceMinutes(120);
  services.clock.setTimeZone('America/New_York');

  expect(await endEpisode(services, id)).toMatchObject({
    startAt: '2027-01-14T10:00:00+01:00',
    endAt: '2027-01-14T06:00:00-05:00',
  });
});

test('endEpisode never ends before the start when the clock was set back', async () => {
  const services = await createTestDiary();
  const { id } = await startEpisode(services, 'Attack');
  services.clock.advanceMinutes(-5);

  expect((await endEpisode(services, id)).endAt).toBe('2027-01-14T10:00:00+01:00');
});

test('a repeated endEpisode keeps the first end', async () => {
  const services = await createTestDiary();
  const { id } = await startEpisode(services, 'Attack');
  await endEpisode(services, id);
  services.clock.advanceMinutes(1);

  expect((await endEpisode(services, id)).endAt).toBe('2027-01-14T10:00:00+01:00');
});
