// A diary as plain objects. It imports nothing from the app, so that it shares no fault with it.
// Values are keyed by module key, and an answer to a choice refers to its option objects.

const TEXTS = ['Übel, "stark"', 'two\nlines', '<5 min', 'true', '😀'];

const createModule = (key, scope, fieldType, fields) => ({
  ...{ key, scope, fieldType, unit: null, min: null, max: null, options: [], isActive: true },
  ...fields,
});

export function createModel() {
  return {
    currentTime: Date.parse('2027-03-26T22:30:00Z'),
    timeZone: 'Europe/Berlin',
    labelCount: 0,
    modules: [
      createModule('pain', 'daily', 'scale'),
      createModule('sleep', 'daily', 'duration'),
      createModule('weight_kg', 'daily', 'number', { unit: 'kg', min: 1, max: 400 }),
    ],
    entries: {},
    drafts: {},
    findings: [],
    findingDraft: null,
  };
}

export const selectItem = (items, index) => items[index % items.length];

export const findModelModule = (model, key) => model.modules.find((module) => module.key === key);

export function createLabel(model) {
  model.labelCount += 1;
  return `Label ${model.labelCount}`;
}

export function getModelTimestamp({ currentTime, timeZone }) {
  const text = new Date(currentTime).toLocaleString('sv', { timeZone, timeZoneName: 'longOffset' });
  return text.replace(' ', 'T').replace(' GMT', '').replace('−', '-');
}

export function getModelDate(model, dayCountAgo) {
  const todayTime = Date.parse(getModelTimestamp(model).slice(0, 10));
  return new Date(todayTime - dayCountAgo * 86_400_000).toISOString().slice(0, 10);
}

export function isUnusedCustom(model, { key }) {
  const { entries, drafts, findings, findingDraft } = model;
  const records = [...Object.values(entries), ...Object.values(drafts), ...findings, findingDraft];
  return key.startsWith('custom_') && !records.some((record) => record && key in record.values);
}

export function addModelModule(model, definition) {
  const numbers = model.modules.map(({ key }) => Number(key.split('custom_')[1] ?? 0));
  const key = `custom_${Math.max(...numbers) + 1}`;
  const options = definition.options.map((option) => ({ ...option }));
  model.modules.push({ ...definition, key, options, isActive: true });
}

export function editModelModule(model, module, changes, isNewModule) {
  const edited = { ...module, ...changes, isActive: true };
  const isDifferent =
    isNewModule || edited.fieldType !== module.fieldType || edited.unit !== module.unit;
  if (isDifferent && !isUnusedCustom(model, module)) {
    module.isActive = false;
    addModelModule(model, edited);
  } else {
    Object.assign(module, edited);
  }
}

/** Returns an answer of the module's type. Eighths include numbers with three decimals. */
export function createAnswer({ fieldType, options }, seed) {
  return {
    scale: seed % 11,
    boolean: seed % 2 === 0,
    number: seed / 8,
    duration: seed,
    time: `0${seed % 10}:30`,
    text: selectItem(TEXTS, seed),
    choice: [selectItem(options, seed)],
    multichoice: options.slice(0, 1 + (seed % 2)),
  }[fieldType];
}

/** A saved number stays valid when the range becomes narrower. */
function omitInvalidValues(model, values, savedValues = {}) {
  return Object.fromEntries(
    Object.entries(values).filter(([key, value]) => {
      const { fieldType, min, max } = findModelModule(model, key);
      if (fieldType !== 'number' || value === savedValues[key]) return true;
      return value >= (min ?? -Infinity) && value <= (max ?? Infinity);
    }),
  );
}

export function areValuesValid(model, values, savedValues) {
  const validValues = omitInvalidValues(model, values, savedValues);
  return Object.keys(validValues).length === Object.keys(values).length;
}

export function omitClearedValues(values) {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== null));
}

function toCell(value) {
  if (!Array.isArray(value)) return String(value ?? '');
  const labels = value.map((option) => option.label);
  return labels.sort().join(' | ');
}

function toCells(model, scope, values) {
  const modules = model.modules.filter((module) => module.scope === scope);
  return Object.fromEntries(modules.map(({ key }) => [key, toCell(values[key])]));
}

/** Returns the expected CSV rows: entries by date, findings by ID and modules by key. */
export function getExpectedTables(model) {
  const toEntryRow = (date) => {
    const { values, note } = model.entries[date] ?? model.drafts[date];
    const isDone = date in model.entries;
    const cells = toCells(model, 'daily', isDone ? values : omitInvalidValues(model, values));
    return [date, { date, status: isDone ? 'done' : 'draft', ...cells, note }];
  };
  const toFindingRow = ({ id, type, title, start, end, isOngoing, values, ...counts }) => [
    id,
    {
      ...{ id, type, title, start, end: toCell(end), ongoing: toCell(isOngoing) },
      ...{ severity: '', count: type === 'episode' ? '1' : '', description: '' },
      ...toCells(model, 'episode', values),
      photo_count: toCell(counts.photoCount),
      labResults: counts.labResults.map(toCell),
    },
  ];
  const toModuleRow = ({ key, fieldType, unit, isActive }) => [
    key,
    [fieldType, fieldType === 'duration' ? 'min' : toCell(unit), toCell(!isActive)],
  ];
  return {
    entries: Object.fromEntries(Object.keys({ ...model.entries, ...model.drafts }).map(toEntryRow)),
    findings: Object.fromEntries(model.findings.map(toFindingRow)),
    modules: Object.fromEntries(model.modules.map(toModuleRow)),
  };
}
