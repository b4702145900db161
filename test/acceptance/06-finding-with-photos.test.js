import { screen } from '@testing-library/react-native';

import {
  createFindingsDiary,
  openNewFinding,
  pressControl,
  readFindings,
  typeText,
} from '../support/findings';

test('a lab finding with CRP 12 mg/L and 2 photos appears in the list', async () => {
  const services = await createFindingsDiary();
  await openNewFinding(services, 'Lab result');

  await typeText('Title', 'Blood test');
  await pressControl('button', 'Add a lab value');
  await typeText('Name', 'CRP');
  await typeText('Value', '12');
  await typeText('Unit', 'mg/L');
  await typeText('Range from', '0');
  await typeText('Range to', '5');
  await pressControl('button', 'Take photo');
  await pressControl('button', 'Choose photos');
  await pressControl('button', 'Save');

  const name = 'Blood test, Lab result, 14 Jan, 10:00 · 2 photos, CRP 12 mg/L · Above range';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  const [{ attachments }] = await readFindings(services);
  expect(await services.files.list('photos')).toEqual(attachments.map(({ fileName }) => fileName));
});
