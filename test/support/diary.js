import { listEntries } from '../../db/entries';
import { listDrafts } from '../../db/entryDrafts';
import { listModules } from '../../db/modules';
import { createDocumentationDiary, storeEntry } from './research';

const ALL_DATES = { startDate: '0000-01-01', endDate: '9999-12-31' };

/**
 * Creates an onboarded diary without rendering it.
 * @param {object} [options]
 * @param {(string | object)[]} [options.dailyItems] See seedOnboarding.
 * @param {Record<string, object>} [options.entries] Values by module key, by date.
 */
export async function createDiary({ dailyItems, entries = {} } = {}) {
  const services = await createDocumentationDiary({ dailyItems });
  for (const [date, values] of Object.entries(entries)) await storeEntry(services, date, values);
  return services;
}

/** Returns the saved values by module key, by date. */
export function readSavedValues(services) {
  return services.database.read(async (connection) => {
    const modules = await listModules(connection);
    const entries = await listEntries(connection, ALL_DATES);
    const keyValues = (values) =>
      Object.fromEntries(
        modules.filter(({ id }) => id in values).map(({ id, key }) => [key, values[id]]),
      );
    return Object.fromEntries(entries.map(({ date, values }) => [date, keyValues(values)]));
  });
}

export async function readDraftDates(services) {
  const drafts = await services.database.read((connection) => listDrafts(connection, ALL_DATES));
  return drafts.map((draft) => draft.date);
}
