import { listModules } from '../../db/modules';
import { getCurrentTemplate } from '../../db/templates';

export function readTemplate(services, scope = 'daily') {
  return services.database.read((connection) => getCurrentTemplate(connection, scope));
}

export async function readActiveKeys(services, scope) {
  const template = await readTemplate(services, scope);
  return template.modules.map(({ key }) => key);
}

export async function convertKeysToIds(connection, valuesByKey) {
  const modules = await listModules(connection);
  return Object.fromEntries(
    Object.entries(valuesByKey).map(([key, value]) => [
      modules.find((module) => module.key === key).id,
      value,
    ]),
  );
}
