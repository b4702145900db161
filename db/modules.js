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
