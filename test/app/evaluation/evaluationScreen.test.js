import { fireEventAsync, screen } from '@testing-library/react-native';

import { upsertDraft } from '../../../db/entryDrafts';
import { saveTemplate } from '../../../dev/scenarios/saveTemplate';
import { pressButton, pressRadio } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { storeEntry } from '../../support/entries';
import { openEvaluationTab } from '../../support/evaluationScreens';
import { storeFinding } from '../../support/findings';
import { readTemplate } from '../../support/modules';
import { pickDateTime } from '../../support/systemUi';

/** Pain was 9 on 1 January, 5 on the 12th and 7 on the 14th. */
async function createPainDiary() {
  const services = await createDiary();
  await storeEntry(services, '2027-01-01', { pain: 9 });
  await storeEntry(services, '2027-01-12', { pain: 5 });
  await storeEntry(services, '2027-01-14', { pain: 7 });
  return services;
}

const findPainChart = () => screen.findByRole('button', { name: /^Chart of Pain/ });

async function setRangeBound(label, date) {
  await pressButton(new RegExp(`^${label}`));
  await pickDateTime(date);
}

test('an empty period says so and offers no export', async () => {
  await openEvaluationTab(await createDiary());

  expect(await screen.findByText('Not enough data in this period.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});

test('the default period is 30 days', async () => {
  await openEvaluationTab(await createPainDiary());

  expect(await screen.findByText('3 of 30 days recorded')).toBeOnTheScreen();
  expect(screen.getByText('Min 5 · max 9 · 3 days')).toBeOnTheScreen();
});

test('"7 days" leaves out older entries', async () => {
  await openEvaluationTab(await createPainDiary());

  await pressRadio('7 days');

  expect(await findPainChart()).toHaveAccessibleName(
    'Chart of Pain: average 6 · Min 5 · max 7 · 2 days',
  );
});

test('a custom range that ends before it starts is refused', async () => {
  await openEvaluationTab(await createPainDiary());
  await pressRadio('Custom');

  await setRangeBound('To', '2026-12-01');

  expect(await screen.findByText('The period cannot end before it starts.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Export PDF' })).toBeNull();
});

test('a custom range includes both of its dates', async () => {
  await openEvaluationTab(await createPainDiary());
  await pressRadio('Custom');

  await setRangeBound('From', '2027-01-01');
  await setRangeBound('To', '2027-01-12');

  expect(await screen.findByText('2 of 12 days recorded')).toBeOnTheScreen();
});

test('"Since the last doctor visit" ignores the visits of today and later', async () => {
  const services = await createPainDiary();
  for (const date of ['2026-11-02', '2027-01-05', '2027-01-14', '2027-02-01']) {
    await storeFinding(services, { id: date, type: 'visit', startAt: `${date}T09:00:00+01:00` });
  }
  await openEvaluationTab(services);

  await pressRadio('Custom');
  await pressRadio('Since the last doctor visit');

  expect(await screen.findByText('5 Jan – 14 Jan')).toBeOnTheScreen();
});

test('a tap on a chart shows the value of the nearest day', async () => {
  await openEvaluationTab(await createPainDiary());
  const chart = await findPainChart();

  await fireEventAsync(chart, 'startShouldSetResponderCapture', {
    nativeEvent: { locationX: 0, locationY: 50 },
  });
  await fireEventAsync.press(chart);

  expect(screen.getByText('1 Jan 2027: 9')).toBeOnTheScreen();
});

test('without a touch, the values can be stepped through from the latest', async () => {
  await openEvaluationTab(await createPainDiary());
  await fireEventAsync.press(await findPainChart());

  await pressButton('Previous value');

  expect(screen.getByText('12 Jan 2027: 5')).toBeOnTheScreen();
});

test('an archived module keeps its chart', async () => {
  const services = await createPainDiary();
  await saveTemplate(services, 'daily', ['mood']);

  await openEvaluationTab(services);

  expect(await screen.findByText('Min 5 · max 9 · 3 days · archived')).toBeOnTheScreen();
});

test('yes/no answers are counted', async () => {
  const services = await createDiary();
  await storeEntry(services, '2027-01-13', { medication_taken: false });

  await openEvaluationTab(services);

  expect(await screen.findByRole('img', { name: 'Medication taken, No: 1' })).toBeOnTheScreen();
});

test('a text module lists three answers and more on request', async () => {
  const services = await createDiary({ dailyItems: ['free_note'] });
  for (const day of [10, 11, 12, 13]) {
    await storeEntry(services, `2027-01-${day}`, { free_note: `Note ${day}` });
  }
  await openEvaluationTab(services);

  await pressButton('Show 1 more');

  expect(screen.getByText('Note 10')).toBeOnTheScreen();
});

test('a draft that was never saved is mentioned', async () => {
  const services = await createPainDiary();
  const { id: templateVersionId } = await readTemplate(services);
  const draft = {
    date: '2027-01-13',
    templateVersionId,
    inputs: {},
    note: 'Tired',
    updatedAt: '2027-01-13T20:00:00+01:00',
  };
  await services.database.write((connection) => upsertDraft(connection, draft));

  await openEvaluationTab(services);

  expect(await screen.findByText('1 draft is not counted until you save it.')).toBeOnTheScreen();
});

test('the preceding period is shown with its recorded days', async () => {
  const services = await createPainDiary();
  await storeFinding(services);
  await openEvaluationTab(services);

  await pressRadio('7 days');

  expect(
    await screen.findByText('Before: 1 Jan 2027 – 7 Jan 2027, 1 of 7 days recorded'),
  ).toBeOnTheScreen();
});

test('a finding of the timeline opens its editor', async () => {
  const services = await createDiary();
  await storeFinding(services, { type: 'imaging', title: 'Ultrasound' });
  await openEvaluationTab(services);

  await pressButton(/^Ultrasound/);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Ultrasound');
});

test('a failed load can be retried', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await createPainDiary();
  await openEvaluationTab(services);
  await findPainChart();
  services.databaseFaults.shouldFailReads = true;
  await pressRadio('7 days');
  await screen.findByText('This could not be loaded');

  services.databaseFaults.shouldFailReads = false;
  await pressButton('Try again');

  expect(await screen.findByText('2 of 7 days recorded')).toBeOnTheScreen();
});
