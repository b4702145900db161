import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressRadio } from '../../support/controls';
import { readExportedTables } from '../../support/csv';
import { renderEditor } from '../../support/diaryScreens';
import { readDraftDates, readSavedValues } from '../../support/entries';
import { restartApp } from '../../support/renderApp';
import { pickDateTime, pressDialogButton } from '../../support/systemUi';

const TODAY = '2027-01-14';
const entries = { [TODAY]: { pain: 2 } };

async function changeDate(date) {
  await pressButton(/^Date: /);
  await pickDateTime(date);
}

test('every change survives the end of the process, invalid text included', async () => {
  const services = await renderEditor({ dailyItems: ['pain', 'weight_kg'] });
  await pressRadio('Pain 6');
  await enterText('Weight', '7,2,5');
  await enterText('Note', 'Half a sent');

  await restartApp(services);
  await pressButton('New entry');

  expect(screen.getByRole('radio', { name: 'Pain 6' })).toBeChecked();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('7,2,5');
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half a sent');
});

test('the editor counts the answers and confirms the draft', async () => {
  await renderEditor();

  await pressRadio('Pain 0');

  expect(screen.getByText('1 of 5 answered · draft kept')).toBeVisible();
});

test('opening an editor and leaving makes no draft', async () => {
  const services = await renderEditor();

  await pressButton('Back');

  expect(screen.getByText('Today · Open')).toBeVisible();
  expect(await readDraftDates(services)).toEqual([]);
});

test('undoing the only change removes the draft', async () => {
  const services = await renderEditor({ entries });

  await pressRadio('Pain 7');
  await pressRadio('Pain 2');

  expect(await readDraftDates(services)).toEqual([]);
});

test('a done entry that is opened and left is still done and unchanged', async () => {
  const services = await renderEditor({ entries });

  await pressButton('Back');

  expect(screen.getByText('Today · Done')).toBeVisible();
  expect(await readSavedValues(services)).toEqual(entries);
});

test('a done entry that is changed and left is a draft whose saved values still count', async () => {
  const services = await renderEditor({ entries });

  await pressRadio('Pain 7');
  await pressButton('Back');

  expect(screen.getByRole('button', { name: 'Today, 14 Jan 2027, Draft, Pain 2' })).toBeVisible();
  expect(screen.getByText('1-day streak')).toBeVisible();
  expect((await readExportedTables(services)).entries).toMatchObject([{ pain: '2' }]);
});

test('"Discard changes" returns a changed entry to its saved state', async () => {
  await renderEditor({ entries });
  await pressRadio('Pain 7');

  await pressButton('Discard changes');
  await pressDialogButton('Discard');

  expect(await screen.findByRole('button', { name: /Done, Pain 2$/ })).toBeVisible();
});

test('"Discard draft" leaves a day that was never saved open', async () => {
  const services = await renderEditor();
  await pressRadio('Pain 7');

  await pressButton('Discard draft');
  await pressDialogButton('Discard');

  expect(await screen.findByText('Today · Open')).toBeVisible();
  expect(await readDraftDates(services)).toEqual([]);
});

test('changing the date loads the other day and overwrites nothing', async () => {
  const services = await renderEditor({ entries: { '2027-01-10': { pain: 2 } } });
  await pressRadio('Pain 7');

  await changeDate('2027-01-10');

  expect(screen.getByRole('radio', { name: 'Pain 2' })).toBeChecked();
  expect(await readDraftDates(services)).toEqual([TODAY]);
  expect(await readSavedValues(services)).toEqual({ '2027-01-10': { pain: 2 } });
});

test('returning to a date loads its draft', async () => {
  await renderEditor();
  await pressRadio('Pain 7');
  await changeDate('2027-01-10');

  await changeDate(TODAY);

  expect(screen.getByRole('radio', { name: 'Pain 7' })).toBeChecked();
});

test('the date picker ends today', async () => {
  await renderEditor();

  await pressButton('Date: Today, 14 Jan');

  expect(screen.getByLabelText('Picker value')).toHaveProp('maximumDate', TODAY);
});
