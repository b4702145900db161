import { REPORT_SECTIONS } from '../../../constants/report';
import {
  createEpisode,
  createLabResult,
  createMedicine,
  createModules,
  createReportHtml,
  getReportText,
} from '../../support/evaluation';

const records = {
  modules: createModules('pain', 'mood', 'episode', 'brief_seizures', 'free_note', 'trigger'),
  entries: [
    {
      date: '2027-01-10',
      note: 'Argued at work',
      values: { pain: 5, mood: 2, episode: true, brief_seizures: 3, free_note: 'Felt low' },
    },
  ],
  findings: [
    createEpisode('2027-01-09', {
      description: 'After wine',
      values: { trigger: ['stress'] },
      doseCount: 1,
    }),
    createLabResult('2027-01-11', { value: 12 }),
    createEpisode('2027-01-12', { type: 'visit', title: 'Check-up' }),
  ],
  doses: [
    {
      findingId: '2027-01-09',
      medicineName: 'Naproxen',
      amount: 500,
      unit: 'mg',
      takenAt: '2027-01-09T08:20:00+01:00',
      lotNumber: 'A7',
    },
  ],
  medicines: [createMedicine('Colchicine', ['2027-01-09', null, 1])],
};

const createText = (exclusions) => getReportText(createReportHtml(records, exclusions));
const fullText = createText();
const listOccurring = (texts, reportText) => texts.filter((text) => reportText.includes(text));

test.each([
  [{ moduleIds: ['mood'] }, ['Mood']],
  [{ moduleIds: ['trigger'] }, ['Suspected trigger', 'Stress']],
  [{ moduleIds: ['brief_seizures'] }, ['Brief seizures']],
  [{ moduleIds: ['free_note'] }, ['Felt low']],
  [{ sectionIds: ['notes'] }, ['Argued at work', 'Felt low', 'After wine']],
  [
    { sectionIds: ['medicines'] },
    ['Colchicine', 'Medicine change', 'Treated', 'treated', 'Naproxen'],
  ],
  [{ sectionIds: ['labs'] }, ['CRP', 'Blood test']],
  [{ sectionIds: ['findings'] }, ['Check-up', 'Attack', 'Lot A7']],
  [{ sectionIds: ['charts'] }, ['Course over time']],
  [{ sectionIds: ['statistics'] }, ['Daily values', 'Main symptoms']],
  [{ sectionIds: ['episodes'] }, ['Episode', 'Attack', 'Stress', 'Brief seizures']],
])('%j removes %j', (exclusions, texts) => {
  expect(listOccurring(texts, fullText)).toEqual(texts);
  expect(listOccurring(texts, createText(exclusions))).toEqual([]);
});

test('leaving out one module keeps the others', () => {
  expect(createText({ moduleIds: ['mood'] })).toContain('Pain (0–10)');
});

test('leaving out the episode module does not turn its days into free days', () => {
  const text = createText({ moduleIds: ['episode'] });

  expect(listOccurring(['1 Episodes', 'Episode day', 'Episode-free', 'Free day'], text)).toEqual([
    '1 Episodes',
  ]);
});

test('without any section, the report has no second page', () => {
  const reportHtml = createReportHtml(records, { sectionIds: Object.keys(REPORT_SECTIONS) });

  expect(reportHtml).not.toContain('<div class="details">');
});
