import { exportReport } from '../../../actions/evaluation/exportReport';
import { saveDose } from '../../../actions/medicines/saveDose';
import { saveMedicine } from '../../../actions/medicines/saveMedicine';
import { upsertDose } from '../../../db/doses';
import { listMedicines, upsertMedicine } from '../../../db/medicines';
import { saveTemplate } from '../../../dev/scenarios/saveTemplate';
import { createDiary } from '../../support/diary';
import { storeEntry } from '../../support/entries';
import { getReportText } from '../../support/evaluation';
import { createLabValue, storeFinding, storeFindings } from '../../support/findings';
import { createLocalization } from '../../support/localization';

const RANGE = { startDate: '2027-01-08', endDate: '2027-01-14' };

async function exportText(services) {
  await exportReport(services, RANGE, createLocalization(), () => {});
  return getReportText(services.shareSheet.sharedFiles[0].text);
}

test.each([
  ['DE', 'a4'],
  ['US', 'letter'],
  [null, 'a4'],
])('the region %s prints on %s', async (regionCode, paperSize) => {
  const services = await createDiary();
  services.locale.setLocale({ regionCode });

  await exportText(services);

  expect(services.printer.jobs).toMatchObject([{ paperSize }]);
});

test('the PDF is moved to the exports directory', async () => {
  const services = await createDiary();

  await exportText(services);

  expect(await services.files.list('exports')).toEqual([
    'Okapi-report_2027-01-08_to_2027-01-14.pdf',
  ]);
});

test('the previous lab value can lie before the period', async () => {
  const services = await createDiary();
  const results = [
    ['2025-03-01', 'CRP', 1],
    ['2026-06-01', 'crp', 2],
    ['2024-01-01', 'crp', 3],
    ['2027-01-10', 'CRP', 4],
  ];
  for (const [date, name, value] of results) {
    const labValues = [createLabValue({ name, value, unit: 'mg/L' })];
    await storeFinding(services, {
      id: date,
      type: 'lab',
      startAt: `${date}T09:00:00+01:00`,
      labValues,
    });
  }

  expect(await exportText(services)).toContain('CRP 4 mg/L 0–5 10 Jan 2027 2 mg/L (1 Jun 2026)');
});

test('only the doses of the period are counted', async () => {
  const services = await createDiary();
  const amount = { amount: 500, unit: 'mg' };
  await services.database.write(async (connection) => {
    await upsertMedicine(connection, {
      id: 'naproxen',
      name: 'Naproxen',
      kind: 'as_needed',
      createdAt: '2026-01-01T09:00:00+01:00',
      dosages: [{ id: 'dosage', ...amount, frequency: '', startDate: '2026-01-01', endDate: null }],
    });
    for (const time of ['2027-01-07T23:59', '2027-01-08T00:00', '2027-01-14T09:00']) {
      const takenAt = `${time}:00+01:00`;
      await upsertDose(connection, {
        id: time,
        medicineId: 'naproxen',
        findingId: null,
        takenAt,
        ...amount,
        lotNumber: '',
      });
    }
  });

  expect(await exportText(services)).toContain('Naproxen 500 mg As needed · 2 doses logged');
});

test.each([0, 60])(
  'an episode is listed with its doses among %i other findings',
  async (otherCount) => {
    const services = await createDiary();
    const episode = { id: 'attack', type: 'episode', startAt: '2027-01-09T23:00:00+01:00' };
    await storeFindings(services, [episode, ...new Array(otherCount).fill({})]);
    const dosage = {
      amount: 30,
      unit: 'mg',
      frequency: '',
      startDate: '2026-01-01',
      endDate: null,
    };
    await saveMedicine(services, { name: 'Icatibant', kind: 'as_needed', dosages: [dosage] });
    const [medicine] = await services.database.read(listMedicines);
    const dose = { medicineId: medicine.id, findingId: 'attack', amount: 30, unit: 'mg' };
    await saveDose(services, { ...dose, takenAt: '2027-01-09T23:20:00+01:00', lotNumber: 'A7' });
    await saveDose(services, { ...dose, takenAt: '2027-01-10T05:30:00+01:00' });

    expect(await exportText(services)).toContain(
      'Icatibant 30 mg (23:20, Lot A7) · Icatibant 30 mg (10 Jan, 05:30)',
    );
  },
);

test('modules follow the current template, and archived ones come last', async () => {
  const services = await createDiary();
  await storeEntry(services, '2027-01-10', { pain: 1, fatigue: 2, mood: 3 });
  await saveTemplate(services, 'daily', ['mood', 'fatigue']);

  expect((await exportText(services)).match(/\w+(?= \(0–10\))/g)).toEqual([
    'Mood',
    'Fatigue',
    'Pain',
  ]);
});
