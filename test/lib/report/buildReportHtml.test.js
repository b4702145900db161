import { html } from '../../../lib/report/html';
import { estimateLineCount } from '../../../lib/report/layout';
import {
  createEntries,
  createEpisode,
  createLabResult,
  createMedicine,
  createModules,
  createReportHtml,
  getReportText,
} from '../../support/evaluation';

const createText = (records, options) => getReportText(createReportHtml(records, options));
const splitPages = (reportHtml) => reportHtml.split('<div class="details">').map(getReportText);

const painRecords = {
  modules: createModules('pain'),
  entries: createEntries('2027-01-12', [{ pain: 5 }, null, { pain: 7 }]),
};

test('page 1 counts the answers to the episode questions', () => {
  const [summaryPage] = splitPages(
    createReportHtml({
      modules: createModules('swelling_sites'),
      findings: [createEpisode('2027-01-10', { values: { swelling_sites: ['throat'] } })],
    }),
  );

  expect(summaryPage).toContain('Body sites Throat: 1');
});

test('page 1 refers to the episode details that it has no room for', () => {
  const modules = createModules(
    ...Array.from({ length: 40 }, (_, index) => ({
      scope: 'episode',
      label: `Sign${index}`,
      fieldType: 'boolean',
    })),
  );
  const values = Object.fromEntries(modules.map((module) => [module.id, true]));

  const [summaryPage] = splitPages(
    createReportHtml({ modules, findings: [createEpisode('2027-01-10', { values })] }),
  );

  expect(summaryPage).toContain(
    ` ${40 - summaryPage.match(/Sign\d+/g).length} more on page 2 and after`,
  );
});

test('page 1 states the longest duration beside the median', () => {
  const findings = [
    createEpisode('2027-01-09T08:00', { end: '2027-01-09T08:01' }),
    createEpisode('2027-01-10T08:00', { end: '2027-01-10T08:07' }),
    createEpisode('2027-01-11', { isOngoing: true }),
  ];

  const [summaryPage] = splitPages(createReportHtml({ findings }));

  expect(summaryPage).toContain('4 min Median duration');
  expect(summaryPage).toContain('Longest duration: 7 min');
});

test('html escapes text and keeps nested markup', () => {
  const markup = html`<i title="${'"\''}">${['<5 & ', html`<b>x</b>`, 0, null, false]}</i>`;

  expect(String(markup)).toBe('<i title="&quot;&#39;">&lt;5 &amp; <b>x</b>0</i>');
});

test.each([1, 70])('markup in any text of a report with %d findings stays text', (findingCount) => {
  const text = '<img src=x>';
  const modules = createModules(
    { label: text, fieldType: 'number', unit: text },
    { label: text, fieldType: 'choice', optionLabels: [text] },
    { label: text, fieldType: 'text' },
  );
  const values = { custom_1: 1, custom_2: modules[1].options[0].code, custom_3: text };
  const labResult = createLabResult('2027-01-10', { name: text, unit: text, value: 1 });
  const records = {
    modules,
    entries: [{ date: '2027-01-10', note: text, values }],
    findings: new Array(findingCount).fill({ ...labResult, title: text, description: text }),
    medicines: [createMedicine(text, ['2027-01-10', null, 1])],
  };

  const reportHtml = createReportHtml(records, {
    patientName: text,
    conditionLabel: text,
    questions: [text],
  });

  expect(reportHtml).not.toContain('<img');
  expect(reportHtml).toContain('&lt;img src=x&gt;');
});

test('text that looks like a translation placeholder is kept', () => {
  const label = '{{highLabel}} $t(common.ok)';
  const records = {
    modules: createModules({ label, fieldType: 'scale' }),
    entries: createEntries('2027-01-12', [{ custom_1: 5 }]),
  };

  expect(createText(records)).toMatch(/\{\{highLabel\}\} \$t\(common\.ok\) \(0 = \w+, 10 = \w+\)/);
});

test('a note keeps its umlauts, quotes and line breaks', () => {
  const entries = [{ date: '2027-01-14', note: 'Übel, "stark"\n<5 min', values: { pain: 1 } }];

  expect(createReportHtml({ ...painRecords, entries })).toContain(
    'Übel, &quot;stark&quot;\n&lt;5 min',
  );
});

test('the table has min, mean, max and the day count', () => {
  expect(createText(painRecords)).toContain('Pain (0 = None, 10 = Worst imaginable) 5 6 7 2 ');
});

test('without episodes, page 1 leads with the symptoms', () => {
  const [summary] = splitPages(createReportHtml(painRecords));

  expect(summary).toContain('Pain (0–10) 6 5 – 7 2');
  expect(summary).not.toContain('Episode days');
});

test('an episode figure stands beside that of the preceding period', () => {
  const findings = ['2027-01-02', '2027-01-04', '2027-01-10'].map((date) => createEpisode(date));

  expect(createText({ findings })).toContain('1 Episodes before: 2');
});

test('page 1 has the latest lab value with its flag and the previous value', () => {
  const findings = [
    createLabResult('2027-01-08', { value: 0.5, comparator: '<' }),
    createLabResult('2027-01-12', { value: 12 }),
  ];

  const [summary] = splitPages(createReportHtml({ findings }));

  expect(summary).toContain('CRP 12 mg/L ↑ Above range 0–5 12 Jan 2027 &lt;0.5 mg/L (8 Jan 2027)');
});

test('a German report has German words and decimal commas', () => {
  const findings = [createLabResult('2027-01-08', { value: 0.5, comparator: '<' })];

  expect(createText({ findings }, { language: 'de' })).toMatch(/Letzte Laborwerte.*&lt;0,5 mg\/L/);
});

describe('with 40 medicines', () => {
  const medicines = Array.from({ length: 40 }, (_, index) =>
    createMedicine(`Drug${index}`, ['2026-01-01', null, 1]),
  );
  const [summary, details] = splitPages(
    createReportHtml({ ...painRecords, medicines }, { questions: ['Why?', 'When?', 'How?'] }),
  );

  test('page 1 counts the rows that continue on page 2', () => {
    const omittedCount = details.match(/Drug\d+/g).length;

    expect(summary).toContain(` ${omittedCount} more on page 2 `);
    expect(summary.match(/Drug\d+/g)).toHaveLength(40 - omittedCount);
  });

  test('the questions stay on page 1', () => {
    expect(summary).toContain('1. Why? 2. When? 3. How?');
  });
});

test.each([
  ['nod nod', 100, 1],
  ['nod nod nod nod nod', 100, 2],
  ['W'.repeat(25), 120, 3],
])('estimateLineCount of "%s" in %d px is %d', (text, width, expectedCount) => {
  expect(estimateLineCount(text, width)).toBe(expectedCount);
});
