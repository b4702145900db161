/**
 * kind selects the further properties: 'numeric' has min, mean and max, 'counts' has counts,
 * and 'time' and 'text' have none.
 * @typedef {object} ModuleSummary
 * @property {object} module A described module.
 * @property {'numeric' | 'counts' | 'time' | 'text'} kind
 * @property {{dayIndex: number, value: unknown}[]} points The answers, oldest first.
 * @property {number} [min]
 * @property {number} [mean]
 * @property {number} [max]
 * @property {{value: boolean | string, count: number}[]} [counts] value is an option's code.
 */

function summarizeNumbers(points) {
  let min = Infinity;
  let max = -Infinity;
  let total = 0;
  for (let index = 0; index < points.length; index += 1) {
    const { value } = points[index];
    if (value < min) min = value;
    if (value > max) max = value;
    total += value;
  }
  return { kind: 'numeric', min, mean: total / points.length, max };
}

function summarizeBooleans(points) {
  const yesCount = points.filter((point) => point.value).length;
  const counts = [
    { value: true, count: yesCount },
    { value: false, count: points.length - yesCount },
  ];
  return { kind: 'counts', counts };
}

function summarizeChoices(points, module) {
  const countsByCode = new Map();
  const addCode = (code) => countsByCode.set(code, (countsByCode.get(code) ?? 0) + 1);
  for (const { value } of points) {
    if (module.fieldType === 'multichoice') value.forEach(addCode);
    else addCode(value);
  }
  const counts = module.options
    .filter(({ code }) => countsByCode.has(code))
    .map(({ code }) => ({ value: code, count: countsByCode.get(code) }));
  return { kind: 'counts', counts: counts.sort((first, second) => second.count - first.count) };
}

const SUMMARIZERS_BY_FIELD_TYPE = {
  scale: summarizeNumbers,
  number: summarizeNumbers,
  duration: summarizeNumbers,
  boolean: summarizeBooleans,
  choice: summarizeChoices,
  multichoice: summarizeChoices,
  time: () => ({ kind: 'time' }),
  text: () => ({ kind: 'text' }),
};

// Ten years of 30 modules pass through this loop 110,000 times, so it uses no iterator.
function listPoints(records, moduleId) {
  const points = [];
  for (let index = 0; index < records.length; index += 1) {
    const value = records[index].values[moduleId];
    if (value !== undefined) points.push({ dayIndex: records[index].dayIndex, value });
  }
  return points;
}

/**
 * Summarizes each module that has an answer in records, in the order of modules.
 * @param {{dayIndex: number, values: object}[]} records
 * @returns {ModuleSummary[]}
 */
export function summarizeModules(modules, records) {
  return modules.flatMap((module) => {
    const points = listPoints(records, module.id);
    if (points.length === 0) return [];
    return { module, points, ...SUMMARIZERS_BY_FIELD_TYPE[module.fieldType](points, module) };
  });
}
