import { screen } from '@testing-library/react-native';

import { saveMedicine } from '../../../actions/medicines/saveMedicine';
import { listDoses } from '../../../db/doses';
import { listMedicines } from '../../../db/medicines';
import { enterText, pressButton, pressControl } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { renderApp } from '../../support/renderApp';
import { pickDateTime, pressDialogButton } from '../../support/systemUi';

const NAPROXEN = {
  name: 'Naproxen',
  kind: 'as_needed',
  dosages: [{ amount: 500, unit: 'mg', frequency: '', startDate: '2026-06-01', endDate: null }],
};

async function openMedicines(medicine) {
  const services = await createDiary();
  if (medicine) await saveMedicine(services, medicine);
  await renderApp({ services });
  await pressControl('tab', 'Settings');
  await pressButton('Medicines');
  return services;
}

test('a new medicine appears in the list', async () => {
  await openMedicines();

  await pressButton('Add a medicine');
  await enterText('Name', 'Colchicine');
  await enterText('Dose', '0,5');
  await enterText('How often (optional)', 'twice a day');
  await pressButton('Save');

  expect(await screen.findByText('0.5 mg, twice a day')).toBeOnTheScreen();
});

test('a missing name is reported beside its field, and the dose stays', async () => {
  await openMedicines();

  await pressButton('Add a medicine');
  await enterText('Dose', '5');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent("Please enter the medicine's name.");
  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('5');
});

test('a dose change lists the earlier dose with its dates', async () => {
  await openMedicines(NAPROXEN);

  await pressButton(/As needed/);
  await enterText('Dose', '250');
  await pressButton('Save');
  await pressButton(/As needed/);

  expect(await screen.findByText('1 Jun 2026 – 13 Jan 2027')).toBeOnTheScreen();
});

test('leaving the editor with changes asks first', async () => {
  await openMedicines(NAPROXEN);

  await pressButton(/As needed/);
  await enterText('Dose', '250');
  await pressButton('Back');
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('Dose')).toHaveDisplayValue('250');
});

test('one tap records a dose as taken now', async () => {
  const { database } = await openMedicines(NAPROXEN);

  await pressButton('Taken now: Naproxen 500 mg');

  expect(await database.read(listDoses)).toMatchObject([
    { amount: 500, unit: 'mg', takenAt: '2027-01-14T10:00:00+01:00', findingId: null },
  ]);
});

test.each([
  ['10:00:00.300', 1],
  ['10:00:02', 2],
])('a second tap on "Taken now" at %s leaves %i doses', async (time, expectedCount) => {
  const { database, clock } = await openMedicines(NAPROXEN);
  await pressButton('Taken now: Naproxen 500 mg');

  clock.setNow(`2027-01-14T${time}+01:00`);
  await pressButton('Taken now: Naproxen 500 mg');

  expect(await database.read(listDoses)).toHaveLength(expectedCount);
});

test('Undo removes the dose', async () => {
  const { database, clock } = await openMedicines(NAPROXEN);
  await pressButton('Taken now: Naproxen 500 mg');
  clock.setNow('2027-01-14T10:00:02+01:00');

  await pressButton('Undo');

  expect(await database.read(listDoses)).toEqual([]);
});

test('a dose is recorded with another time and a lot number', async () => {
  await openMedicines(NAPROXEN);

  await pressButton('Another time or amount');
  await pressButton('Time: 10:00');
  await pickDateTime('07:30');
  await enterText('Lot number (optional)', 'A7');
  await pressButton('Save');

  expect(await screen.findByText('14 Jan 2027, 07:30 · Lot A7')).toBeOnTheScreen();
});

test('a medicine is deleted after a confirmation', async () => {
  const { database } = await openMedicines(NAPROXEN);

  await pressButton(/As needed/);
  await pressButton('Delete medicine');
  await pressDialogButton('Delete');

  expect(await database.read(listMedicines)).toEqual([]);
});
