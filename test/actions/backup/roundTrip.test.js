import fc from 'fast-check';

import { deleteAllData } from '../../../actions/cleanup/deleteAllData';
import { buildCsvFiles } from '../../../actions/export/exportCsv';
import { upsertDose } from '../../../db/doses';
import { upsertEntry } from '../../../db/entries';
import { upsertDraft } from '../../../db/entryDrafts';
import { upsertFinding } from '../../../db/findings';
import { upsertMedicine } from '../../../db/medicines';
import { loadScenario } from '../../../dev/scenarios/loadScenario';
import { saveTemplate } from '../../../dev/scenarios/saveTemplate';
import { addDays } from '../../../lib/dates';
import { createFinding } from '../../../lib/findings/createFinding';
import { createBackupBytes, readPhotos, restoreBytes } from '../../support/backups';
import { createTestDiary } from '../../support/createTestDiary';
import { seedOnboarding } from '../../support/seedOnboarding';
import { createLocalization } from '../../support/localization';

const TIMESTAMP = '2027-01-10T08:00:00+01:00';

// SQLite drivers end a string at U+0000, which no keyboard produces.
const text = fc
  .string({ unit: 'binary', maxLength: 20 })
  .map((value) => value.replaceAll('\0', ''));
const number = fc.double({ min: -1e9, max: 1e9, noNaN: true });

const entryArbitrary = fc.record({
  note: text,
  answers: fc.tuple(fc.nat(10), fc.boolean(), number, text),
  isDraft: fc.boolean(),
});

const findingArbitrary = fc.record({
  type: fc.constantFrom('episode', 'visit', 'lab', 'imaging', 'other'),
  title: text,
  description: text,
  severity: fc.option(fc.nat(10)),
  labValues: fc.array(
    fc.record({
      name: text,
      comparator: fc.constantFrom(null, '<', '>='),
      value: number,
      unit: text,
      refLow: fc.option(number),
      refHigh: fc.option(number),
    }),
    { maxLength: 3 },
  ),
  photos: fc.array(fc.uint8Array({ maxLength: 200 }), { maxLength: 5 }),
  doseAmount: fc.double({ min: 0.001, max: 5000, noNaN: true }),
});

const diaryArbitrary = fc.record({
  label: text,
  entries: fc.array(entryArbitrary, { maxLength: 8 }),
  findings: fc.array(findingArbitrary, { maxLength: 4 }),
});

// Most runs have no password, because scrypt takes longer than the rest of a run.
const passwordArbitrary = fc.oneof({ arbitrary: fc.constant(null), weight: 4 }, text);

function storeGeneratedEntry({ database, createId }, template, date, { note, answers, isDraft }) {
  const fields = { date, note, templateVersionId: template.id, updatedAt: TIMESTAMP };
  const values = Object.fromEntries(template.modules.map(({ id }, index) => [id, answers[index]]));
  const inputs = { [template.modules[0].id]: answers[0] };
  return database.write((connection) =>
    isDraft
      ? upsertDraft(connection, { ...fields, inputs })
      : upsertEntry(connection, { ...fields, id: createId(), values, createdAt: TIMESTAMP }),
  );
}

async function storeGeneratedFinding(
  { database, files, createId },
  { photos, doseAmount, ...fields },
) {
  const attachments = photos.map(() => ({ id: createId(), fileName: `${createId()}.jpg` }));
  for (const [index, { fileName }] of attachments.entries()) {
    await files.writeBytes('photos', fileName, photos[index]);
  }
  const id = createId();
  const labValues = fields.labValues.map((labValue) => ({ ...labValue, id: createId() }));
  const dosage = {
    id,
    amount: 1,
    unit: 'mg',
    frequency: '',
    startDate: '2027-01-01',
    endDate: null,
  };
  const medicine = { id, name: fields.title, kind: 'as_needed', createdAt: TIMESTAMP };
  const dose = { id, medicineId: id, findingId: id, takenAt: TIMESTAMP, unit: 'mg', lotNumber: '' };
  await database.write(async (connection) => {
    const finding = createFinding({ ...fields, id, startAt: TIMESTAMP, labValues, attachments });
    await upsertFinding(connection, finding);
    await upsertMedicine(connection, { ...medicine, dosages: [dosage] });
    await upsertDose(connection, { ...dose, amount: doseAmount });
  });
}

async function createGeneratedDiary({ label, entries, findings }) {
  const services = await createTestDiary();
  const customModule = { label: `Custom ${label}`, fieldType: 'number' };
  const dailyItems = ['pain', 'medication_taken', customModule, 'free_note'];
  const template = await seedOnboarding(services, { dailyItems });
  for (const [index, entry] of entries.entries()) {
    await storeGeneratedEntry(services, template, addDays('2027-01-01', index), entry);
  }
  for (const finding of findings) await storeGeneratedFinding(services, finding);
  await saveTemplate(services, 'daily', ['pain', 'mood']);
  return services;
}

async function readCsvAndPhotos(services) {
  return {
    csv: await buildCsvFiles(services, createLocalization()),
    photos: await readPhotos(services),
  };
}

async function expectLosslessRoundTrip(services, password) {
  const expected = await readCsvAndPhotos(services);
  const bytes = await createBackupBytes(services, password);
  await deleteAllData(services);
  expect(await readCsvAndPhotos(services)).not.toEqual(expected);

  await restoreBytes(services, bytes, password);

  expect(await readCsvAndPhotos(services)).toEqual(expected);
}

test('backup, delete all and restore gives identical CSV files and photo bytes', () =>
  fc.assert(
    fc.asyncProperty(diaryArbitrary, passwordArbitrary, async (diary, password) =>
      expectLosslessRoundTrip(await createGeneratedDiary(diary), password),
    ),
    { numRuns: 25 },
  ));

test('half a year of 30 modules survives the same round trip', async () => {
  const services = await createTestDiary();
  await loadScenario(services, 'halfYear');

  await expectLosslessRoundTrip(services, null);
});
