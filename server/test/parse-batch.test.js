import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ApiError } from '../src/http/errors.js';
import { parseBatch } from '../src/http/parse-batch.js';
import { batchSchema } from '../src/schemas/research.js';
import { buildBatch, buildEntry, RECORD_ID } from './support/client.js';

const LAB_VALUE = { analyte: 'crp', unit: 'mg_l', value: 12 };

const buildFinding = (values) => ({
  key: 'finding_lab',
  recordId: RECORD_ID,
  dayOffset: 0,
  values,
});
const buildProfile = (values) => ({ key: 'profile', dayOffset: 0, values });

function isAccepted(body) {
  try {
    parseBatch(body);
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

test.each([
  ['every value type', buildEntry(0, { a: -1.5, b: false, c: 'option_1', d: ['x'], e: [] })],
  ['the lowest dayOffset', buildEntry(-36500)],
  ['the highest dayOffset', buildEntry(36500)],
  ['a code of 48 characters', buildEntry(0, { a: 'x'.repeat(48) })],
  ['a finding without values', buildFinding({})],
  ['finding fields at their minimum', buildFinding({ severity: 0, duration_minutes: 0, count: 1 })],
  ['a comparator', buildFinding({ lab_values: [{ ...LAB_VALUE, comparator: 'lt' }] })],
  ['200 lab values', buildFinding({ lab_values: Array(200).fill(LAB_VALUE) })],
  ['a profile', buildProfile({ condition: 'hae' })],
  ['a profile deletion', buildProfile(null)],
  ['a module key with an array', { key: 'triggers', dayOffset: 0, values: ['cold'] }],
])('accepts a record with %s', (_name, record) => {
  expect(parseBatch(buildBatch({ records: [record] })).records).toEqual([record]);
});

test.each([
  ['free text as a value', buildEntry(0, { note: 'Saw Dr. Example' })],
  ['free text in an array', buildEntry(0, { triggers: ['red wine'] })],
  ['free text as a module key', buildEntry(0, { 'My pain': 3 })],
  ['free text as its key', { key: 'My pain', dayOffset: 0, values: 3 }],
  ['a calendar date as a value', buildEntry(0, { a: '2027-01-10' })],
  ['a code with a trailing newline', buildEntry(0, { a: 'x\n' })],
  ['a code of 49 characters', buildEntry(0, { a: 'x'.repeat(49) })],
  ['a __proto__ key', buildEntry(0, JSON.parse('{"__proto__":1}'))],
  ['an infinite number', buildEntry(0, { a: Infinity })],
  ['a null module value', buildEntry(0, { a: null })],
  ['a nested object', buildEntry(0, { a: { b: 1 } })],
  ['an unknown field', { ...buildEntry(0), title: 'x' }],
  ['no values', { key: 'entry', dayOffset: 0 }],
  ['a fractional dayOffset', buildEntry(1.5)],
  ['a dayOffset out of range', buildEntry(36501)],
  ['a recordId that is no UUID', { ...buildFinding({}), recordId: '17' }],
  ['key entry and a scalar', buildEntry(0, 3)],
  ['a module key and an object', { key: 'pain', dayOffset: 0, values: { a: 1 } }],
  ['severity 11', buildFinding({ severity: 11 })],
  ['a negative duration', buildFinding({ duration_minutes: -1 })],
  ['count 0', buildFinding({ count: 0 })],
  ['codes as lab values', buildFinding({ lab_values: ['crp'] })],
  ['a typed lab unit', buildFinding({ lab_values: [{ ...LAB_VALUE, unit: 'mg/L' }] })],
  ['a reference range', buildFinding({ lab_values: [{ ...LAB_VALUE, refHigh: 5 }] })],
  ['lab values in an entry', buildEntry(0, { lab_values: [LAB_VALUE] })],
  ['lab values under a detail key', buildFinding({ detail: [LAB_VALUE] })],
  ['a second profile field', buildProfile({ condition: 'hae', city: 'bonn' })],
  ['a profile on another day', { ...buildProfile({ condition: 'hae' }), dayOffset: 1 }],
])('refuses a record with %s', (_name, record) => {
  expect(() => parseBatch(buildBatch({ records: [record] }))).toThrow(/^records\.0/);
});

test.each([
  ['participantId', 'participant-1'],
  ['participantId', '3f2b8c1e-7a4d-1e9b-8c35-1d6f0a9e2b47'],
  ['consentVersion', '2027-01-10'],
  ['birthYearRange', '1984'],
  ['birthYearRange', '1980-1999'],
  ['birthYearRange', undefined],
  ['sequenceNumber', -1],
  ['sequenceNumber', 2 ** 53],
  ['records', {}],
])('refuses %s %j', (field, value) => {
  expect(() => parseBatch(buildBatch({ [field]: value }))).toThrow(`${field}: `);
});

test('refuses an unknown batch field', () => {
  expect(() => parseBatch(buildBatch({ deviceName: 'x' }))).toThrow(
    'body: Unrecognized key: "deviceName"',
  );
});

test('refuses a record with too many values before validating them', () => {
  const record = buildEntry(0, { a: Array(1500).fill({}) });

  expect(() => parseBatch(buildBatch({ records: [record] }))).toThrow(
    'records.0: must not exceed 1500 values or depth 4',
  );
});

test('names the index and rule of an invalid record', () => {
  const records = [buildEntry(0), buildFinding({ severity: 11 })];

  expect(() => parseBatch(buildBatch({ records }))).toThrow(
    'records.1: values.severity must be an integer from 0 to 10',
  );
});

test('agrees with the schema that openapi.json is generated from', () => {
  const value = fc.oneof(fc.nat(12), fc.constantFrom('x', ['x'], [LAB_VALUE]), fc.jsonValue());
  const field = fc.constantFrom('pain', 'severity', 'lab_values', 'condition', 'Pain');
  const record = fc.record({
    key: fc.constantFrom('entry', 'profile', 'finding_lab', 'pain'),
    dayOffset: fc.nat(1),
    values: fc.oneof(value, fc.dictionary(field, value, { maxKeys: 2 })),
  });

  fc.assert(
    fc.property(record, (generatedRecord) => {
      const body = buildBatch({ records: [generatedRecord] });
      expect(isAccepted(body)).toBe(batchSchema.safeParse(body).success);
    }),
    { seed: 1, numRuns: 1000 },
  );
});
