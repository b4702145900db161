import { MINUTES_PER_HOUR } from '../../constants/dates';
import { MAX_FRACTION_DIGITS, parseNumber } from './parseNumber';

/**
 * What a field holds while it is edited. For a number it is the typed text, and for a duration
 * the typed hours and minutes, so it can be invalid. For the other types it is the value itself.
 * null and undefined mean unanswered.
 * @typedef {number | boolean | string | string[] | {hours: string, minutes: string} | null} FieldInput
 */

/** @returns {FieldInput} */
export function toFieldInput(module, value, formatter) {
  if (value === undefined || value === null) return null;
  if (module.fieldType === 'number') return String(value).replace('.', formatter.decimalSeparator);
  if (module.fieldType === 'duration') {
    return {
      hours: String(Math.floor(value / MINUTES_PER_HOUR)),
      minutes: String(value % MINUTES_PER_HOUR),
    };
  }
  return value;
}

/** 0 and false are answers. Blank text, an empty selection and a blank duration are not. */
export function isBlankInput(input) {
  if (input === undefined || input === null) return true;
  if (typeof input === 'string') return input.trim() === '';
  if (typeof input === 'object') return Object.values(input).every(isBlankInput);
  return false;
}

function parseDuration(input, decimalSeparator) {
  const hours = parseNumber(input.hours, decimalSeparator);
  const minutes = parseNumber(input.minutes, decimalSeparator);
  if (hours.error || minutes.error || hours.value < 0 || minutes.value < 0) {
    return { error: { code: 'notADuration' } };
  }
  return { value: Math.round((hours.value ?? 0) * MINUTES_PER_HOUR + (minutes.value ?? 0)) };
}

function findBoundsError({ min, max }, value, formatBound) {
  const isInRange = value >= (min ?? -Infinity) && value <= (max ?? Infinity);
  if (isInRange) return null;
  if (max === null) return { code: 'belowMin', min: formatBound(min) };
  if (min === null) return { code: 'aboveMax', max: formatBound(max) };
  return { code: 'outOfRange', min: formatBound(min), max: formatBound(max) };
}

function findLimitError(module, value, formatter) {
  if (module.fieldType === 'duration') {
    return findBoundsError({ min: null, max: module.maxMinutes }, value, formatter.formatDuration);
  }
  if (module.isInteger && !Number.isInteger(value)) return { code: 'notAnInteger' };
  return findBoundsError(module, value, (bound) =>
    formatter.formatNumber(bound, MAX_FRACTION_DIGITS),
  );
}

/**
 * Returns the value of input, which is null when it is unanswered.
 * @param {import('../modules/describeModule').DescribedModule} module
 * @param {FieldInput} input
 * @param {unknown} [savedValue] Stays valid even if the module's range has since become narrower.
 * @returns {{value: unknown} | {error: import('./parseNumber').InputError}}
 */
export function parseFieldInput(module, input, formatter, savedValue) {
  if (isBlankInput(input)) return { value: null };
  if (module.fieldType !== 'number' && module.fieldType !== 'duration') return { value: input };

  const parseInput = module.fieldType === 'number' ? parseNumber : parseDuration;
  const result = parseInput(input, formatter.decimalSeparator);
  if (result.error || result.value === savedValue) return result;

  const error = findLimitError(module, result.value, formatter);
  return error ? { error } : result;
}

/** Converts values to inputs. Both are keyed by module ID. */
export function toFieldInputs(modules, values, formatter) {
  return Object.fromEntries(
    modules
      .filter((module) => module.id in values)
      .map((module) => [module.id, toFieldInput(module, values[module.id], formatter)]),
  );
}

/**
 * Parses the inputs of a whole form. All objects are keyed by module ID, and an unanswered module
 * is in neither result.
 * @returns {{values: object, errors: Record<string, import('./parseNumber').InputError>}}
 */
export function parseFieldInputs(modules, inputs, formatter, savedValues = {}) {
  const values = {};
  const errors = {};
  for (const module of modules) {
    const result = parseFieldInput(module, inputs[module.id], formatter, savedValues[module.id]);
    if (result.error) errors[module.id] = result.error;
    else if (result.value !== null) values[module.id] = result.value;
  }
  return { values, errors };
}
