import { z } from '@hono/zod-openapi';

const MAX_DAY_OFFSET = 36500;
const MAX_ARRAY_LENGTH = 200;
export const MAX_RECORD_VALUE_COUNT = 1500;

export const FINDING_KEYS = [
  'finding_episode',
  'finding_visit',
  'finding_lab',
  'finding_imaging',
  'finding_other',
];

const codeSchema = z
  .string()
  .regex(/^[a-z][a-z0-9_]{0,47}$/)
  .openapi('Code', { description: 'A short lowercase code. No other string is accepted as data.' });

const labValueSchema = z
  .strictObject({
    analyte: codeSchema,
    unit: codeSchema,
    value: z.number(),
    comparator: z.enum(['lt', 'le', 'gt', 'ge']).optional(),
  })
  .openapi('LabValue');

const moduleValueSchema = z
  .union([z.number(), codeSchema, z.boolean(), z.array(codeSchema).max(MAX_ARRAY_LENGTH)])
  .openapi('ModuleValue');

const valueMapSchema = z
  .record(codeSchema, z.union([moduleValueSchema, z.array(labValueSchema).max(MAX_ARRAY_LENGTH)]))
  .openapi('ValueMap', {
    description:
      'Values by module key; every key is a Code. In a finding, `severity` is an integer from 0 ' +
      'to 10, `duration_minutes` a number of at least 0, `count` an integer of at least 1, and ' +
      '`lab_values` an array of LabValue, which is valid nowhere else.',
  });

const FINDING_FIELD_RULES = [
  {
    field: 'severity',
    expected: 'an integer from 0 to 10',
    isValid: (value) => Number.isInteger(value) && value >= 0 && value <= 10,
  },
  {
    field: 'duration_minutes',
    expected: 'a number of at least 0',
    isValid: (value) => typeof value === 'number' && value >= 0,
  },
  {
    field: 'count',
    expected: 'an integer of at least 1',
    isValid: (value) => Number.isInteger(value) && value >= 1,
  },
  {
    field: 'lab_values',
    expected: 'an array of lab values',
    isValid: (value) => Array.isArray(value) && value.every(isObject),
  },
];

export const FINDING_FIELDS = FINDING_FIELD_RULES.map(({ field }) => field);

function isObject(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function findProfileViolation({ dayOffset, recordId, values }) {
  if (dayOffset !== 0 || recordId !== undefined) {
    return 'a profile record must have dayOffset 0 and no recordId';
  }
  const hasOnlyCondition = typeof values.condition === 'string' && Object.keys(values).length === 1;
  return hasOnlyCondition ? undefined : 'values of a profile record must be { condition: code }';
}

function findFindingViolation(values) {
  const rule = FINDING_FIELD_RULES.find(
    ({ field, isValid }) => values[field] !== undefined && !isValid(values[field]),
  );
  return rule && `values.${rule.field} must be ${rule.expected}`;
}

function findMisplacedLabValues(values, isFinding) {
  for (const field in values) {
    const holdsLabValues = Array.isArray(values[field]) && isObject(values[field][0]);
    if (holdsLabValues && !(isFinding && field === 'lab_values')) {
      return `values.${field} must not hold lab values; only lab_values of a finding may`;
    }
  }
  return undefined;
}

/** Returns a message for the first rule that depends on the record's key and is violated. */
function findKeyViolation(record) {
  const { key, values } = record;
  if (values === null) return undefined;
  if (key === 'profile') return findProfileViolation(record);

  const isFinding = FINDING_KEYS.includes(key);
  if (key !== 'entry' && !isFinding) {
    return isObject(values) ? `values of module key ${key} must not be an object` : undefined;
  }
  if (!isObject(values)) return `values of key ${key} must be an object`;
  return (isFinding && findFindingViolation(values)) || findMisplacedLabValues(values, isFinding);
}

export const recordSchema = z
  .strictObject({
    key: codeSchema,
    dayOffset: z.int().min(-MAX_DAY_OFFSET).max(MAX_DAY_OFFSET),
    recordId: z.uuid().optional(),
    values: z.union([valueMapSchema, moduleValueSchema, z.null()], {
      error: 'must be null, a module value, or an object from code to module value or lab values',
    }),
  })
  .refine((record) => findKeyViolation(record) === undefined, {
    error: (issue) => findKeyViolation(issue.input),
  })
  .openapi('ResearchRecord', {
    description:
      `\`key\` is entry, profile or one of ${FINDING_KEYS.join(', ')}, with a ValueMap; or a ` +
      'module key, with a ModuleValue. A record replaces the stored one with the same identity: ' +
      '`recordId` if present, otherwise `key` and `dayOffset`. `values: null` deletes it. ' +
      `A record holds at most ${MAX_RECORD_VALUE_COUNT} JSON values.`,
  });
