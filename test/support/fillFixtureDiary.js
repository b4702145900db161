import { saveDraft, saveEntry } from '../../actions/diary/changeEntry';
import { startEpisode } from '../../actions/findings/episodes';
import { attachPhotos, saveFindingDraft } from '../../actions/findings/findingDraft';
import { saveFinding } from '../../actions/findings/saveFinding';
import { saveDose } from '../../actions/medicines/saveDose';
import { saveMedicine } from '../../actions/medicines/saveMedicine';
import { addReminder } from '../../actions/reminders/addReminder';
import { joinResearch } from '../../actions/research/joinResearch';
import { updateCondition } from '../../db/profile';
import { updateSettings } from '../../db/settings';
import { saveTemplate } from '../../dev/scenarios/saveTemplate';
import { createFinding } from '../../lib/findings/createFinding';
import { createFindingForm } from '../../lib/findings/findingForm';
import { createLabRow } from '../../lib/labs/labRow';

export const FIXTURE_PASSWORD = 'Grüne Okapis 2027';

/** Maps answers, which are in the order of the template, to their module IDs. */
function keyByModuleId(template, answers) {
  return Object.fromEntries(answers.map((answer, index) => [template.modules[index].id, answer]));
}

async function storeEntries(services) {
  const firstTemplate = await saveTemplate(services, 'daily', [
    ...['pain', 'temperature_c', 'sleep', 'episode', 'pain_location', 'free_note', 'fatigue'],
    { label: 'Rash', fieldType: 'choice', optionLabels: ['Mild', 'Strong'] },
    { label: 'Woke up', fieldType: 'time' },
  ]);
  const answers = [0, 38.9, 450, false, ['chest', 'belly'], 'Übel', 4, 'option_2', '06:30'];
  await saveEntry(services, {
    date: '2027-01-12',
    templateVersionId: firstTemplate.id,
    values: keyByModuleId(firstTemplate, answers),
    note: 'Müde, "sehr"\nam Abend',
  });

  const template = await saveTemplate(services, 'daily', ['pain', 'temperature_c', 'sleep']);
  const fields = { date: '2027-01-13', templateVersionId: template.id, note: '' };
  await saveEntry(services, { ...fields, values: keyByModuleId(template, [6]) });
  await saveDraft(services, { ...fields, inputs: keyByModuleId(template, [7]) });
  await saveDraft(services, {
    ...fields,
    date: '2027-01-14',
    inputs: keyByModuleId(template, [3, '37.125', { hours: '7', minutes: '15' }]),
    note: 'Not saved yet',
  });
}

async function storeFindings(services) {
  const template = await saveTemplate(services, 'episode', ['injury']);
  await saveFinding(
    services,
    createFinding({
      id: 'episode-1',
      type: 'episode',
      title: 'Attack',
      startAt: '2027-01-10T23:30:00+09:00',
      endAt: '2027-01-11T01:00:40+09:00',
      severity: 7,
      episodeCount: 2,
      values: keyByModuleId(template, [true]),
    }),
  );

  const labValue = { name: 'CRP', comparator: '<', value: 0.5, unit: 'mg/L' };
  const labFinding = createFinding({
    id: 'lab-1',
    type: 'lab',
    title: 'Blood test',
    description: 'Fasting',
    startAt: '2027-01-12T08:30:00+01:00',
    labValues: [{ id: services.createId(), ...labValue, refLow: 0, refHigh: 5 }],
  });
  const uris = await services.photoPicker.takePhoto();
  const attachments = await attachPhotos(services, labFinding, uris);
  await saveFinding(services, { ...labFinding, attachments });
  await startEpisode(services, 'Fever');

  const form = createFindingForm({ id: 'lab-2', type: 'lab', now: '2027-01-14T10:00:00+01:00' });
  const labRow = { ...createLabRow(services.createId()), name: 'Ferritin', result: '80' };
  await saveFindingDraft(services, { ...form, title: 'Open editor', labRows: [labRow] });
}

async function storeMedicine(services) {
  const dosage = { unit: 'mg', frequency: 'daily' };
  await saveMedicine(services, {
    id: 'medicine-1',
    name: 'Colchicine',
    kind: 'regular',
    dosages: [
      { ...dosage, amount: 0.5, startDate: '2026-06-01', endDate: '2026-12-31' },
      { ...dosage, amount: 1, startDate: '2027-01-01', endDate: null },
    ],
  });
  await saveDose(services, {
    medicineId: 'medicine-1',
    findingId: 'episode-1',
    takenAt: '2027-01-10T23:45:00+09:00',
    amount: 1,
    unit: 'mg',
    lotNumber: 'A7',
  });
}

/** Stores a record of every kind. scripts/generate-fixtures.js writes the result to files. */
export async function fillFixtureDiary(services) {
  await services.database.write(async (connection) => {
    const conditionCode = 'familial_mediterranean_fever';
    await updateCondition(connection, { conditionCode, conditionLabel: null });
    await updateSettings(connection, { isOnboarded: true, patientName: 'Ayşe' });
  });
  await joinResearch(
    { ...services, createId: () => '11111111-1111-4111-8111-111111111111' },
    { birthYearRange: '1990-1999', sharesCondition: true, includesHistory: true },
  );
  await storeEntries(services);
  await storeFindings(services);
  await storeMedicine(services);
  await addReminder(services, { time: '20:00', isEnabled: true });
}
