import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { readFindings } from '../../support/findings';
import { openNewFinding, openSavedFinding } from '../../support/findingScreens';
import { flushPromises, restartApp } from '../../support/renderApp';
import { pickDateTime, pressDialogButton } from '../../support/systemUi';

async function openNewVisit() {
  const services = await createDiary();
  await openNewFinding(services, 'Doctor visit');
  await enterText('Title', 'Neurology');
  await enterText('Description', 'Ask about sleep');
  return services;
}

test.each([
  ['an empty title', '  ', 'Please enter a title.'],
  ['a title of 121 characters', 'a'.repeat(121), 'Please shorten the title to 120 characters.'],
])('%s is refused and the input stays', async (_, title, message) => {
  const services = await openNewVisit();

  await enterText('Title', title);
  await pressButton('Save');

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue(title, { normalizer: String });
  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Ask about sleep');
  expect(await readFindings(services)).toEqual([]);
});

test('an end before the start is refused until it is corrected', async () => {
  await openNewVisit();
  await pressButton('Add an end');
  await pressButton(/^End time/);
  await pickDateTime('09:00');
  await pressButton('Save');
  expect(screen.getByText('The end is before the start.')).toBeOnTheScreen();

  await pressButton(/^End time/);
  await pickDateTime('11:00');

  expect(screen.queryByText('The end is before the start.')).toBeNull();
});

test('the description stops at 2,000 characters and shows a counter', async () => {
  await openNewFinding(await createDiary());

  await enterText('Description', 'a'.repeat(2000));

  expect(screen.getByLabelText('Description')).toHaveProp('maxLength', 2000);
  expect(screen.getByText('2000 of 2000')).toBeVisible();
});

test('a visit can be saved for a future date', async () => {
  const services = await openNewVisit();

  await pressButton(/^Start date/);
  await pickDateTime('2027-04-02');
  await pressButton('Save');

  expect(await readFindings(services)).toMatchObject([{ startAt: '2027-04-02T10:00:00+02:00' }]);
});

test('a double tap on Save stores one finding', async () => {
  const services = await openNewVisit();
  const saveButton = screen.getByRole('button', { name: 'Save' });

  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushPromises();

  expect(await readFindings(services)).toHaveLength(1);
});

test('a failed save shows a message and keeps the input', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = await openNewVisit();
  services.databaseFaults.shouldFailWrites = true;

  await pressButton('Save');
  expect(screen.getByText('That could not be saved')).toBeOnTheScreen();
  await pressDialogButton('OK');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Neurology');
});

test('leaving with changes asks first', async () => {
  await openNewVisit();

  await pressButton('Back');
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Neurology');
});

test('leaving without changes does not ask', async () => {
  await openSavedFinding(await createDiary({ findings: [{}] }), 'Check-up');

  await pressButton('Back');

  expect(screen.getByRole('heading', { name: 'Findings' })).toBeOnTheScreen();
});

test('discarded input does not return at the next launch', async () => {
  const services = await openNewVisit();
  await pressButton('Back');
  await pressDialogButton('Discard changes');

  await restartApp(services);

  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('unsaved changes to a finding return after the process ends', async () => {
  const services = await createDiary({ findings: [{}] });
  await openSavedFinding(services, 'Check-up');
  await enterText('Title', 'Neurology');

  await restartApp(services);

  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Neurology');
  expect(await readFindings(services)).toMatchObject([{ title: 'Check-up' }]);
});

test('editing the title in another time zone moves neither time', async () => {
  const times = { startAt: '2027-01-12T23:59:45-05:00', endAt: '2027-01-13T00:00:25-05:00' };
  const services = await createDiary({
    findings: [{ type: 'episode', title: 'Seizure', ...times }],
  });
  await openSavedFinding(services, 'Seizure');

  await enterText('Title', 'Seizure at the hotel');
  await pressButton('Save');

  expect(await readFindings(services)).toMatchObject([{ title: 'Seizure at the hotel', ...times }]);
});

test.each([
  ['Delete', 0],
  ['Cancel', 1],
])('answering the deletion question with %s leaves %s findings', async (answer, findingCount) => {
  const services = await createDiary({ findings: [{}] });
  await openSavedFinding(services, 'Check-up');

  await pressButton('Delete finding');
  await pressDialogButton(answer);

  expect(await readFindings(services)).toHaveLength(findingCount);
});
