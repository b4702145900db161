import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../support/controls';
import { createDiary } from '../support/diary';
import { readFindings } from '../support/findings';
import { openNewFinding } from '../support/findingScreens';

test('a lab finding with CRP 12 mg/L and 2 photos appears in the list', async () => {
  const services = await createDiary();
  await openNewFinding(services, 'Lab result');

  await enterText('Title', 'Blood test');
  await pressButton('Add a lab value');
  await enterText('Name', 'CRP');
  await enterText('Value', '12');
  await enterText('Unit', 'mg/L');
  await enterText('Range from', '0');
  await enterText('Range to', '5');
  await pressButton('Take photo');
  await pressButton('Choose photos');
  await pressButton('Save');

  const name = 'Blood test, Lab result, 14 Jan, 10:00 · 2 photos, CRP 12 mg/L · Above range';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  const [{ attachments }] = await readFindings(services);
  expect(await services.files.list('photos')).toEqual(attachments.map(({ fileName }) => fileName));
});
