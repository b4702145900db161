import { getEntry } from '../../db/entries';
import { getDraft } from '../../db/entryDrafts';
import { listEpisodeSpans } from '../../db/findings';
import { listModules } from '../../db/modules';
import { getCurrentTemplate, getTemplate } from '../../db/templates';
import { addDays } from '../../lib/dates';
import { countEpisodes } from '../../lib/episodes/episodeRules';
import { listFormModules } from '../../lib/modules/listFormModules';

/** Loads what the editor of date shows. A date that has a record keeps its template version. */
export async function loadEntryEditor(connection, { date }) {
  const entry = await getEntry(connection, date);
  const draft = await getDraft(connection, date);
  const previousEntry = await getEntry(connection, addDays(date, -1));
  const episodes = await listEpisodeSpans(connection, { startDate: date, endDate: date });
  const currentTemplate = await getCurrentTemplate(connection, 'daily');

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
    modules: listFormModules(await listModules(connection), templateIds, answeredIds),
    currentTemplate,
  };
}
