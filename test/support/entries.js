import { deleteEntry, listEntries, upsertEntry } from '../../db/entries';
import { listDrafts, upsertDraft } from '../../db/entryDrafts';
import { listModules } from '../../db/modules';
import { getCurrentTemplate } from '../../db/templates';
import { convertKeysToIds } from './modules';

const ALL_DATES = { startDate: '0000-01-01', endDate: '9999-12-31' };

export function storeEntry(services, date, valuesByKey, note = '') {
  return services.database.write(async (connection) =>
    upsertEntry(connection, {
      id: services.createId(),
      date,
      templateVersionId: (await getCurrentTemplate(connection, 'daily')).id,
      note,
      values: await convertKeysToIds(connection, valuesByKey),
      createdAt: `${date}T20:00:00+01:00`,
      updatedAt: `${date}T20:00:00+01:00`,
    }),
  );
}

export function storeDraft(services, date, inputsByKey, note = '') {
  return services.database.write(async (connection) =>
    upsertDraft(connection, {
      date,
      templateVersionId: (await getCurrentTemplate(connection, 'daily')).id,
      note,
      inputs: await convertKeysToIds(connection, inputsByKey),
      updatedAt: `${date}T20:00:00+01:00`,
    }),
  );
}

export function removeEntry(services, date) {
  return services.database.write((connection) => deleteEntry(connection, date));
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
