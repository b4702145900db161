import { loadSetup } from '../../../actions/setup/loadSetup';
import { saveSetup } from '../../../actions/setup/saveSetup';
import { upsertDraft } from '../../../db/entryDrafts';
import { listModules, listUsedModuleKeys } from '../../../db/modules';
import { getTemplate } from '../../../db/templates';
import {
  addCustomModule,
  deactivateModule,
  findModule,
  moveModule,
  removeModule,
  updateModule,
} from '../../../lib/modules/setup';
import { createDiary } from '../../support/diary';
import { storeEntry } from '../../support/entries';
import { storeFinding } from '../../support/findings';
import { readActiveKeys, readTemplate } from '../../support/modules';

const WATER = { label: 'Water', fieldType: 'number', unit: 'ml' };

let services;

const loadStoredSetup = (scope = 'daily') =>
  services.database.read((connection) => loadSetup(connection, { scope, regionCode: 'GB' }));
const changeModule = (setup, key, changes) =>
  updateModule(setup, { ...findModule(setup, key), ...changes });

async function readModule(key) {
  const modules = await services.database.read(listModules);
  return modules.find((module) => module.key === key);
}

beforeEach(async () => {
  services = await createDiary({ dailyItems: ['pain', 'fatigue', WATER] });
});

describe('template versions', () => {
  test('saving without a change adds none', async () => {
    await saveSetup(services, await loadStoredSetup());

    expect((await readTemplate(services)).version).toBe(1);
  });

  test.each([
    ['a new order', (setup) => moveModule(setup, 0, 1)],
    ['a module switched off', (setup) => deactivateModule(setup, 'fatigue')],
    ['a new range', (setup) => changeModule(setup, 'custom_1', { max: 5000 })],
  ])('%s adds one', async (_description, changeSetup) => {
    await saveSetup(services, changeSetup(await loadStoredSetup()));

    expect((await readTemplate(services)).version).toBe(2);
  });

  test('an earlier version keeps a module that is now archived', async () => {
    const { id } = await readTemplate(services);

    await saveSetup(services, deactivateModule(await loadStoredSetup(), 'fatigue'));

    const { modules } = await services.database.read((connection) => getTemplate(connection, id));
    expect(modules[1]).toMatchObject({ key: 'fatigue', isArchived: true });
  });

  test('the daily template cannot be empty', async () => {
    const setup = { ...(await loadStoredSetup()), activeKeys: [] };

    await expect(saveSetup(services, setup)).rejects.toThrow('activeKeys must not be empty');
  });
});

describe('custom keys', () => {
  test('follow the order of creation, not the label', async () => {
    const setup = addCustomModule(await loadStoredSetup(), { ...WATER, label: 'Weight' });

    await saveSetup(services, addCustomModule(setup, { ...WATER, label: 'Pain' }));

    expect((await readTemplate(services)).modules.slice(3)).toMatchObject([
      { key: 'custom_2', label: 'Weight' },
      { key: 'custom_3', label: 'Pain' },
    ]);
  });

  test('stay distinct when both scopes are edited at once', async () => {
    const dailySetup = addCustomModule(await loadStoredSetup(), WATER);
    await saveSetup(services, addCustomModule(await loadStoredSetup('episode'), WATER));

    await saveSetup(services, dailySetup);

    expect(await readActiveKeys(services)).toEqual(['pain', 'fatigue', 'custom_1', 'custom_3']);
  });

  test('are stored as archived for a new module that is switched off', async () => {
    await saveSetup(
      services,
      deactivateModule(addCustomModule(await loadStoredSetup(), WATER), 'custom_2'),
    );

    expect(await readModule('custom_2')).toMatchObject({ isArchived: true });
  });
});

describe('a module that gets its first value while the setup is open', () => {
  test('is replaced instead of changing its unit', async () => {
    const setup = changeModule(await loadStoredSetup(), 'custom_1', { unit: 'l' });
    await storeEntry(services, '2027-01-14', { custom_1: 1500 });

    await saveSetup(services, setup);

    expect(await readModule('custom_1')).toMatchObject({ unit: 'ml', isArchived: true });
    expect(await readModule('custom_2')).toMatchObject({ unit: 'l', isArchived: false });
  });

  test('is archived instead of deleted', async () => {
    const setup = removeModule(await loadStoredSetup(), 'custom_1');
    await storeEntry(services, '2027-01-14', { custom_1: 1500 });

    await saveSetup(services, setup);

    expect(await readModule('custom_1')).toMatchObject({ isArchived: true });
  });
});

test('an unused custom module can be deleted', async () => {
  await saveSetup(services, removeModule(await loadStoredSetup(), 'custom_1'));

  expect(await readModule('custom_1')).toBeUndefined();
});

describe('a module counts as used', () => {
  test('when an entry holds 0 for it', async () => {
    await storeEntry(services, '2027-01-14', { pain: 0 });

    expect(await services.database.read(listUsedModuleKeys)).toEqual(['pain']);
  });

  test('when a draft holds an input for it', async () => {
    const { id, modules } = await readTemplate(services);
    const inputs = { [modules[2].id]: '12abc' };
    const draft = { date: '2027-01-14', templateVersionId: id, inputs, note: '', updatedAt: '' };

    await services.database.write((connection) => upsertDraft(connection, draft));

    expect(await services.database.read(listUsedModuleKeys)).toEqual(['custom_1']);
  });

  test('when a finding holds a value for it', async () => {
    await saveSetup(services, addCustomModule(await loadStoredSetup('episode'), WATER));

    await storeFinding(services, { values: { custom_2: 200 } });

    expect(await services.database.read(listUsedModuleKeys)).toEqual(['custom_2']);
  });
});
