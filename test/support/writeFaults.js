import { createDatabase } from '../../db/createDatabase';

const DATABASE_NAME = 'okapi.db';

const WRITE_METHODS = {
  connection: ['execAsync', 'runAsync'],
  fileWriter: ['write'],
  files: ['writeText', 'createFile', 'importFile', 'remove', 'clear', 'clearCache'],
  documents: ['createFileInPickedDirectory', 'removeFile', 'removePickedFiles'],
  secureStorage: ['setItem', 'removeItem'],
};

/**
 * @param {'error' | 'crash'} mode 'error' fails one write. 'crash' also fails every later write,
 *   as if the process had ended, so no rollback or cleanup code has an effect.
 */
async function injectWriteFault(services, faultIndex, mode) {
  let writeCount = 0;

  const guardWrite =
    (write) =>
    async (...parameters) => {
      const writeIndex = writeCount++;
      if (writeIndex === faultIndex || (mode === 'crash' && writeIndex > faultIndex)) {
        throw new Error(`injected ${mode} at writeIndex ${writeIndex}`);
      }
      return write(...parameters);
    };

  const guardMethods = (target, kind) => ({
    ...target,
    ...Object.fromEntries(WRITE_METHODS[kind].map((name) => [name, guardWrite(target[name])])),
  });

  const openConnection = async (name) =>
    guardMethods(await services.openConnection(name), 'connection');

  // Opening the database is not part of the operation, so its writes are not counted.
  writeCount = -Infinity;
  const database = await createDatabase(await openConnection(DATABASE_NAME));
  writeCount = 0;

  return {
    wasTriggered: () => writeCount > faultIndex,
    faultyServices: {
      ...services,
      database,
      openConnection,
      deleteDatabase: guardWrite(services.deleteDatabase),
      documents: guardMethods(services.documents, 'documents'),
      secureStorage: guardMethods(services.secureStorage, 'secureStorage'),
      files: {
        ...guardMethods(services.files, 'files'),
        openWriter: async (uri) => guardMethods(await services.files.openWriter(uri), 'fileWriter'),
      },
    },
  };
}

/**
 * Runs an operation once for each write that it makes to a database, a file or secure storage,
 * and fails that write. A last run has no fault.
 * @param {object} scenario
 * @param {'error' | 'crash'} scenario.mode
 * @param {() => Promise<object>} scenario.createServices Returns a new diary in the old state.
 * @param {(services: object) => Promise<unknown>} scenario.runOperation
 * @param {(services: object) => Promise<unknown>} scenario.readState Receives the services after
 *   a restart, which reopens the database and so discards an open transaction.
 * @returns {Promise<{isRejected: boolean, state: unknown}[]>} One outcome per run.
 */
async function runWithEachWriteFailing({ mode, createServices, runOperation, readState }) {
  const outcomes = [];
  for (let faultIndex = 0; ; faultIndex += 1) {
    const services = await createServices();
    const { faultyServices, wasTriggered } = await injectWriteFault(services, faultIndex, mode);
    const [{ status }] = await Promise.allSettled([runOperation(faultyServices)]);

    const database = await createDatabase(await services.openConnection(DATABASE_NAME));
    const state = await readState({ ...services, database });
    outcomes.push({ isRejected: status === 'rejected', state });
    if (!wasTriggered()) return outcomes;
  }
}

/** Returns the distinct outcomes of runWithEachWriteFailing, in order of first occurrence. */
export async function listDistinctOutcomes(scenario) {
  const outcomes = await runWithEachWriteFailing(scenario);
  return [...new Set(outcomes.map((outcome) => JSON.stringify(outcome)))].map(JSON.parse);
}
