import { loadSetup } from '../../../actions/setup/loadSetup';
import { saveSetup } from '../../../actions/setup/saveSetup';
import { listModules } from '../../../db/modules';
import { createTranslator } from '../../../i18n';
import { editModule } from '../../../lib/modules/editModule';
import {
  activateModule,
  deactivateModule,
  findModule,
  removeModule,
} from '../../../lib/modules/setup';
import { createDiary } from '../../support/diary';
import { storeEntry } from '../../support/entries';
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
  const values = { ...WATER, unit: 'l', min: null, max: null, options: [] };
  setup = editModule(setup, findModule(setup, 'custom_1'), values, createTranslator('en'));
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
