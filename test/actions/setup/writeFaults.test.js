import { loadSetup } from '../../../actions/setup/loadSetup';
import { completeOnboarding, saveSetup } from '../../../actions/setup/saveSetup';
import { listModules } from '../../../db/modules';
import { getSettings } from '../../../db/settings';
import { editModule } from '../../../lib/modules/editModule';
import {
  activateModule,
  deactivateModule,
  findModule,
  removeModule,
} from '../../../lib/modules/setup';
import { createTestDiary } from '../../support/createTestDiary';
import { createDiary } from '../../support/diary';
import { storeEntry } from '../../support/entries';
import { createLocalization } from '../../support/localization';
import { readTemplate } from '../../support/modules';
import { listDistinctOutcomes } from '../../support/writeFaults';

const WATER = { label: 'Water', fieldType: 'number', unit: 'ml' };
const UNUSED = { label: 'Unused', fieldType: 'boolean' };

async function createServices() {
  const services = await createDiary({ dailyItems: ['pain', WATER, UNUSED] });
  await storeEntry(services, '2027-01-13', { pain: 2, custom_1: 1500 });
  return services;
}

/** Replaces, deletes, archives and adds one module each. */
async function changeSetup(services) {
  let setup = await services.database.read((connection) =>
    loadSetup(connection, { scope: 'daily' }),
  );
  const fields = { ...WATER, unit: 'l', min: null, max: null, options: [] };
  setup = editModule(setup, findModule(setup, 'custom_1'), fields, createLocalization().t);
  setup = removeModule(setup, 'custom_2');
  await saveSetup(services, activateModule(deactivateModule(setup, 'pain'), 'mood'));
}

async function readState(services) {
  const { version, modules: activeModules } = await readTemplate(services);
  const modules = await services.database.read(listModules);
  return {
    version,
    activeKeys: activeModules.map(({ key }) => key),
    archivedKeys: modules.flatMap(({ key, isArchived }) => (isArchived ? key : [])).sort(),
    customUnits: modules.flatMap(({ isCustom, unit }) => (isCustom ? unit : [])),
  };
}

test.each(['error', 'crash'])(
  'with one %s at each write, saving the setup rejects with the old state or resolves with the new one',
  async (mode) => {
    const scenario = { mode, createServices, runOperation: changeSetup, readState };

    expect(await listDistinctOutcomes(scenario)).toEqual([
      {
        isRejected: true,
        state: {
          version: 1,
          activeKeys: ['pain', 'custom_1', 'custom_2'],
          archivedKeys: [],
          customUnits: ['ml', null],
        },
      },
      {
        isRejected: false,
        state: {
          version: 2,
          activeKeys: ['custom_3', 'mood'],
          archivedKeys: ['custom_1', 'pain'],
          customUnits: ['ml', 'l'],
        },
      },
    ]);
  },
);

test('completeOnboarding stores nothing when any of its writes fails', async () => {
  const outcomes = await listDistinctOutcomes({
    mode: 'error',
    createServices: createTestDiary,
    runOperation: async (faultyServices) => {
      const setup = await faultyServices.database.read((connection) =>
        loadSetup(connection, { scope: 'daily' }),
      );
      await completeOnboarding(faultyServices, setup);
    },
    readState: async ({ database }) => ({
      moduleCount: (await database.read(listModules)).length,
      isOnboarded: (await database.read(getSettings)).isOnboarded,
    }),
  });

  expect(outcomes).toEqual([
    { isRejected: true, state: { moduleCount: 0, isOnboarded: false } },
    { isRejected: false, state: { moduleCount: 5, isOnboarded: true } },
  ]);
});
