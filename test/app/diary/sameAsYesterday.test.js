import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { renderEditor, renderHome, withinField } from '../../support/diaryScreens';
import { readSavedValues } from '../../support/entries';

const TODAY = '2027-01-14';
const YESTERDAY = '2027-01-13';

const createOptions = (values) => ({
  dailyItems: Object.keys(values),
  entries: { [YESTERDAY]: values },
});

test('a day of six scales takes three taps from Home', async () => {
  const values = { pain: 3, fatigue: 5, mood: 7, stress: 0, nausea: 1, weakness: 10 };
  const services = await renderHome(await createDiary(createOptions(values)));

  await pressButton('New entry');
  await pressButton('Same as yesterday');
  await pressButton('Save');

  expect((await readSavedValues(services))[TODAY]).toEqual(values);
});

test('it copies scales and choices, and never events or measurements', async () => {
  const services = await renderEditor(
    createOptions({
      pain: 3,
      eating: 'less',
      pain_location: ['head'],
      episode: true,
      preventive_medicine: 'taken',
      painkiller_doses: 2,
      sleep: 450,
      woke_at: '06:30',
      free_note: 'Sore knee',
    }),
  );

  await pressButton('Same as yesterday');
  await pressButton('Save');

  expect((await readSavedValues(services))[TODAY]).toEqual({
    pain: 3,
    eating: 'less',
    pain_location: ['head'],
  });
});

test('it keeps an answer that was already given, even 0', async () => {
  const services = await renderEditor(createOptions({ pain: 3, fatigue: 5 }));
  await pressRadio('Pain 0');

  await pressButton('Same as yesterday');
  await pressButton('Save');

  expect((await readSavedValues(services))[TODAY]).toEqual({ pain: 0, fatigue: 5 });
});

test("before the tap, yesterday's value is only a hint", async () => {
  await renderEditor(createOptions({ pain: 3 }));

  expect(withinField('pain').getByText('Yesterday: 3')).toBeVisible();
  expect(screen.queryByRole('radio', { checked: true })).toBeNull();
});

test('a copied answer is marked as copied', async () => {
  await renderEditor(createOptions({ pain: 3 }));

  await pressButton('Same as yesterday');

  expect(withinField('pain').getByText('Copied from yesterday')).toBeVisible();
});

test('it is not offered when the previous day has no entry', async () => {
  await renderEditor({ entries: { '2027-01-12': { pain: 3 } } });

  expect(screen.queryByRole('button', { name: 'Same as yesterday' })).toBeNull();
});

test('an earlier date copies from the day before that date', async () => {
  const entries = { '2027-01-10': { pain: 8 }, [YESTERDAY]: { pain: 3 } };
  await renderHome(await createDiary({ entries }));
  await pressButton('Monday, 11 January: Open');

  await pressButton('Same as day before');

  expect(screen.getByRole('radio', { name: 'Pain 8' })).toBeChecked();
});
