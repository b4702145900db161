import fc from 'fast-check';

import { uploadPendingBatches } from '../../../actions/research/uploadPendingBatches';
import { applyStarterSet } from '../../../actions/setup/applyStarterSet';
import { saveTemplate } from '../../../dev/scenarios/saveTemplate';
import { createDiary } from '../../support/diary';
import { storeEntry } from '../../support/entries';
import { createLabValue, storeFinding } from '../../support/findings';
import { giveConsent } from '../../support/research';

const MARKER = 'qzmarker';

// Half of the texts are valid codes, which the server's own validation would let through.
const markedText = fc
  .oneof(fc.stringMatching(/^[a-z0-9_]{0,10}$/), fc.string({ unit: 'grapheme' }))
  .map((suffix) => MARKER + suffix);

const listAnswersByFieldType = (text) => ({
  scale: 4,
  boolean: true,
  number: 1.5,
  choice: 'option_1',
  multichoice: ['option_1'],
  duration: 30,
  time: '07:15',
  text,
});

/** Saves one custom module per field type and returns their answers by module key. */
async function createAnsweredModules(services, scope, text) {
  const values = listAnswersByFieldType(text);
  const template = await saveTemplate(
    services,
    scope,
    Object.keys(values).map((fieldType) => ({
      fieldType,
      label: text,
      unit: text,
      optionLabels: [text],
    })),
  );
  return Object.fromEntries(template.modules.map(({ key, fieldType }) => [key, values[fieldType]]));
}

function storeOtherTexts({ database }, text) {
  return database.write(async (connection) => {
    const statements = [
      'UPDATE modules SET label = ?1',
      "INSERT INTO settings VALUES ('patientName', json_quote(?1))",
      "INSERT INTO settings VALUES ('reportQuestions', json_array(?1))",
      "INSERT INTO medicines VALUES ('medicine', ?1, 'regular', '')",
      "INSERT INTO dosages VALUES ('dosage', 'medicine', 1, ?1, ?1, '2027-01-01', NULL)",
      "INSERT INTO doses VALUES ('dose', 'medicine', 'local-id', '2027-01-14', 1, ?1, ?1)",
      `INSERT INTO entry_drafts (date, template_version_id, inputs, note, updated_at)
       SELECT date, template_version_id, json_object('input', ?1), ?1, '' FROM entries`,
    ];
    for (const sql of statements) await connection.runAsync(sql, [text]);
  });
}

async function fillDiary(services, text) {
  await applyStarterSet(services, 'other', text);
  const dailyValues = await createAnsweredModules(services, 'daily', text);
  await storeEntry(services, '2027-01-14', { ...dailyValues, pain: 3 }, text);
  await storeFinding(services, {
    id: 'local-id',
    title: text,
    description: text,
    endAt: '2027-01-15T06:00:00+01:00',
    values: await createAnsweredModules(services, 'episode', text),
    attachments: [{ id: 'photo', fileName: `${text}.jpg` }],
    labValues: [
      { name: text, unit: text, value: 1 },
      { name: 'CRP', unit: text, value: 2 },
      { name: text, unit: 'mg/L', value: 3 },
      { name: 'CRP', unit: 'mg/L', value: 4, refLow: 0.123, refHigh: 98.765 },
    ].map(createLabValue),
  });
  await storeOtherTexts(services, text);
}

test('no request holds typed text, a date, a local ID or a reference range', async () => {
  await fc.assert(
    fc.asyncProperty(markedText, fc.boolean(), async (text, joinsFirst) => {
      const services = await createDiary();
      if (joinsFirst) await giveConsent(services, { sharesCondition: true });
      await fillDiary(services, text);
      if (!joinsFirst) await giveConsent(services, { sharesCondition: true });

      await uploadPendingBatches(services);

      const { requests, listRecords } = services.researchServer;
      expect(listRecords().map(({ values }) => Object.keys(values).length)).toEqual([8, 10]);
      expect(JSON.stringify(requests)).not.toMatch(/qzmarker|2027-01-1|local-id|0\.123|98\.765/i);
    }),
    { numRuns: 30 },
  );
});
