import { loadSetup } from '../../actions/setup/loadSetup';
import { writeSetup } from '../../actions/setup/writeSetup';
import { getCurrentTemplate } from '../../db/templates';
import { activateModule, addCustomModule, findModule } from '../../lib/modules/setup';

function appendItem(setup, item) {
  if (typeof item !== 'string') return addCustomModule(setup, item);
  if (!findModule(setup, item)) {
    throw new Error(`item must be a module key of scope ${setup.scope}, received ${item}`);
  }
  return activateModule(setup, item);
}

/** Does the work of saveTemplate inside the caller's transaction. */
export async function writeTemplate(connection, services, scope, items) {
  const setup = await loadSetup(connection, { scope });
  await writeSetup(connection, services, items.reduce(appendItem, { ...setup, activeKeys: [] }));
  return getCurrentTemplate(connection, scope);
}

/**
 * Makes items the current template of scope, and returns that template.
 * @param {(string | object)[]} items Each is a catalog key, a stored module's key, or a new custom
 *   module as {label, fieldType, unit?, min?, max?, optionLabels?}.
 */
export function saveTemplate(services, scope, items) {
  return services.database.write((connection) => writeTemplate(connection, services, scope, items));
}
