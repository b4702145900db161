import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton, setSwitch } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { storeEntry } from '../../support/entries';
import { getReportText } from '../../support/evaluation';
import { exportPdf, openEvaluationTab } from '../../support/evaluationScreens';
import { pressDialogButton } from '../../support/systemUi';

async function openDiaryWithEntry() {
  const services = await createDiary();
  await storeEntry(services, '2027-01-14', { pain: 5, mood: 2 });
  await openEvaluationTab(services);
  return services;
}

async function openOptions() {
  const services = await openDiaryWithEntry();
  await pressButton('PDF options');
  return services;
}

test('the name and the questions are printed', async () => {
  const services = await openOptions();
  await enterText('Patient name (optional)', ' Ada Byron ');
  await pressButton('Add a question');
  await enterText('Question 2', 'May I travel?');

  const { text } = await exportPdf(services);

  expect(getReportText(text)).toMatch(/Patient Ada Byron .* My questions 1\. May I travel\?/);
});

test('there are at most three questions', async () => {
  await openOptions();

  await pressButton('Add a question');
  await pressButton('Add a question');

  expect(screen.getByLabelText('Question 3')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add a question' })).toBeNull();
});

test('a module that was switched off stays out of a later export from the tab', async () => {
  const services = await openOptions();
  await setSwitch('Mood', false);
  await pressButton('Save');
  await screen.findByText('The PDF leaves out 1 item that you switched off.');

  const { text } = await exportPdf(services);

  expect(text).toContain('Pain');
  expect(text).not.toContain('Mood');
});

test('the tab says that a stored question will be printed', async () => {
  await openOptions();
  await enterText('Question 1', 'May I travel?');

  await pressButton('Save');

  expect(await screen.findByText('The PDF includes 1 question for your doctor.')).toBeOnTheScreen();
});

test('leaving with typed text asks first', async () => {
  await openOptions();
  await enterText('Question 1', 'May I travel?');

  await pressButton('Back');
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('Question 1')).toHaveDisplayValue('May I travel?');
});

test('progress shows while the PDF is printed', async () => {
  const services = await openDiaryWithEntry();
  jest.spyOn(services.printer, 'printToFile').mockReturnValue(new Promise(() => {}));

  fireEvent.press(await screen.findByRole('button', { name: 'Export PDF' }));

  expect(await screen.findByRole('progressbar', { name: 'Creating the PDF…' })).toBeOnTheScreen();
});

test('a failed file write shows an error and no share sheet', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await openDiaryWithEntry();
  services.files.failWrites();

  await pressButton('Export PDF');

  expect(await screen.findByText('The PDF could not be created')).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});
