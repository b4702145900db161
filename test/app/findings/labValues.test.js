import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { createLabValue, readFindings } from '../../support/findings';
import { openNewFinding, openSavedFinding } from '../../support/findingScreens';

async function openNewLabValue(diaryOptions) {
  const services = await createDiary(diaryOptions);
  await openNewFinding(services, 'Lab result');
  await pressButton('Blood test');
  await pressButton('Add a lab value');
  return services;
}

test('"<0,5" keeps its comparator in the list', async () => {
  await openNewLabValue();

  await enterText('Name', 'CRP');
  await enterText('Value', '<0,5');
  await pressButton('Save');

  expect(screen.getByText('CRP <0.5 mg/L')).toBeOnTheScreen();
});

test('the comparator can be added without the keyboard', async () => {
  await openNewLabValue();
  await enterText('Value', '0.5');

  await pressControl('checkbox', 'Less than');

  expect(screen.getByLabelText('Value')).toHaveDisplayValue('<0.5');
});

test('a name from the starter set fills in its unit and no range', async () => {
  await openNewLabValue({ conditionCode: 'dravet_syndrome' });

  await pressButton('Valproate');

  expect(screen.getByLabelText('Unit')).toHaveDisplayValue('mg/L');
  expect(screen.getByLabelText('Range to')).toHaveDisplayValue('');
});

test('a name from the history visibly fills in the range of the newest finding', async () => {
  await openNewLabValue({
    findings: [
      {
        startAt: '2027-01-08T09:00:00+01:00',
        labValues: [createLabValue({ id: 'newer', refHigh: 3 })],
      },
      { startAt: '2026-03-01T09:00:00+01:00', labValues: [createLabValue({ id: 'older' })] },
    ],
  });

  await pressButton('CRP');

  expect(screen.getByLabelText('Range to')).toHaveDisplayValue('3');
  expect(screen.getByText(/^Range filled in from last time/)).toBeOnTheScreen();
});

test('a lower bound above the upper one is refused and the input stays', async () => {
  const services = await openNewLabValue();

  await enterText('Name', 'CRP');
  await enterText('Value', '12');
  await enterText('Range from', '9');
  await enterText('Range to', '5');
  await pressButton('Save');

  expect(screen.getByText('The lower limit is above the upper one.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Range from')).toHaveDisplayValue('9');
  expect(await readFindings(services)).toEqual([]);
});

test('the flag of a saved value follows an edit', async () => {
  await openSavedFinding(
    await createDiary({ findings: [{ labValues: [createLabValue()] }] }),
    'Check-up',
  );
  await pressButton(/^CRP 12 mg\/L/);
  expect(screen.getByText('Above range')).toBeOnTheScreen();

  await enterText('Value', '5');

  expect(screen.getByText('Within range')).toBeOnTheScreen();
});
