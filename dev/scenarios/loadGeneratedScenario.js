import { range } from 'd3-array';

import { MODULE_CATALOG } from '../../constants/moduleCatalog';
import { addDays } from '../../lib/dates';
import { createTimestamp, getToday, toClockTime, toTimestamp } from '../../lib/timestamps';
import { createRandom } from './createRandom';
import { DEMO_TEXTS } from './demoTexts';
import { saveTemplate } from './saveTemplate';
import { storeScenario } from './storeScenario';

const MODULE_COUNT = 30;
const FINDINGS_PER_DAY = 5000 / 3653;
const FINDING_TYPES = [
  ...Array(14).fill('episode'),
  'lab',
  'lab',
  'lab',
  'visit',
  'imaging',
  'other',
];
const LAB_NAMES = ['CRP', 'SAA', 'ALT', 'Ferritin'];
const TEXTS = DEMO_TEXTS.en;

const VALUE_GENERATORS = {
  scale: (random) => random.getInteger(0, 10),
  boolean: (random) => random.getBoolean(0.3),
  number: (random, { min, max }) => random.getInteger(min, max),
  choice: (random, { options }) => random.pickItem(options).code,
  multichoice: (random, { options }) => [random.pickItem(options).code],
  duration: (random) => random.getInteger(0, 600),
  time: (random) => toClockTime(random.getInteger(0, 1439)),
  text: (random) => random.pickItem(TEXTS.dayNotes),
};

function generateValues(random, modules) {
  return Object.fromEntries(
    modules.map((module) => [module.key, VALUE_GENERATORS[module.fieldType](random, module)]),
  );
}

function generateFinding(random, date, detailModules, { clock, createId }) {
  const type = random.pickItem(FINDING_TYPES);
  const timeZone = clock.getTimeZone();
  const startAt = createTimestamp(date, toClockTime(random.getInteger(0, 1200)), timeZone);
  const finding = { id: createId(), type, startAt, title: TEXTS.visit };

  if (type === 'episode') {
    return {
      ...finding,
      title: random.pickItem(TEXTS.attackTitles),
      endAt: toTimestamp(Date.parse(startAt) + random.getInteger(1, 180) * 60_000, timeZone),
      severity: random.getInteger(1, 10),
      values: generateValues(random, detailModules),
    };
  }
  if (type === 'lab') {
    const labValues = LAB_NAMES.map((name) => ({
      name,
      comparator: null,
      value: random.getInteger(1, 80) / 10,
      unit: 'mg/L',
      refLow: 0,
      refHigh: 5,
    }));
    return { ...finding, title: TEXTS.bloodTest, labValues };
  }
  return { ...finding, description: TEXTS.visitPlan };
}

function listDailyKeys() {
  return Object.keys(MODULE_CATALOG)
    .filter((key) => MODULE_CATALOG[key].scope === 'daily')
    .filter((key) => !['weight_lb', 'temperature_f'].includes(key))
    .slice(0, MODULE_COUNT);
}

/**
 * Fills the dayCount days before today with random answers to 30 modules, and with findings at a
 * rate of 5,000 in ten years. Days are generated newest first, so for one seed a longer diary has
 * the same recent days as a shorter one.
 */
export async function loadGeneratedScenario(services, { dayCount, seed }) {
  const random = createRandom(seed);
  const dailyTemplate = await saveTemplate(services, 'daily', listDailyKeys());
  const detailTemplate = await saveTemplate(services, 'episode', ['trigger', 'hospital_care']);
  const today = getToday(services.clock);

  const days = range(1, dayCount + 1).map((age) => {
    const date = addDays(today, -age);
    const note = random.getBoolean(0.3) ? random.pickItem(TEXTS.dayNotes) : '';
    const findingCount =
      Math.round(age * FINDINGS_PER_DAY) - Math.round((age - 1) * FINDINGS_PER_DAY);
    return {
      entry: { date, note, values: generateValues(random, dailyTemplate.modules) },
      findings: range(findingCount).map(() =>
        generateFinding(random, date, detailTemplate.modules, services),
      ),
    };
  });

  const findings = days.flatMap((day) => day.findings);
  const dose = { amount: 500, unit: 'mg' };
  const medicine = {
    id: services.createId(),
    name: 'Naproxen',
    kind: 'as_needed',
    dosages: [{ ...dose, frequency: '', startDate: addDays(today, -dayCount), endDate: null }],
  };
  await storeScenario(services, {
    entries: days.map((day) => day.entry).reverse(),
    findings: [...findings].reverse(),
    medicines: [medicine],
    doses: findings
      .filter((finding) => finding.severity >= 8)
      .map(({ id, startAt }) => ({
        ...dose,
        medicineId: medicine.id,
        findingId: id,
        takenAt: startAt,
      })),
  });
}
