import fc from 'fast-check';

import {
  deleteEntryAndDraft,
  discardDraft,
  saveDraft,
  saveEntry,
} from '../../../actions/diary/changeEntry';
import { loadEntryEditor } from '../../../actions/diary/loadEntryEditor';
import { addDays } from '../../../lib/dates';
import { convertDraftInputs } from '../../../lib/diary/convertDraftInputs';
import { hasUnsavedChanges, omitBlankInputs } from '../../../lib/diary/entryForm';
import { describeModule } from '../../../lib/modules/describeModule';
import { getToday } from '../../../lib/timestamps';
import { parseFieldInputs, toFieldInputs } from '../../../lib/values/fieldInput';
import { answerFields, answersArbitrary } from './answerFields';
import { createCommand } from './createCommand';
import { areValuesValid, getModelDate, omitClearedValues } from './diaryModel';

const getAppDate = ({ services }, dayCountAgo) => addDays(getToday(services.clock), -dayCountAgo);

async function openEditor({ services, t, formatter }, date, addsModules) {
  const record = await services.database.read((connection) =>
    loadEntryEditor(connection, { date }),
  );
  const { entry, draft, currentTemplate } = record;
  const newModules = currentTemplate.modules.filter(
    (module) => addsModules && !record.modules.some(({ id }) => id === module.id),
  );
  const modules = [...record.modules, ...newModules].map((module) => describeModule(module, t));
  const savedInputs = toFieldInputs(modules, entry?.values ?? {}, formatter);
  return {
    modules,
    templateVersionId: addsModules ? currentTemplate.id : record.templateVersionId,
    savedValues: entry?.values,
    savedForm: { inputs: savedInputs, note: entry?.note ?? '' },
    inputs: draft ? convertDraftInputs(modules, draft.inputs, formatter) : savedInputs,
  };
}

function editModelEntry(model, date, changedValues, note, pressesSave) {
  const entry = model.entries[date];
  const values = omitClearedValues({ ...(model.drafts[date] ?? entry)?.values, ...changedValues });
  const hasAnswer = Object.keys(values).length > 0;
  delete model.drafts[date];
  if (pressesSave && hasAnswer && areValuesValid(model, values, entry?.values)) {
    model.entries[date] = { values, note };
  } else if (entry || hasAnswer || note !== '') {
    model.drafts[date] = { values, note };
  }
}

async function editEntry(model, app, { dayCountAgo, addsModules, answers, note, pressesSave }) {
  const { services, formatter } = app;
  const date = getAppDate(app, dayCountAgo);
  const editor = await openEditor(app, date, addsModules);
  const { modules, templateVersionId } = editor;
  const changes = answerFields(model, modules, answers, formatter);
  editModelEntry(model, getModelDate(model, dayCountAgo), changes.values, note, pressesSave);

  const inputs = omitBlankInputs({ ...editor.inputs, ...changes.inputs });
  const draftInputs = convertDraftInputs(modules, inputs, formatter);
  await (hasUnsavedChanges({ inputs, note }, editor.savedForm)
    ? saveDraft(services, { date, templateVersionId, inputs: draftInputs, note })
    : discardDraft(services, date));

  const { values, errors } = parseFieldInputs(modules, inputs, formatter, editor.savedValues);
  if (pressesSave && Object.keys(errors).length === 0 && Object.keys(values).length > 0) {
    await saveEntry(services, { date, templateVersionId, values, note });
  }
}

async function removeEntry(model, app, { dayCountAgo, keepsSavedEntry }) {
  const modelDate = getModelDate(model, dayCountAgo);
  delete model.drafts[modelDate];
  if (!keepsSavedEntry) delete model.entries[modelDate];
  const removeRecord = keepsSavedEntry ? discardDraft : deleteEntryAndDraft;
  await removeRecord(app.services, getAppDate(app, dayCountAgo));
}

const dayCountAgo = fc.nat(2);
const editArbitraries = {
  dayCountAgo,
  addsModules: fc.boolean(),
  answers: answersArbitrary,
  note: fc.constantFrom('', 'Müde, "sehr"\nam Abend'),
};

export const ENTRY_COMMANDS = [
  createCommand({ ...editArbitraries, pressesSave: fc.constant(true) }, editEntry),
  createCommand({ ...editArbitraries, pressesSave: fc.constant(false) }, editEntry),
  createCommand({ ...editArbitraries, pressesSave: fc.boolean() }, editEntry),
  createCommand({ dayCountAgo, keepsSavedEntry: fc.boolean() }, removeEntry),
];
