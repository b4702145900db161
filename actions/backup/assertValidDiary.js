import { listDistinctValues, listDraftInputs, listInvariantViolations } from '../../db/backup';
import { listModules } from '../../db/modules';
import { listReminders } from '../../db/reminders';
import { getSettings } from '../../db/settings';
import { BackupError } from '../../lib/backup/BackupError';
import {
  createInputsSchema,
  optionsSchema,
  settingsSchema,
  VALUE_SCHEMAS,
  weekdaysSchema,
} from '../../lib/backup/jsonSchemas';

function assertShapes(values, schema, description) {
  for (const value of values) {
    const { error } = schema.safeParse(value);
    if (error) {
      throw new BackupError('invalidContents', `${description} is malformed`, { cause: error });
    }
  }
}

/** Throws a BackupError for rows that the schema's constraints allow but the app cannot read. */
export async function assertValidDiary(connection) {
  // This includes invalid JSON, on which the queries below would throw a SyntaxError.
  const violations = await listInvariantViolations(connection);
  if (violations.length > 0) throw new BackupError('invalidContents', violations.join('; '));

  assertShapes([await getSettings(connection)], settingsSchema, 'settings.value');
  for (const { weekdays } of await listReminders(connection)) {
    assertShapes([weekdays], weekdaysSchema, 'reminders.weekdays');
  }

  const modules = await listModules(connection);
  for (const { id, key, fieldType, options } of modules) {
    assertShapes([options], optionsSchema, `modules.options of ${key}`);
    const values = await listDistinctValues(connection, id);
    assertShapes(values, VALUE_SCHEMAS[fieldType], `a value of ${key}`);
  }
  const draftInputs = await listDraftInputs(connection);
  assertShapes(draftInputs, createInputsSchema(modules), 'entry_drafts.inputs');
}
