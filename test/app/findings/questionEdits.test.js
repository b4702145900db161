import { screen } from '@testing-library/react-native';

import { saveTemplate } from '../../../dev/scenarios/saveTemplate';
import { enterText, pressButton, pressRadio } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { readFindings } from '../../support/findings';
import { openNewFinding } from '../../support/findingScreens';

let services;
let moduleId;

// The only answer to the question is in the open editor.
beforeEach(async () => {
  services = await createDiary();
  const template = await saveTemplate(services, 'episode', [
    { label: 'Pulse', fieldType: 'number' },
  ]);
  moduleId = template.modules[0].id;
  await openNewFinding(services);
  await enterText('Pulse', '120');
  await pressButton('Edit these questions');
  await pressButton('Edit Pulse, Number');
});

test('a question that is answered in the open editor cannot be deleted', () => {
  expect(screen.queryByRole('button', { name: 'Delete this item' })).toBeNull();
});

test('a new unit does not change the meaning of the answer in the open editor', async () => {
  await enterText('Unit', 'per hour');
  await pressButton('Done');
  await pressButton('Save');
  await screen.findByRole('button', { name: 'Edit these questions' });

  await pressButton('Save');

  const [{ values }] = await readFindings(services);
  const module = await services.database.read((connection) =>
    connection.getFirstAsync('SELECT unit FROM modules WHERE id = ?', [moduleId]),
  );
  expect({ values, module }).toEqual({ values: { [moduleId]: 120 }, module: { unit: null } });
});

test('a new type keeps the answer in the open editor', async () => {
  await pressRadio('Time of day');
  await pressButton('Done');

  await pressButton('Save');

  expect(await screen.findByDisplayValue('120')).toBeOnTheScreen();
});
