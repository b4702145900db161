import { listRecentLabValues } from '../../db/findingChildren';
import { getFindingDraft } from '../../db/findingDrafts';
import { getFinding } from '../../db/findings';
import { listModules } from '../../db/modules';
import { getCurrentTemplate } from '../../db/templates';

const LAB_HISTORY_SIZE = 500;

/** Loads the modules of scope 'episode', archived ones included, and the IDs of the current ones. */
export async function loadDetailQuestions(connection) {
  const modules = await listModules(connection);
  const template = await getCurrentTemplate(connection, 'episode');
  return {
    modules: modules.filter((module) => module.scope === 'episode'),
    currentModuleIds: template?.modules.map((module) => module.id) ?? [],
  };
}

/** findingId is null for a new finding. A recovered new finding has a draft and is not saved. */
export async function loadFindingEditor(connection, findingId) {
  const draft = await getFindingDraft(connection);
  return {
    savedFinding: await getFinding(connection, findingId),
    draft: draft?.id === findingId ? draft : null,
    questions: await loadDetailQuestions(connection),
    labHistory: await listRecentLabValues(connection, LAB_HISTORY_SIZE),
  };
}
