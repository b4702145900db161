import { getCurrentTemplate } from '../../db/templates';

export function readTemplate(services, scope = 'daily') {
  return services.database.read((connection) => getCurrentTemplate(connection, scope));
}

export async function readActiveKeys(services, scope) {
  const template = await readTemplate(services, scope);
  return template.modules.map(({ key }) => key);
}
