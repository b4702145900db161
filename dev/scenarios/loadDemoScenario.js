import { range } from 'd3-array';

import { updateCondition } from '../../db/profile';
import { resolveLanguage } from '../../i18n';
import { addDays } from '../../lib/dates';
import { createTimestamp, getToday, toTimestamp } from '../../lib/timestamps';
import { createRandom } from './createRandom';
import { DEMO_TEXTS } from './demoTexts';
import { saveTemplate } from './saveTemplate';
import { storeScenario } from './storeScenario';

// Every position in time is a number of days before today.
const DAY_COUNT = 183;
const DOSE_CHANGE_AGE = 74;
const MISSED_DAY_AGES = [13, 27, 46, 47, 81, 102, 103, 104, 139, 160];
const ATTACKS = [
  { age: 2, time: '06:40', hours: 14, severity: 7, trigger: 'stress', site: 'belly' },
  { age: 18, time: '21:10', hours: 46, severity: 5, trigger: 'infection', site: 'chest' },
  { age: 52, time: '04:30', hours: 30, severity: 6, trigger: 'unsure', site: 'belly' },
  { age: 84, time: '17:45', hours: 62, severity: 9, trigger: 'missed_medicine', site: 'belly' },
  { age: 99, time: '08:15', hours: 38, severity: 7, trigger: 'stress', site: 'belly' },
  { age: 118, time: '22:30', hours: 55, severity: 8, trigger: 'exertion', site: 'joints' },
  { age: 135, time: '05:50', hours: 40, severity: 7, trigger: 'stress', site: 'chest' },
  { age: 152, time: '13:20', hours: 50, severity: 8, trigger: 'infection', site: 'belly' },
  { age: 171, time: '03:05', hours: 44, severity: 8, trigger: 'unsure', site: 'belly' },
];
const BLOOD_TESTS = [
  { age: 6, crp: 12, saa: 5.8, creatinine: 0.84 },
  { age: 35, crp: 3.1, saa: 4.2, creatinine: 0.81 },
  { age: 80, crp: 48, saa: 112, creatinine: 0.88 },
  { age: 146, crp: 21, saa: 34, creatinine: 0.85 },
];

function findAttack(age) {
  return ATTACKS.find((attack) => {
    const lastDayIndex = Math.floor((Number(attack.time.slice(0, 2)) + attack.hours) / 24);
    return age <= attack.age && age >= attack.age - lastDayIndex;
  });
}

function createEntry(age, { random, texts, getDate }) {
  const attack = findAttack(age);
  const { getInteger, getBoolean, pickItem } = random;
  const pain = attack ? attack.severity - (attack.age - age) : getInteger(1, 3);
  const dayNote = getBoolean(0.15) ? pickItem(texts.dayNotes) : '';
  return {
    date: getDate(age),
    note: attack ? pickItem(texts.attackNotes) : dayNote,
    values: {
      pain,
      fatigue: Math.min(10, pain + getInteger(0, 2) + 1),
      sleep: 30 * (attack ? getInteger(9, 12) : getInteger(13, 17)),
      medication_taken: getBoolean(0.95),
      temperature_c: (attack ? getInteger(382, 396) : getInteger(364, 370)) / 10,
      episode: Boolean(attack),
    },
  };
}

function createAttack(attack, index, { random, texts, getTimestamp, services }) {
  const startAt = getTimestamp(attack.age, attack.time);
  const endMilliseconds = Date.parse(startAt) + attack.hours * 3_600_000;
  return {
    id: services.createId(),
    type: 'episode',
    title: texts.attackTitles[index % texts.attackTitles.length],
    description: index % 3 === 0 ? texts.attackDescription : '',
    startAt,
    endAt: toTimestamp(endMilliseconds, services.clock.getTimeZone()),
    severity: attack.severity,
    values: {
      peak_temperature_c: random.getInteger(386, 398) / 10,
      episode_pain_location: [attack.site],
      trigger: [attack.trigger],
    },
  };
}

function createBloodTest({ age, crp, saa, creatinine }, { texts, getTimestamp }) {
  return {
    type: 'lab',
    title: texts.bloodTest,
    startAt: getTimestamp(age, '09:15'),
    labValues: [
      { name: 'CRP', value: crp, unit: 'mg/L', refLow: 0, refHigh: 5 },
      { name: 'SAA', value: saa, unit: 'mg/L', refLow: null, refHigh: 6.4 },
      { name: texts.creatinine, value: creatinine, unit: 'mg/dL', refLow: 0.5, refHigh: 1.1 },
    ].map((labValue) => ({ ...labValue, comparator: null })),
  };
}

function createAppointments({ texts, getTimestamp }) {
  return [
    { type: 'visit', age: DOSE_CHANGE_AGE, title: texts.visit, description: texts.doseRaised },
    { type: 'visit', age: 165, title: texts.visit, description: texts.visitPlan },
    { type: 'imaging', age: 30, title: texts.ultrasound, description: texts.ultrasoundResult },
    { type: 'other', age: 63, title: texts.vaccination },
  ].map(({ age, ...finding }) => ({ ...finding, startAt: getTimestamp(age, '11:00') }));
}

function createMedicines({ texts, getDate, services }) {
  const createDosage = (amount, frequency, startAge, endDate = null) => ({
    amount,
    unit: 'mg',
    frequency,
    startDate: getDate(startAge),
    endDate,
  });
  return [
    {
      name: texts.colchicine,
      kind: 'regular',
      dosages: [
        createDosage(1, texts.perDay, 400, getDate(DOSE_CHANGE_AGE + 1)),
        createDosage(1.5, texts.perDay, DOSE_CHANGE_AGE),
      ],
    },
    { name: 'Naproxen', kind: 'as_needed', dosages: [createDosage(500, '', 400)] },
  ].map((medicine) => ({ ...medicine, id: services.createId() }));
}

/** Six months of a fictional patient with familial Mediterranean fever. Today is still open. */
export async function loadDemoScenario(services) {
  const { clock, database, locale } = services;
  const getDate = (age) => addDays(getToday(clock), -age);
  const context = {
    services,
    random: createRandom(1),
    texts: DEMO_TEXTS[resolveLanguage('system', locale.getLocale().languageCode)],
    getDate,
    getTimestamp: (age, time) => createTimestamp(getDate(age), time, clock.getTimeZone()),
  };

  const condition = { conditionCode: 'familial_mediterranean_fever', conditionLabel: null };
  await database.write((connection) => updateCondition(connection, condition));
  const dailyKeys = ['pain', 'fatigue', 'medication_taken', 'sleep', 'temperature_c', 'episode'];
  await saveTemplate(services, 'daily', dailyKeys);
  await saveTemplate(services, 'episode', [
    'peak_temperature_c',
    'episode_pain_location',
    'trigger',
  ]);

  const attacks = ATTACKS.map((attack, index) => createAttack(attack, index, context));
  const medicines = createMedicines(context);
  await storeScenario(services, {
    entries: range(DAY_COUNT, 0, -1)
      .filter((age) => !MISSED_DAY_AGES.includes(age))
      .map((age) => createEntry(age, context)),
    findings: [
      ...attacks,
      ...BLOOD_TESTS.map((bloodTest) => createBloodTest(bloodTest, context)),
      ...createAppointments(context),
    ],
    medicines,
    doses: attacks
      .filter((attack) => attack.severity >= 7)
      .map((attack) => ({
        medicineId: medicines[1].id,
        findingId: attack.id,
        takenAt: toTimestamp(Date.parse(attack.startAt) + 20 * 60_000, clock.getTimeZone()),
        amount: 500,
        unit: 'mg',
      })),
    settings: { reportQuestions: context.texts.questions },
  });
}
