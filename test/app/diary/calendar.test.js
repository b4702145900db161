import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { renderHome } from '../../support/diaryScreens';
import { restartApp } from '../../support/renderApp';

const entries = {
  '2027-01-04': { pain: 0, medication_taken: false },
  '2027-01-05': { fatigue: 3 },
  '2024-03-09': { pain: 9 },
};

async function renderCalendar() {
  const services = await renderHome(await createDiary({ entries }));
  await pressButton('Calendar');
  return services;
}

test.each([
  'Monday, 4 January 2027: Pain 0',
  'Tuesday, 5 January 2027: Not answered',
  'Wednesday, 6 January 2027: No entry',
])('the calendar shows "%s"', async (name) => {
  await renderCalendar();

  expect(screen.getByRole('button', { name })).toBeVisible();
});

test('the legend counts the recorded days up to today', async () => {
  await renderCalendar();

  expect(screen.getByText('2 of 14 days recorded')).toBeVisible();
});

test('nothing after today can be opened', async () => {
  await renderCalendar();

  expect(screen.getAllByRole('button', { name: /January 2027: / })).toHaveLength(14);
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('the chosen module is still shown after a restart', async () => {
  const services = await renderCalendar();
  await pressButton('Show: Pain');
  await pressRadio('Medication taken');

  await restartApp(services);
  await pressButton('Calendar');

  const name = 'Monday, 4 January 2027: Medication taken No';
  expect(screen.getByRole('button', { name })).toBeVisible();
});

test.each([
  ['Save', 'Pain 5'],
  ['Back', 'Draft'],
])('a missing day that is answered and left with "%s" shows "%s"', async (buttonName, state) => {
  await renderCalendar();

  await pressButton('Wednesday, 6 January 2027: No entry');
  await pressRadio('Pain 5');
  await pressButton(buttonName);

  expect(screen.getByRole('button', { name: `Wednesday, 6 January 2027: ${state}` })).toBeVisible();
});

test('the month sheet moves by years', async () => {
  await renderCalendar();

  await pressButton('Choose a month: January 2027');
  await pressButton('Previous year');
  await pressButton('Previous year');
  await pressButton('Previous year');
  await pressRadio('March 2024');

  expect(screen.getByRole('button', { name: 'Saturday, 9 March 2024: Pain 9' })).toBeVisible();
});

test('"Today" returns to the current month', async () => {
  await renderCalendar();
  await pressButton('Previous month');
  expect(screen.getByText('0 of 31 days recorded')).toBeVisible();

  await pressButton('Today');

  expect(screen.getByText('January 2027')).toBeVisible();
});
