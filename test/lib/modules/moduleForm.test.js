import { createCatalogModule } from '../../../lib/modules/definitions';
import { describeModule } from '../../../lib/modules/describeModule';
import {
  changeModuleForm,
  createModuleForm,
  parseModuleForm,
} from '../../../lib/modules/moduleForm';
import { createLocalization } from '../../support/localization';

const { t, formatter } = createLocalization();

const parseForm = (fields) =>
  parseModuleForm({ ...createModuleForm(null, formatter), label: 'Peak flow', ...fields }, '.');
const parseRange = (min, max) => parseForm({ fieldType: 'number', min, max });
const parseOptions = (...labels) =>
  parseForm({ fieldType: 'choice', options: labels.map((label) => ({ code: null, label })) });

test('a blank name is refused', () => {
  expect(parseForm({ label: '  ' }).errors).toEqual({
    label: { key: 'setup.errors.labelRequired' },
  });
});

test.each([
  ['', '', null, null],
  ['0', '', 0, null],
  ['', '38,9', null, 38.9],
  ['-5', '-5', -5, -5],
])('the bounds "%s" and "%s" are %s and %s', (minText, maxText, min, max) => {
  expect(parseRange(minText, maxText).fields).toMatchObject({ min, max });
});

test('a minimum above the maximum is refused', () => {
  expect(parseRange('1', '0').errors).toEqual({ max: { key: 'setup.errors.minAboveMax' } });
});

test.each([
  ['12abc', 'values.errors.notANumber'],
  ['1,250', 'values.errors.ambiguousSeparator'],
])('the bound "%s" gives %s', (text, key) => {
  expect(parseRange(text, '').errors.min.key).toBe(key);
});

test('the fields of another type are ignored', () => {
  expect(parseForm({ fieldType: 'boolean', unit: 'kg', min: 'abc' }).fields).toEqual({
    label: 'Peak flow',
    fieldType: 'boolean',
    unit: null,
    min: null,
    max: null,
    options: [],
  });
});

test('blank options are dropped', () => {
  expect(parseOptions(' Mild ', '', 'Strong').fields.options).toEqual([
    { code: null, label: 'Mild' },
    { code: null, label: 'Strong' },
  ]);
});

test('a single option is refused', () => {
  expect(parseOptions('Mild', ' ').errors.options.key).toBe('setup.errors.tooFewOptions');
});

test('options that differ only in case are refused', () => {
  expect(parseOptions('Übel', 'übel').errors.options.key).toBe('setup.errors.duplicateOption');
});

describe('changeModuleForm', () => {
  const form = {
    ...createModuleForm(describeModule(createCatalogModule('temperature_c'), t), formatter),
    min: '35',
  };

  test('takes the range of the sibling unit', () => {
    expect(changeModuleForm(form, { unit: '°F' }, 'temperature_c', formatter)).toMatchObject({
      min: '86',
      max: '113',
    });
  });

  test('keeps an edited range when the same unit is selected again', () => {
    expect(changeModuleForm(form, { unit: '°C' }, 'temperature_c', formatter).min).toBe('35');
  });
});
