/** Lists the modules of templateIds in their order, then each other one that is in answeredIds. */
export function listFormModules(modules, templateIds, answeredIds) {
  const moduleIds = new Set([...templateIds, ...answeredIds]);
  return [...moduleIds].map((moduleId) => modules.find((module) => module.id === moduleId));
}
