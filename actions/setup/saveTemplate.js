import { listModules, upsertModule } from '../../db/modules';
import { getCurrentTemplate, insertTemplate } from '../../db/templates';
import {
  createCatalogModule,
  createCustomModule,
  getNextCustomKey,
} from '../../lib/modules/definitions';
import { getCurrentTimestamp } from '../../lib/timestamps';

/** Writes a template version inside the caller's transaction. See saveTemplate. */
export async function writeTemplate(connection, services, scope, items) {
  const modules = await listModules(connection);
  const moduleIds = [];
  for (const item of items) {
    let module = modules.find(({ key }) => key === item);
    if (!module) {
      const definition =
        typeof item === 'string'
          ? createCatalogModule(item)
          : createCustomModule(getNextCustomKey(modules.map(({ key }) => key)), scope, item);
      module = { ...definition, id: services.createId() };
      await upsertModule(connection, module);
      modules.push(module);
    }
    moduleIds.push(module.id);
  }

  const template = await getCurrentTemplate(connection, scope);
  if (template?.modules.map(({ id }) => id).join() === moduleIds.join()) return template;
  const createdAt = getCurrentTimestamp(services.clock);
  await insertTemplate(connection, { id: services.createId(), scope, moduleIds, createdAt });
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
