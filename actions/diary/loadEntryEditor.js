import { getEntry } from '../../db/entries';
import { getDraft } from '../../db/entryDrafts';
import { listEpisodeSpans } from '../../db/findings';
import { listModules } from '../../db/modules';
import { getCurrentTemplate, getTemplate } from '../../db/templates';
import { awaitProperties } from '../../lib/awaitProperties';
import { addDays } from '../../lib/dates';
import { countEpisodes } from '../../lib/episodes/episodeRules';
import { listFormModules } from '../../lib/modules/listFormModules';

/** Loads what the editor of date shows. A date that has a record keeps its template version. */
export async function loadEntryEditor(connection, { date }) {
  const { entry, draft, previousEntry, episodes, modules, currentTemplate } = await awaitProperties(
    {
      entry: getEntry(connection, date),
      draft: getDraft(connection, date),
      previousEntry: getEntry(connection, addDays(date, -1)),
      episodes: listEpisodeSpans(connection, { startDate: date, endDate: date }),
      modules: listModules(connection),
      currentTemplate: getCurrentTemplate(connection, 'daily'),
    },
  );

  const templateVersionId = (draft ?? entry)?.templateVersionId ?? currentTemplate.id;
  const template =
    templateVersionId === currentTemplate.id
      ? currentTemplate
      : await getTemplate(connection, templateVersionId);
  const templateIds = template.modules.map((module) => module.id);
  const answeredIds = Object.keys({ ...entry?.values, ...draft?.inputs });

  return {
    date,
    entry,
    draft,
    previousValues: previousEntry?.values ?? {},
    episodeCount: countEpisodes(episodes),
    templateVersionId,
    modules: listFormModules(modules, templateIds, answeredIds),
    currentTemplate,
  };
}
