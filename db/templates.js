import { MODULE_COLUMNS, toModule } from './modules';

/**
 * @typedef {object} Template
 * @property {string} id
 * @property {number} version Counts from 1 within a scope.
 * @property {import('../lib/modules/definitions').Module[]} modules In display order.
 */

async function attachModules(connection, templateRow) {
  if (!templateRow) return null;
  const rows = await connection.getAllAsync(
    `SELECT ${MODULE_COLUMNS}
     FROM template_modules JOIN modules ON modules.id = template_modules.module_id
     WHERE template_version_id = ?
     ORDER BY position`,
    [templateRow.id],
  );
  return { ...templateRow, modules: rows.map(toModule) };
}

/** @returns {Promise<Template | null>} */
export async function getTemplate(connection, id) {
  const row = await connection.getFirstAsync(
    'SELECT id, version FROM template_versions WHERE id = ?',
    [id],
  );
  return attachModules(connection, row);
}

/** @returns {Promise<Template | null>} */
export async function getCurrentTemplate(connection, scope) {
  const row = await connection.getFirstAsync(
    'SELECT id, version FROM template_versions WHERE scope = ? ORDER BY version DESC LIMIT 1',
    [scope],
  );
  return attachModules(connection, row);
}

/** Inserts the next version of scope. */
export async function insertTemplate(connection, { id, scope, moduleIds, createdAt }) {
  await connection.runAsync(
    `INSERT INTO template_versions (id, scope, version, created_at)
     SELECT ?, ?, coalesce(max(version), 0) + 1, ? FROM template_versions WHERE scope = ?`,
    [id, scope, createdAt, scope],
  );
  await connection.runAsync(
    `INSERT INTO template_modules (template_version_id, module_id, position)
     SELECT ?, value, key FROM json_each(?)`,
    [id, JSON.stringify(moduleIds)],
  );
}

/** Lists the modules in the order of the current templates, and the archived ones last. */
export async function listOrderedModules(connection) {
  const rows = await connection.getAllAsync(
    `SELECT ${MODULE_COLUMNS}
     FROM modules LEFT JOIN template_modules ON module_id = modules.id AND template_version_id =
       (SELECT id FROM template_versions WHERE scope = modules.scope ORDER BY version DESC LIMIT 1)
     ORDER BY position IS NULL, modules.scope, position, modules.rowid`,
  );
  return rows.map(toModule);
}
