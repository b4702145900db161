import { setConditionSharing } from '../../../actions/research/setConditionSharing';
import { uploadPendingBatches } from '../../../actions/research/uploadPendingBatches';
import { applyStarterSet } from '../../../actions/setup/applyStarterSet';
import { saveTemplate } from '../../../dev/scenarios/saveTemplate';
import { addDays } from '../../../lib/dates';
import { createDiary } from '../../support/diary';
import { storeEntry } from '../../support/entries';
import { createLabValue, storeFinding } from '../../support/findings';
import { createResearchDiary, giveConsent } from '../../support/research';

const UUID_V4 = /^[0-9a-f]{8}-[0-9a-f]{4}-4[0-9a-f]{3}-[89ab][0-9a-f]{3}-[0-9a-f]{12}$/;

async function uploadAndListRecords(services) {
  await uploadPendingBatches(services);
  return services.researchServer.listRecords();
}

describe('entries', () => {
  test('a request holds the agreed fields and the participant ID as its bearer', async () => {
    const services = await createResearchDiary({ consent: { birthYearRange: '1980-1989' } });
    await storeEntry(services, '2027-01-14', { pain: 0, medication_taken: false }, 'Bad night');

    await uploadPendingBatches(services);

    const [{ body, authorization }] = services.researchServer.requests;
    expect(body).toEqual({
      participantId: expect.stringMatching(UUID_V4),
      consentVersion: '2027-01',
      birthYearRange: '1980-1989',
      sequenceNumber: 1,
      records: [{ key: 'entry', dayOffset: 0, values: { pain: 0, medication_taken: false } }],
    });
    expect(authorization).toBe(`Bearer ${body.participantId}`);
  });

  test.each([
    ['number', 38.9, { custom_1: 38.9 }],
    ['duration', 450, { custom_1: 450 }],
    ['time', '06:45', { custom_1: 6 }],
    ['choice', 'option_2', { custom_1: 'option_2' }],
    ['choice', 'unlisted', {}],
    ['multichoice', ['option_1', 'unlisted'], { custom_1: ['option_1'] }],
    ['text', 'option_1', {}],
  ])('the %s value %j is sent as %j', async (fieldType, value, expectedValues) => {
    const dailyItems = [{ label: 'Mine', fieldType, optionLabels: ['Left', 'Right'] }];
    const services = await createResearchDiary({ dailyItems });
    await storeEntry(services, '2027-01-14', { custom_1: value });

    const [record] = await uploadAndListRecords(services);

    expect(record.values).toEqual(expectedValues);
  });

  test('a backdated entry has a negative dayOffset', async () => {
    const services = await createResearchDiary();
    await storeEntry(services, '2027-01-14', { pain: 1 });
    await storeEntry(services, '2026-12-31', { pain: 2 });

    const records = await uploadAndListRecords(services);

    expect(records.map(({ dayOffset }) => dayOffset)).toEqual([-14, 0]);
  });

  test('a record over 36,500 days from the origin does not hold back the others', async () => {
    const services = await createResearchDiary();
    await storeEntry(services, '2027-01-14', { pain: 1 });
    await storeEntry(services, '1901-01-01', { pain: 2 });
    await storeFinding(services, { startAt: '1901-01-01T10:00:00+01:00' });

    expect(await uploadAndListRecords(services)).toEqual([
      { key: 'entry', dayOffset: 0, values: { pain: 1 } },
    ]);
  });
});

describe('findings', () => {
  test('an episode is sent with severity, duration, count and coded details', async () => {
    const services = await createResearchDiary();
    await saveTemplate(services, 'episode', [{ label: 'Fell', fieldType: 'boolean' }]);
    await storeFinding(services, {
      endAt: '2027-01-14T07:30:00+01:00',
      severity: 0,
      episodeCount: 3,
      values: { custom_1: true },
    });

    expect(await uploadAndListRecords(services)).toEqual([
      {
        key: 'finding_episode',
        recordId: expect.stringMatching(UUID_V4),
        dayOffset: 0,
        values: { severity: 0, duration_minutes: 90, count: 3, custom_1: true },
      },
    ]);
  });

  test('only lab values with a catalog analyte and unit are sent, without ranges', async () => {
    const services = await createResearchDiary();
    const labValues = [
      { name: 'CRP', unit: 'mg/L', value: 0.5, comparator: '<', refHigh: 5 },
      { name: 'CRP', unit: 'drops', value: 2 },
      { name: 'Own test', unit: 'mg/L', value: 3 },
    ].map(createLabValue);
    await storeFinding(services, { type: 'lab', labValues });

    const [record] = await uploadAndListRecords(services);

    expect(record.values).toEqual({
      lab_values: [{ analyte: 'crp', unit: 'mg_l', value: 0.5, comparator: 'lt' }],
    });
  });
});

describe('condition', () => {
  const createSharingDiary = () =>
    createResearchDiary({ conditionCode: 'dravet_syndrome', consent: { sharesCondition: true } });

  test('it is sent when its box was ticked', async () => {
    expect(await uploadAndListRecords(await createSharingDiary())).toEqual([
      { key: 'profile', dayOffset: 0, values: { condition: 'dravet_syndrome' } },
    ]);
  });

  test('it is not sent when its box was not ticked, also after a change', async () => {
    const services = await createResearchDiary({ conditionCode: 'dravet_syndrome' });
    await applyStarterSet(services, 'haemophilia_a');

    await uploadPendingBatches(services);

    expect(services.researchServer.requests).toEqual([]);
  });

  test('a change replaces the record', async () => {
    const services = await createSharingDiary();
    await uploadPendingBatches(services);
    await applyStarterSet(services, 'haemophilia_a');

    expect(await uploadAndListRecords(services)).toEqual([
      { key: 'profile', dayOffset: 0, values: { condition: 'haemophilia_a' } },
    ]);
  });

  test.each([
    ['a typed condition', (services) => applyStarterSet(services, 'other', 'Own name')],
    ['switching its consent off', (services) => setConditionSharing(services, false)],
  ])('%s deletes the record', async (_, changeCondition) => {
    const services = await createSharingDiary();
    await uploadPendingBatches(services);
    await changeCondition(services);

    expect(await uploadAndListRecords(services)).toEqual([]);
  });
});

describe('request size', () => {
  async function createHistory(dayCount, values, dailyItems) {
    const services = await createDiary({ dailyItems });
    for (let index = 0; index < dayCount; index += 1) {
      await storeEntry(services, addDays('2025-01-01', index), values);
    }
    await giveConsent(services);
    return services;
  }

  test('450 records are sent as 200, 200 and 50', async () => {
    const services = await createHistory(450, { pain: 1 });

    await uploadPendingBatches(services);

    const { requests } = services.researchServer;
    expect(requests.map(({ body }) => body.records.length)).toEqual([200, 200, 50]);
  });

  test('large records are split so that the server accepts all of them', async () => {
    const optionLabels = Array.from({ length: 150 }, (_, index) => `Option ${index}`);
    const codes = optionLabels.map((_, index) => `option_${index + 1}`);
    const services = await createHistory(200, { custom_1: codes }, [
      { label: 'Many', fieldType: 'multichoice', optionLabels },
    ]);

    expect(await uploadAndListRecords(services)).toHaveLength(200);
    expect(services.researchServer.requests).toHaveLength(2);
  });
});
