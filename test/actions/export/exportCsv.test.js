import { saveDose } from '../../../actions/medicines/saveDose';
import { saveMedicine } from '../../../actions/medicines/saveMedicine';
import { upsertDraft } from '../../../db/entryDrafts';
import { getCurrentTemplate } from '../../../db/templates';
import { saveTemplate } from '../../../dev/scenarios/saveTemplate';
import { readExportedTables } from '../../support/csv';
import { createDiary } from '../../support/diary';
import { storeEntry } from '../../support/entries';
import { storeFinding } from '../../support/findings';

function storePainDraft(services, date, pain) {
  return services.database.write(async (connection) => {
    const template = await getCurrentTemplate(connection, 'daily');
    await upsertDraft(connection, {
      date,
      templateVersionId: template.id,
      inputs: { [template.modules[0].id]: pain },
      note: '',
      updatedAt: '2027-01-14T10:00:00+01:00',
    });
  });
}

test('an entry has one cell per module key, and an unanswered module has an empty cell', async () => {
  const dailyItems = ['pain', 'fatigue', 'episode', 'temperature_c', 'pain_location'];
  const services = await createDiary({ dailyItems });
  const values = {
    pain: 0,
    episode: false,
    temperature_c: 38.9,
    pain_location: ['chest', 'belly'],
  };
  await storeEntry(services, '2027-01-13', values, 'Übel, "stark"');

  const { entries } = await readExportedTables(services);

  expect(entries).toEqual([
    {
      date: '2027-01-13',
      status: 'done',
      pain: '0',
      fatigue: '',
      episode: 'false',
      temperature_c: '38.9',
      pain_location: 'Chest | Belly',
      note: 'Übel, "stark"',
    },
  ]);
});

test('a module that was switched off keeps its column', async () => {
  const services = await createDiary({ dailyItems: ['pain', 'fatigue'] });
  await storeEntry(services, '2027-01-13', { fatigue: 4 });
  await saveTemplate(services, 'daily', ['pain']);

  const { entries } = await readExportedTables(services);

  expect(entries[0].fatigue).toBe('4');
});

test('a draft that was never saved is a row with the status draft, in date order', async () => {
  const services = await createDiary({ dailyItems: ['pain'] });
  await storeEntry(services, '2027-01-13', { pain: 3 });
  await storePainDraft(services, '2027-01-12', 5);

  const { entries } = await readExportedTables(services);

  expect(entries).toEqual([
    { date: '2027-01-12', status: 'draft', pain: '5', note: '' },
    { date: '2027-01-13', status: 'done', pain: '3', note: '' },
  ]);
});

test('a saved entry with unsaved changes exports its saved values', async () => {
  const services = await createDiary({ dailyItems: ['pain'] });
  await storeEntry(services, '2027-01-13', { pain: 3 });
  await storePainDraft(services, '2027-01-13', 9);

  const { entries } = await readExportedTables(services);

  expect(entries).toEqual([{ date: '2027-01-13', status: 'done', pain: '3', note: '' }]);
});

test('an episode has its offset, count and detail answers', async () => {
  const services = await createDiary({ conditionCode: 'dravet_syndrome' });
  await storeFinding(services, { episodeCount: 3, values: { injury: true } });

  const { findings } = await readExportedTables(services);

  expect(findings).toMatchObject([
    { type: 'episode', start: '2027-01-14T06:00:00+01:00', end: '', count: '3', injury: 'true' },
  ]);
});

test('a lab value keeps its comparator', async () => {
  const services = await createDiary();
  const labValue = { id: 'lab-1', name: 'CRP', comparator: '<', value: 0.5, unit: 'mg/L' };
  await storeFinding(services, {
    type: 'lab',
    labValues: [{ ...labValue, refLow: 0, refHigh: 5 }],
  });

  const tables = await readExportedTables(services);

  expect(tables['lab-values']).toMatchObject([
    { finding_id: 'finding-1', comparator: '<', value: '0.5', ref_low: '0', flag: 'inside' },
  ]);
});

test('a dose has its medicine, lot number and episode', async () => {
  const services = await createDiary();
  const amount = { amount: 30, unit: 'mg' };
  const dosages = [{ ...amount, frequency: '', startDate: '2027-01-01', endDate: null }];
  await saveMedicine(services, { id: 'medicine-1', name: 'Icatibant', kind: 'as_needed', dosages });
  await storeFinding(services);
  await saveDose(services, {
    ...amount,
    medicineId: 'medicine-1',
    findingId: 'finding-1',
    lotNumber: 'A7',
  });

  const { doses } = await readExportedTables(services);

  expect(doses).toEqual([
    {
      taken_at: '2027-01-14T10:00:00+01:00',
      medicine_id: 'medicine-1',
      name: 'Icatibant',
      amount: '30',
      unit: 'mg',
      lot_number: 'A7',
      finding_id: 'finding-1',
    },
  ]);
});

test('the legend gives the label, type and unit of a custom key', async () => {
  const dailyItems = [{ label: 'Water', fieldType: 'number', unit: 'l' }];
  const services = await createDiary({ dailyItems });

  const { modules } = await readExportedTables(services);

  expect(modules).toMatchObject([{ key: 'custom_1', label: 'Water', type: 'number', unit: 'l' }]);
});

test('the legend gives a daily duration in minutes, up to 24 hours', async () => {
  const services = await createDiary({ dailyItems: ['sleep'] });

  const { modules } = await readExportedTables(services);

  expect(modules).toMatchObject([{ key: 'sleep', unit: 'min', max: '1440' }]);
});
