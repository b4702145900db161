import { screen } from '@testing-library/react-native';

import { upsertModule } from '../../../db/modules';
import { saveTemplate } from '../../../dev/scenarios/saveTemplate';
import { pressButton, pressRadio } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { renderHome } from '../../support/diaryScreens';
import { readSavedValues } from '../../support/entries';
import { readTemplate } from '../../support/modules';

const DATE = '2027-01-10';

async function openOldEntry(values, changeModules) {
  const dailyItems = Object.keys(values);
  const services = await createDiary({ dailyItems, entries: { [DATE]: values } });
  await changeModules(services);
  await renderHome(services);
  await pressButton(/^Sunday, 10 Jan 2027/);
  return services;
}

const replaceFatigue = (services) => saveTemplate(services, 'daily', ['pain', 'stress']);

async function editFirstModule(services, getChanges) {
  const [module] = (await readTemplate(services)).modules;
  await services.database.write((connection) =>
    upsertModule(connection, { ...module, ...getChanges(module) }),
  );
}

test('an old entry shows the modules of its own template version', async () => {
  await openOldEntry({ pain: 2, fatigue: 4 }, replaceFatigue);

  expect(screen.getByRole('radio', { name: 'Fatigue 4' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Stress 4' })).toBeNull();
});

test("adding today's modules and saving keeps the value of an archived module", async () => {
  const services = await openOldEntry({ pain: 2, fatigue: 4 }, replaceFatigue);

  await pressButton('Add to this entry');
  await pressRadio('Stress 9');
  await pressButton('Save');

  expect(await readSavedValues(services)).toEqual({ [DATE]: { pain: 2, fatigue: 4, stress: 9 } });
});

test('an archived module with a value is still shown after the entry took the new template', async () => {
  await openOldEntry({ pain: 2, fatigue: 4 }, replaceFatigue);
  await pressButton('Add to this entry');
  await pressButton('Save');

  await pressButton(/^Sunday, 10 Jan 2027/);

  expect(screen.getByRole('radio', { name: 'Fatigue 4' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Stress 4' })).not.toBeChecked();
});

test('an old value outside the new range does not block saving', async () => {
  const services = await openOldEntry({ weight_kg: 12, pain: 2 }, (diary) =>
    editFirstModule(diary, () => ({ min: 20 })),
  );

  await pressRadio('Pain 3');
  await pressButton('Save');

  expect(await readSavedValues(services)).toEqual({ [DATE]: { weight_kg: 12, pain: 3 } });
});

const keepOnlyUsual = (diary) =>
  editFirstModule(diary, ({ options }) => ({
    options: options.map((option) => ({ ...option, isArchived: option.code !== 'usual' })),
  }));

test('a removed option stays on offer while it is the saved answer', async () => {
  await openOldEntry({ eating: 'less' }, keepOnlyUsual);
  await pressButton('Clear Eating');
  await pressButton('Back');

  await pressButton(/^Sunday, 10 Jan 2027/);

  expect(screen.getByRole('radio', { name: 'Less' })).not.toBeChecked();
});

test('a removed option is offered only where it is the answer', async () => {
  await openOldEntry({ eating: 'less' }, keepOnlyUsual);

  expect(screen.getByRole('radio', { name: 'Less' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'More' })).toBeNull();
});
