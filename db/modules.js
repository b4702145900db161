/** The select list that toModule expects. */
export const MODULE_COLUMNS = `modules.id, modules.key, modules.scope, modules.label,
  modules.field_type AS fieldType, modules.unit, modules.min, modules.max, modules.options,
  modules.is_custom AS isCustom, modules.is_archived AS isArchived`;

/** @returns {import('../lib/modules/definitions').Module} */
export function toModule(row) {
  return {
    ...row,
    options: JSON.parse(row.options),
    isCustom: row.isCustom === 1,
    isArchived: row.isArchived === 1,
  };
}

/** Returns the modules of both scopes, archived ones included, in order of creation. */
export async function listModules(connection) {
  const rows = await connection.getAllAsync(`SELECT ${MODULE_COLUMNS} FROM modules ORDER BY rowid`);
  return rows.map(toModule);
}

export function upsertModule(connection, module) {
  return connection.runAsync(
    `INSERT INTO modules (id, key, scope, label, field_type, unit, min, max, options, is_custom)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET label = excluded.label, field_type = excluded.field_type,
       unit = excluded.unit, min = excluded.min, max = excluded.max, options = excluded.options`,
    [
      module.id,
      module.key,
      module.scope,
      module.label,
      module.fieldType,
      module.unit,
      module.min,
      module.max,
      JSON.stringify(module.options),
      Number(module.isCustom),
    ],
  );
}

/**
 * Lists the keys of the modules for which an entry, a finding or a draft of either holds a value.
 * The finding editor stays open under Module setup and still shows a field that was cleared.
 */
export async function listUsedModuleKeys(connection) {
  const rows = await connection.getAllAsync(
    `SELECT key FROM modules
     WHERE EXISTS (SELECT 1 FROM entry_values WHERE module_id = modules.id)
       OR EXISTS (SELECT 1 FROM finding_values WHERE module_id = modules.id)
       OR id IN (SELECT input.key FROM entry_drafts, json_each(inputs) AS input)
       OR id IN (SELECT input.key FROM finding_drafts, json_each(form, '$.inputs') AS input)`,
  );
  return rows.map((row) => row.key);
}

/** Archives exactly the modules of scope that activeModuleIds omits. */
export function archiveInactiveModules(connection, scope, activeModuleIds) {
  return connection.runAsync(
    'UPDATE modules SET is_archived = id NOT IN (SELECT value FROM json_each(?)) WHERE scope = ?',
    [JSON.stringify(activeModuleIds), scope],
  );
}

/** Deletes a module from every template version. A foreign key refuses one that has values. */
export async function deleteModule(connection, id) {
  await connection.runAsync('DELETE FROM template_modules WHERE module_id = ?', [id]);
  await connection.runAsync('DELETE FROM modules WHERE id = ?', [id]);
}
