import { upsertDose } from '../../db/doses';
import { upsertEntry } from '../../db/entries';
import { upsertFinding } from '../../db/findings';
import { upsertMedicine } from '../../db/medicines';
import { listModules } from '../../db/modules';
import { updateSettings } from '../../db/settings';
import { getCurrentTemplate } from '../../db/templates';
import { createFinding } from '../../lib/findings/createFinding';
import { createTimestamp, getCurrentTimestamp } from '../../lib/timestamps';

/**
 * Stores generated records in one transaction and completes onboarding. Their values are keyed by
 * module key, and it adds the IDs that no other record refers to.
 */
export function storeScenario(services, { entries, findings, medicines, doses, settings }) {
  const { database, createId, clock } = services;
  const addId = (record) => ({ id: createId(), ...record });

  return database.write(async (connection) => {
    // The default 2 MB cache would spill to the browser's slow file system for most rows.
    await connection.execAsync('PRAGMA cache_size = -100000');
    const template = await getCurrentTemplate(connection, 'daily');
    const modules = await listModules(connection);
    const moduleIdsByKey = new Map(modules.map((module) => [module.key, module.id]));
    const keyByModuleId = (values = {}) =>
      Object.fromEntries(
        Object.entries(values).map(([key, value]) => [moduleIdsByKey.get(key), value]),
      );

    // Independent records are sent together, which hides the round trips to SQLite's worker.
    await Promise.all([
      ...entries.map((entry) => {
        const createdAt = createTimestamp(entry.date, '20:00', clock.getTimeZone());
        return upsertEntry(connection, {
          ...addId(entry),
          templateVersionId: template.id,
          values: keyByModuleId(entry.values),
          createdAt,
          updatedAt: createdAt,
        });
      }),
      ...findings.map(({ values, labValues = [], ...finding }) => {
        const children = { values: keyByModuleId(values), labValues: labValues.map(addId) };
        return upsertFinding(connection, createFinding({ ...addId(finding), ...children }));
      }),
      ...medicines.map((medicine) => {
        const createdAt = getCurrentTimestamp(clock);
        const dosages = medicine.dosages.map(addId);
        return upsertMedicine(connection, { ...medicine, createdAt, dosages });
      }),
    ]);
    await Promise.all(
      doses.map((dose) =>
        upsertDose(connection, { findingId: null, lotNumber: '', ...addId(dose) }),
      ),
    );
    await updateSettings(connection, {
      isOnboarded: true,
      wasReminderOffered: true,
      lastBackupAt: getCurrentTimestamp(clock),
      ...settings,
    });
  });
}
