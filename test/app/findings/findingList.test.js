import { fireEventAsync, screen } from '@testing-library/react-native';

import { addDays } from '../../../lib/dates';
import { pressButton, pressControl, pressRadio } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { createLabValue } from '../../support/findings';
import { openFindingsTab } from '../../support/findingScreens';
import { flushPromises, renderApp } from '../../support/renderApp';

const FINDINGS = [
  { title: 'Ultrasound', type: 'imaging', startAt: '2026-12-15T11:00:00+01:00' },
  {
    title: 'Fever',
    type: 'episode',
    startAt: '2027-01-12T06:40:00+01:00',
    endAt: '2027-01-12T20:40:00+01:00',
    severity: 0,
  },
  { title: 'Check-up', startAt: '2027-01-08T08:30:00+01:00' },
];

function listTexts(pattern) {
  return screen.queryAllByText(pattern).map((element) => element.props.children);
}

test('an empty list says that no findings are recorded', async () => {
  await openFindingsTab(await createDiary());

  expect(screen.getByText('No findings recorded.')).toBeOnTheScreen();
});

test('findings are listed newest first under their months', async () => {
  await openFindingsTab(await createDiary({ findings: FINDINGS }));

  expect(listTexts(/^(January|December 2026|Fever|Check-up|Ultrasound)$/)).toEqual([
    'January',
    'Fever',
    'Check-up',
    'December 2026',
    'Ultrasound',
  ]);
});

test('a row shows the duration and a severity of 0', async () => {
  await openFindingsTab(await createDiary({ findings: FINDINGS }));

  const name = 'Fever, Episode, 12 Jan, 06:40 · lasted 14 h, Severity 0';
  expect(screen.getByRole('button', { name })).toBeOnTheScreen();
});

test('a row shows two out-of-range values and counts the others', async () => {
  const labValues = [
    createLabValue({ id: 'inside', name: 'SAA', value: 3 }),
    ...['CRP', 'ALT', 'AST'].map((name) => createLabValue({ id: name, name })),
  ];
  await openFindingsTab(await createDiary({ findings: [{ labValues }] }));

  expect(listTexts(/range$/)).toEqual([
    'CRP 12\u00A0mg/L · Above range',
    'ALT 12\u00A0mg/L · Above range',
    '1 more out of range',
  ]);
});

test('a filter chip keeps only the findings of its type', async () => {
  await openFindingsTab(await createDiary({ findings: FINDINGS }));

  await pressRadio('Imaging');

  expect(listTexts(/^(Fever|Check-up|Ultrasound)$/)).toEqual(['Ultrasound']);
});

test('a filter without matches offers all findings', async () => {
  await openFindingsTab(await createDiary({ findings: FINDINGS }));
  await pressRadio('Lab result');
  expect(screen.getByText('No lab results recorded.')).toBeOnTheScreen();

  await pressButton('Show all findings');

  expect(screen.getByText('Fever')).toBeOnTheScreen();
});

test('a new finding takes the type of the selected filter', async () => {
  await openFindingsTab(await createDiary({ findings: FINDINGS }));
  await pressRadio('Imaging');

  await pressButton('Add a finding');

  expect(screen.getByRole('button', { name: 'MRI' })).toBeOnTheScreen();
});

test('the next page loads at the end of the list', async () => {
  const findings = Array.from({ length: 25 }, (_, index) => ({
    startAt: `${addDays('2027-01-12', -index)}T08:00:00+01:00`,
  }));
  await openFindingsTab(await createDiary({ findings }));
  expect(screen.getByTestId('finding-list').props.data).toHaveLength(20);

  await fireEventAsync(screen.getByTestId('finding-list'), 'endReached');
  await flushPromises();

  expect(screen.getByTestId('finding-list').props.data).toHaveLength(25);
});

test('a failed read can be retried', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await createDiary({ findings: FINDINGS });
  await renderApp({ services });
  services.databaseFaults.shouldFailReads = true;
  await pressControl('tab', 'Findings');
  services.databaseFaults.shouldFailReads = false;

  await pressButton('Try again');

  expect(screen.getByText('Fever')).toBeOnTheScreen();
});

test('the header button opens the search in findings', async () => {
  await openFindingsTab(await createDiary({ findings: FINDINGS }));

  await pressButton('Search findings');

  expect(screen.getByRole('radio', { name: 'Findings' })).toBeChecked();
});
