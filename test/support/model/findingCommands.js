import fc from 'fast-check';

import { endEpisode, startEpisode } from '../../../actions/findings/episodes';
import {
  attachPhotos,
  discardFindingDraft,
  saveFindingDraft,
} from '../../../actions/findings/findingDraft';
import { loadFindingEditor } from '../../../actions/findings/loadFindingEditor';
import { removeFinding, saveFinding } from '../../../actions/findings/saveFinding';
import { changeType, createFindingForm, toFindingForm } from '../../../lib/findings/findingForm';
import { parseFindingForm } from '../../../lib/findings/parseFindingForm';
import { createLabRow } from '../../../lib/labs/labRow';
import { describeModule } from '../../../lib/modules/describeModule';
import { listFormModules } from '../../../lib/modules/listFormModules';
import { getCurrentTimestamp } from '../../../lib/timestamps';
import { answerFields, answersArbitrary } from './answerFields';
import { createCommand, indexArbitrary } from './createCommand';
import {
  areValuesValid,
  createLabel,
  getModelTimestamp,
  omitClearedValues,
  selectItem,
} from './diaryModel';

const EPISODE_NAME = 'Attack';

const listOngoing = (model) => model.findings.filter((finding) => finding.isOngoing);
const isEditorClosed = (model) => model.findingDraft === null;

function createModelFinding(model, fields) {
  const times = { start: getModelTimestamp(model), end: null, isOngoing: false };
  return { type: 'episode', ...times, values: {}, labResults: [], photoCount: 0, ...fields };
}

async function loadEditor({ services, t, formatter }, id) {
  const { savedFinding, draft, questions } = await services.database.read((connection) =>
    loadFindingEditor(connection, id),
  );
  const modules = questions.modules.map((module) => describeModule(module, t));
  const now = getCurrentTimestamp(services.clock);
  const unchangedForm = savedFinding
    ? toFindingForm(savedFinding, modules, formatter)
    : createFindingForm({ id, type: 'episode', now, episodeName: EPISODE_NAME }, formatter);
  const form = draft ?? unchangedForm;
  return {
    form,
    shownModules: listFormModules(modules, questions.currentModuleIds, Object.keys(form.inputs)),
    context: { modules, savedFinding, now, timeZone: services.clock.getTimeZone(), formatter },
  };
}

async function submitEditor(model, app) {
  const { id, type, values } = model.findingDraft;
  const { form, context } = await loadEditor(app, id);
  const { finding } = parseFindingForm(form, context);
  if (finding) await saveFinding(app.services, finding);

  const keptValues = type === 'episode' ? omitClearedValues(values) : {};
  const savedFinding = model.findings.find((candidate) => candidate.id === id);
  if (!areValuesValid(model, keptValues, savedFinding?.values)) return;
  model.findings = model.findings.filter((candidate) => candidate !== savedFinding);
  model.findings.push({ ...model.findingDraft, values: keptValues });
  model.findingDraft = null;
}

/** Continues in the open editor, or opens one. Other commands can run while it stays open. */
async function editFinding(
  model,
  app,
  { index, type, answers, labResult, addsPhoto, pressesSave },
) {
  const { services, formatter } = app;
  const newFinding = createModelFinding(model, { id: services.createId() });
  const previous = model.findingDraft ?? selectItem([newFinding, ...model.findings], index);
  const { form, shownModules, context } = await loadEditor(app, previous.id);
  const changes = answerFields(model, type === 'episode' ? shownModules : [], answers, formatter);
  const title = createLabel(model);
  const labResults = labResult === null ? [] : [labResult];
  const labRows = labResults.map((result) => ({
    ...createLabRow(services.createId()),
    name: 'CRP',
    result: `${result},5`,
  }));

  const changedForm = {
    ...changeType(form, type, EPISODE_NAME, context.timeZone),
    title,
    inputs: { ...form.inputs, ...changes.inputs },
    labRows: [...form.labRows, ...labRows],
  };
  await saveFindingDraft(services, changedForm);
  if (addsPhoto) await attachPhotos(services, changedForm, await services.photoPicker.takePhoto());
  model.findingDraft = {
    ...previous,
    type,
    title,
    isOngoing: previous.isOngoing && type === 'episode',
    values: { ...previous.values, ...changes.values },
    labResults: [...previous.labResults, ...labResults.map((result) => result + 0.5)],
    photoCount: Math.min(previous.photoCount + Number(addsPhoto), 5),
  };
  if (pressesSave) await submitEditor(model, app);
}

async function leaveEditor(model, app) {
  model.findingDraft = null;
  await discardFindingDraft(app.services);
}

async function deleteFinding(model, app, { index }) {
  const { id } = selectItem(model.findings, index);
  model.findings = model.findings.filter((finding) => finding.id !== id);
  await removeFinding(app.services, id);
}

async function toggleEpisode(model, { services }) {
  // A second start within two seconds would count as a double tap.
  model.currentTime += 60_000;
  services.clock.advanceMinutes(1);
  const [ongoing] = listOngoing(model);
  if (ongoing) {
    Object.assign(ongoing, { isOngoing: false, end: getModelTimestamp(model) });
    await endEpisode(services, ongoing.id);
  } else {
    const { id } = await startEpisode(services, EPISODE_NAME);
    model.findings.push(createModelFinding(model, { id, title: EPISODE_NAME, isOngoing: true }));
  }
}

const editArbitraries = {
  index: indexArbitrary,
  answers: answersArbitrary,
  labResult: fc.option(fc.nat(99), { freq: 2 }),
  addsPhoto: fc.boolean(),
  pressesSave: fc.boolean(),
};

export const FINDING_COMMANDS = [
  createCommand({ ...editArbitraries, type: fc.constant('episode') }, editFinding),
  createCommand({ ...editArbitraries, type: fc.constantFrom('episode', 'lab') }, editFinding),
  createCommand({}, leaveEditor, (model) => !isEditorClosed(model)),
  createCommand(
    { index: indexArbitrary },
    deleteFinding,
    (model) => isEditorClosed(model) && model.findings.length > 0,
  ),
  createCommand({}, toggleEpisode, isEditorClosed),
];
