import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { renderHome, withinField } from '../../support/diaryScreens';
import { storeFindings } from '../../support/findings';

async function renderWithEpisodes(...episodes) {
  const services = await createDiary({ dailyItems: ['episode', 'brief_seizures', 'pain'] });
  await storeFindings(
    services,
    episodes.map((episode) => ({ type: 'episode', ...episode })),
  );
  await renderHome(services);
}

test('the episode module names the episodes of the day, and stays unanswered', async () => {
  await renderWithEpisodes(
    { startAt: '2027-01-13T23:00:00+01:00', endAt: '2027-01-14T01:00:00+01:00' },
    { startAt: '2027-01-14T08:00:00+01:00', episodeCount: 2 },
  );

  await pressButton('New entry');

  const hint = 'Episode recorded 3 times';
  expect(await screen.findByText('0 of 3 answered')).toBeOnTheScreen();
  expect(withinField('episode').getByText(hint)).toBeOnTheScreen();
  expect(withinField('brief_seizures').queryByText(hint)).toBeNull();
});

test("yesterday's episode is offered on Home, and absent from today's entry", async () => {
  await renderWithEpisodes({ startAt: '2027-01-13T23:50:00+01:00' });
  expect(
    await screen.findByRole('button', { name: /^Add details.*13 Jan, 23:50/ }),
  ).toBeOnTheScreen();

  await pressButton('New entry');

  expect(await screen.findByText('0 of 3 answered')).toBeOnTheScreen();
  expect(screen.queryByText(/Episode (already )?recorded/)).toBeNull();
});
