import { fireEventAsync, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { addDays } from '../../../lib/dates';
import { enterText, pressButton, pressControl } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { storeDraft, storeEntry } from '../../support/entries';
import { storeFinding } from '../../support/findings';
import { flushPromises, renderApp } from '../../support/renderApp';

let services;

async function openSearch(tabName = 'Diary') {
  await renderApp({ services });
  await pressControl('tab', tabName);
  await pressButton(/^Search/);
}

beforeEach(async () => {
  services = await createDiary();
  await storeEntry(services, '2027-01-10', { pain: 4 }, 'Starke Übelkeit');
  await storeFinding(services, {
    type: 'visit',
    title: 'Rheumatology',
    description: 'Asked about fever',
  });
});

test('an empty search shows the prompt', async () => {
  await openSearch();

  expect(screen.getByRole('heading', { name: 'What are you looking for?' })).toBeOnTheScreen();
});

test('a result highlights its match', async () => {
  await openSearch();

  await enterText('Search', 'übel');

  expect(screen.getByText('Übel')).toHaveStyle({ fontWeight: '700' });
});

test('an entry result opens that entry', async () => {
  await openSearch();
  await enterText('Search', 'übel');

  await pressButton(/Starke Übelkeit/);

  expect(await screen.findByRole('radio', { name: 'Pain 4' })).toBeChecked();
});

test('a draft result says that it is a draft and opens it', async () => {
  await storeDraft(services, '2027-01-11', { pain: 7 }, 'Dizzy');
  await openSearch();
  await enterText('Search', 'dizzy');

  await pressButton(/Draft of a diary entry/);

  expect(await screen.findByRole('radio', { name: 'Pain 7' })).toBeChecked();
});

test('a finding result opens that finding', async () => {
  await openSearch('Findings');
  await enterText('Search', 'FEVER');

  await pressButton(/Asked about fever/);

  expect(await screen.findByDisplayValue('Rheumatology')).toBeOnTheScreen();
});

test('a search without a match names the query', async () => {
  await openSearch();

  await enterText('Search', 'zebra');

  expect(screen.getByText(/No match for “zebra”/)).toBeOnTheScreen();
});

test('"Search everything" widens a search of the findings', async () => {
  await openSearch('Findings');
  await enterText('Search', 'übel');

  await pressButton('Search everything');

  expect(screen.getByRole('button', { name: /Starke Übelkeit/ })).toBeOnTheScreen();
});

test('a failed search can be tried again', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  await openSearch();
  services.databaseFaults.shouldFailReads = true;
  await enterText('Search', 'übel');
  services.databaseFaults.shouldFailReads = false;

  await pressButton('Try again');

  expect(screen.getByRole('button', { name: /Starke Übelkeit/ })).toBeOnTheScreen();
});

test('reaching the end of the results loads the next page', async () => {
  for (let dayIndex = 0; dayIndex < 25; dayIndex += 1) {
    await storeEntry(services, addDays('2026-11-01', dayIndex), { pain: 1 }, 'Tired');
  }
  await openSearch();
  await enterText('Search', 'tired');
  const getResultList = () => screen.UNSAFE_getAllByType(FlatList).at(-1);
  expect(getResultList().props.data).toHaveLength(20);

  await fireEventAsync(getResultList(), 'endReached');
  await flushPromises();

  expect(getResultList().props.data).toHaveLength(25);
});
