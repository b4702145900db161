import fc from 'fast-check';

import { createCatalogModule } from '../../../lib/modules/definitions';
import { describeModule } from '../../../lib/modules/describeModule';
import { parseFieldInput, parseFieldInputs, toFieldInput } from '../../../lib/values/fieldInput';
import { createLocalization } from '../../support/localization';

const { t, formatter } = createLocalization('de');
const createModule = (fieldType, fields) => ({ fieldType, min: null, max: null, ...fields });
const weight = createModule('number', { min: 20, max: 300 });
const duration = createModule('duration');

test.each([
  ['scale', undefined],
  ['boolean', null],
  ['number', ' '],
  ['multichoice', []],
  ['duration', { hours: '', minutes: '' }],
  ['text', ' \n'],
])('a %s with the input %j is unanswered', (fieldType, input) => {
  expect(parseFieldInput(createModule(fieldType), input, formatter)).toEqual({ value: null });
});

test.each([
  ['scale', 0, 0],
  ['boolean', false, false],
  ['number', '0', 0],
  ['duration', { hours: '0', minutes: '' }, 0],
])('a %s with the input %j is an answer', (fieldType, input, value) => {
  expect(parseFieldInput(createModule(fieldType), input, formatter)).toEqual({ value });
});

test.each([
  ['20', 20],
  ['300', 300],
])('the bound %s is valid', (input, value) => {
  expect(parseFieldInput(weight, input, formatter)).toEqual({ value });
});

test.each([
  [{ min: 20, max: 300.5 }, '300,6', { code: 'outOfRange', min: '20', max: '300,5' }],
  [{ min: 0 }, '-1', { code: 'belowMin', min: '0' }],
  [{ max: 0 }, '1', { code: 'aboveMax', max: '0' }],
  [{ isInteger: true }, '1,5', { code: 'notAnInteger' }],
])('a number module with %j refuses %s', (fields, input, error) => {
  expect(parseFieldInput(createModule('number', fields), input, formatter)).toEqual({ error });
});

test.each([
  [{ min: 0 }, '999999', 999999],
  [{ max: 0 }, '-999999', -999999],
])('a number module with only %j has no other bound', (fields, input, value) => {
  expect(parseFieldInput(createModule('number', fields), input, formatter)).toEqual({ value });
});

test('a saved value stays valid outside a range that was narrowed later', () => {
  expect(parseFieldInput(weight, '12,5', formatter, 12.5)).toEqual({ value: 12.5 });
});

test.each([
  [{ hours: '7', minutes: '30' }, 450],
  [{ hours: '', minutes: '90' }, 90],
  [{ hours: '7,5', minutes: '' }, 450],
])('the duration %j is %i minutes', (input, value) => {
  expect(parseFieldInput(duration, input, formatter)).toEqual({ value });
});

test.each([
  { hours: 'x', minutes: '' },
  { hours: '1', minutes: '-5' },
])('the duration %j is refused', (input) => {
  expect(parseFieldInput(duration, input, formatter)).toEqual({ error: { code: 'notADuration' } });
});

test.each([
  ['sleep', '24', { value: 1440 }],
  ['sleep', '25', { error: { code: 'aboveMax', max: '24\u00A0h' } }],
  ['activity', '25', { error: { code: 'aboveMax', max: '24\u00A0h' } }],
  ['double_vision', '25', { error: { code: 'aboveMax', max: '24\u00A0h' } }],
  ['time_to_relief', '80', { value: 4800 }],
])('the catalog duration %s of %s hours gives %j', (key, hours, expectedResult) => {
  const module = describeModule(createCatalogModule(key), t);

  expect(parseFieldInput(module, { hours, minutes: '' }, formatter)).toEqual(expectedResult);
});

test('every duration survives the round trip through its input', () => {
  fc.assert(
    fc.property(fc.nat(100_000), (value) => {
      const input = toFieldInput(duration, value, formatter);

      expect(parseFieldInput(duration, input, formatter)).toEqual({ value });
    }),
  );
});

test('parseFieldInputs separates values from errors and omits unanswered modules', () => {
  const modules = ['valid', 'invalid', 'untouched'].map((id) => ({ ...weight, id }));

  expect(parseFieldInputs(modules, { valid: '70,5', invalid: '12abc' }, formatter)).toEqual({
    values: { valid: 70.5 },
    errors: { invalid: { code: 'notANumber' } },
  });
});
