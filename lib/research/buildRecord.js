import { CODE_PATTERN, MAX_ARRAY_LENGTH, MAX_DAY_OFFSET } from '../../constants/research';
import { countDaysBetween } from '../dates';
import { findLabCodes } from '../labs/labCodes';
import { countMinutesBetween } from '../timestamps';

// This file is the allowlist: a value leaves the phone only if a rule here names it.

export const COMPARATOR_CODES = { '<': 'lt', '<=': 'le', '>': 'gt', '>=': 'ge' };

const encodeNumber = (value) => (Number.isFinite(value) ? value : undefined);

const isOptionCode = (value, module) =>
  CODE_PATTERN.test(value) && module.options.some(({ code }) => code === value);

/** By field type; undefined omits the value. The type text has no encoder. */
const VALUE_ENCODERS = {
  scale: encodeNumber,
  number: encodeNumber,
  duration: encodeNumber,
  boolean: (value) => value === true,
  time: (value) => encodeNumber(Number(value.slice(0, 2))),
  choice: (value, module) => (isOptionCode(value, module) ? value : undefined),
  multichoice: (value, module) =>
    value.filter((code) => isOptionCode(code, module)).slice(0, MAX_ARRAY_LENGTH),
};

function encodeModuleValues(values, modules) {
  const encodedValues = {};
  for (const module of modules) {
    if (!(module.id in values)) continue;
    const encodedValue = VALUE_ENCODERS[module.fieldType]?.(values[module.id], module);
    if (encodedValue !== undefined) encodedValues[module.key] = encodedValue;
  }
  return encodedValues;
}

function encodeLabValue(labValue) {
  const codes = findLabCodes(labValue);
  if (!codes) return [];
  return {
    analyte: codes.analyte,
    unit: codes.unit,
    value: labValue.value,
    ...(labValue.comparator && { comparator: COMPARATOR_CODES[labValue.comparator] }),
  };
}

function encodeFinding(finding, modules) {
  const values = encodeModuleValues(finding.values, modules);
  if (finding.severity !== null) values.severity = finding.severity;
  if (finding.endAt) {
    values.duration_minutes = Math.round(countMinutesBetween(finding.startAt, finding.endAt));
  }
  if (finding.type === 'episode') values.count = finding.episodeCount;
  const labValues = finding.labValues.flatMap(encodeLabValue).slice(0, MAX_ARRAY_LENGTH);
  if (labValues.length > 0) values.lab_values = labValues;
  return values;
}

/**
 * Returns the record to send for source, or null for an entry that dayOffset cannot express.
 * @param {import('../../db/research/sources').RecordSource} source
 * @param {{originDate: string | null, conditionCode: string | null, modules: object[]}} context
 * @returns {import('../../api/schema').components['schemas']['ResearchRecord'] | null}
 */
export function buildRecord(source, { originDate, conditionCode, modules }) {
  const { key, recordId, isDeleted } = source;
  if (key === 'profile') {
    return { key, dayOffset: 0, values: isDeleted ? null : { condition: conditionCode } };
  }

  const dayOffset = countDaysBetween(originDate, source.date);
  const isInRange = Math.abs(dayOffset) <= MAX_DAY_OFFSET;
  if (key === 'entry') {
    if (!isInRange) return null;
    const values = isDeleted ? null : encodeModuleValues(source.entryValues, modules);
    return { key, dayOffset, values };
  }

  // A finding that was moved out of range may have an earlier version on the server.
  if (isDeleted || !isInRange) return { key, recordId, dayOffset: 0, values: null };
  return { key, recordId, dayOffset, values: encodeFinding(source.finding, modules) };
}
