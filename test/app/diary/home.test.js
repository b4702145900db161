import { act, fireEventAsync, screen } from '@testing-library/react-native';

import { listDates } from '../../../lib/dates';
import { pressButton, pressRadio } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { renderHome } from '../../support/diaryScreens';
import { storeFinding } from '../../support/findings';
import { flushPromises, setAppState } from '../../support/renderApp';

async function renderHomeAt(timestamp, entries) {
  const services = await createDiary({ entries });
  services.clock.setNow(timestamp);
  return renderHome(services);
}

const listHistoryDates = () => screen.getByTestId('history').props.data.map((day) => day.date);

test('a diary without entries shows the empty state and no streak', async () => {
  await renderHome(await createDiary());

  expect(screen.getByText('No entries yet. Tap + to record how you are today.')).toBeVisible();
  expect(screen.queryByText(/streak/)).toBeNull();
});

test.each([
  ['Record today', 'Date: Today, 14 Jan'],
  ['Tuesday, 12 January: Open', 'Date: Tue, 12 Jan'],
])('the button "%s" opens the editor with "%s"', async (buttonName, dateLabel) => {
  await renderHome(await createDiary());

  await pressButton(buttonName);

  expect(screen.getByRole('button', { name: dateLabel })).toBeVisible();
});

test('a draft is listed with its values', async () => {
  await renderHome(await createDiary());
  await pressButton('New entry');
  await pressRadio('Pain 4');

  await pressButton('Back');

  expect(screen.getByText('Today · Draft')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Today, 14 Jan 2027, Draft, Pain 4' })).toBeVisible();
});

test('the history is grouped by month, newest first', async () => {
  const dates = ['2026-12-30', '2027-01-02', '2027-01-03'];
  const entries = Object.fromEntries(dates.map((date) => [date, { pain: 1 }]));
  await renderHome(await createDiary({ entries }));

  const items = screen.getAllByRole(/heading|button/, { name: /^January$|^December 2026$|, Done/ });

  expect(items.map(({ props }) => props.accessibilityLabel ?? props.children)).toEqual([
    'January',
    'Sunday, 3 Jan 2027, Done, Pain 1',
    'Saturday, 2 Jan 2027, Done, Pain 1',
    'December 2026',
    'Wednesday, 30 Dec 2026, Done, Pain 1',
  ]);
});

test('the history loads one page, and the next at its end', async () => {
  const dates = listDates('2026-12-01', '2026-12-25');
  const entries = Object.fromEntries(dates.map((date) => [date, { pain: 1 }]));
  await renderHome(await createDiary({ entries }));
  expect(listHistoryDates().at(-1)).toBe('2026-12-06');

  await fireEventAsync(screen.getByTestId('history'), 'endReached');
  await flushPromises();

  expect(listHistoryDates()).toEqual([...dates].reverse());
});

test('a day is marked as an episode by a "Yes", a tally or a finding that touches it', async () => {
  const services = await createDiary({
    dailyItems: ['episode', 'brief_seizures'],
    entries: {
      '2027-01-13': { episode: true },
      '2027-01-12': { brief_seizures: 2 },
      '2027-01-11': { episode: false, brief_seizures: 0 },
      '2027-01-10': { episode: false },
    },
  });
  await storeFinding(services, {
    startAt: '2027-01-08T22:00:00+01:00',
    endAt: '2027-01-10T02:00:00+01:00',
  });
  await renderHome(services);

  const rows = screen.getAllByRole('button', { name: /Done, Episode(,|$)/ });

  expect(rows.map((row) => row.props.accessibilityLabel.split(',')[0])).toEqual([
    'Yesterday',
    'Tuesday',
    'Sunday',
  ]);
});

test('at 01:00 one tap opens yesterday if it has no entry', async () => {
  await renderHomeAt('2027-01-14T01:00:00+01:00');

  await pressButton(/Record yesterday/);

  expect(screen.getByRole('button', { name: 'Date: Yesterday, 13 Jan' })).toBeVisible();
});

test.each([
  ['at 01:00 when it has an entry', '2027-01-14T01:00:00+01:00', { '2027-01-13': { pain: 1 } }],
  ['from 05:00', '2027-01-14T05:00:00+01:00', {}],
])('yesterday is not offered %s', async (description, timestamp, entries) => {
  await renderHomeAt(timestamp, entries);

  expect(screen.queryByText('Record yesterday')).toBeNull();
});

test('today follows midnight while the app stays open', async () => {
  const services = await renderHomeAt('2027-01-14T23:59:00+01:00', { '2027-01-14': { pain: 1 } });

  services.clock.advanceMinutes(2);
  act(() => jest.advanceTimersByTime(15_000));
  await flushPromises();

  expect(screen.getByText('Today · Open')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Yesterday, 14 Jan 2027, Done/ })).toBeVisible();
});

test('after westward travel today moves back, and a stored date does not', async () => {
  const services = await renderHomeAt('2027-01-14T06:00:00+01:00', { '2027-01-14': { pain: 1 } });

  services.clock.setTimeZone('America/Los_Angeles');
  await setAppState(services, 'active');

  expect(screen.getByText('Wednesday, 13 January')).toBeVisible();
  expect(screen.getByRole('button', { name: /^Thursday, 14 Jan 2027, Done/ })).toBeVisible();
});
