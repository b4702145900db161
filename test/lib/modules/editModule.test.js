import fc from 'fast-check';

import { FIELD_TYPE_ICONS } from '../../../constants/fieldTypes';
import { MODULE_CATALOG } from '../../../constants/moduleCatalog';
import { createCustomModule } from '../../../lib/modules/definitions';
import { describeModule } from '../../../lib/modules/describeModule';
import { editModule, findAmbiguousRenames } from '../../../lib/modules/editModule';
import { createSetup, findModule, listActiveModules } from '../../../lib/modules/setup';
import { createLocalization } from '../../support/localization';

const { t } = createLocalization();
const water = createCustomModule('custom_1', 'daily', {
  label: 'Water',
  fieldType: 'number',
  unit: 'ml',
});

function buildSetup(activeKeys, usedKeys = []) {
  return createSetup({ scope: 'daily', storedModules: [water], activeKeys, usedKeys });
}

function buildFields(module, changes) {
  const { label, fieldType, unit, min, max, options } = describeModule(module, t);
  return { label, fieldType, unit, min, max, options, ...changes };
}

function applyEdit(setup, key, changes, decisions) {
  const original = findModule(setup, key);
  return editModule(setup, original, buildFields(original, changes), t, decisions);
}

describe('editModule', () => {
  test('edits an unused custom module in place', () => {
    const setup = applyEdit(buildSetup(['custom_1']), 'custom_1', { unit: 'l' });

    expect(listActiveModules(setup)).toMatchObject([{ key: 'custom_1', unit: 'l' }]);
  });

  test.each([{ unit: 'l' }, { fieldType: 'boolean', unit: null }])(
    'gives a used module a new key at its position for %o',
    (changes) => {
      const setup = applyEdit(
        buildSetup(['pain', 'custom_1', 'mood'], ['custom_1']),
        'custom_1',
        changes,
      );

      expect(setup.activeKeys).toEqual(['pain', 'custom_2', 'mood']);
      expect(findModule(setup, 'custom_1')).toEqual(water);
    },
  );

  test('drops the options of an unused choice that becomes a scale', () => {
    const options = ['Low', 'High'].map((label) => ({ code: null, label }));
    const setup = applyEdit(buildSetup(['custom_1']), 'custom_1', { fieldType: 'choice', options });

    const nextSetup = applyEdit(setup, 'custom_1', { fieldType: 'scale', options: [] });

    expect(findModule(nextSetup, 'custom_1').options).toEqual([]);
  });

  test('keeps the key when the range of a used module changes', () => {
    const setup = applyEdit(buildSetup(['weight_kg'], ['weight_kg']), 'weight_kg', { max: 90 });

    expect(listActiveModules(setup)).toMatchObject([{ key: 'weight_kg', label: null, max: 90 }]);
  });

  test.each([
    ['lb', 'weight_lb', 'lb'],
    ['LB', 'weight_lb', 'lb'],
    ['KG', 'weight_kg', 'kg'],
    ['stone', 'custom_2', 'stone'],
  ])('turns weight_kg with the unit %s into %s', (typedUnit, key, unit) => {
    const setup = applyEdit(buildSetup(['weight_kg']), 'weight_kg', { unit: typedUnit });

    expect(listActiveModules(setup)).toMatchObject([{ key, unit }]);
  });

  test('gives the options of a replaced catalog module typed codes', () => {
    const setup = applyEdit(buildSetup(['eating']), 'eating', { fieldType: 'multichoice' });

    expect(listActiveModules(setup)[0].options).toMatchObject([
      { code: 'option_1', label: 'Less' },
      { code: 'option_2', label: 'As usual' },
      { code: 'option_3', label: 'More' },
    ]);
  });

  test('gives an option that is a new answer a new code', () => {
    const options = [{ code: 'less', label: 'Nothing' }];

    const setup = applyEdit(
      buildSetup(['eating']),
      'eating',
      { options },
      { newOptionCodes: ['less'] },
    );

    expect(findModule(setup, 'eating').options.slice(0, 2)).toEqual([
      { code: 'option_1', label: 'Nothing', isArchived: false },
      { code: 'less', label: null, isArchived: true },
    ]);
  });

  test('restores the translated label when the catalog name is typed again', () => {
    const renamedSetup = applyEdit(buildSetup(['pain']), 'pain', { label: 'Ache' });

    expect(findModule(applyEdit(renamedSetup, 'pain', { label: 'Pain' }), 'pain').label).toBeNull();
  });

  test('never changes the type or unit of a catalog key', () => {
    const edit = fc.record({
      key: fc.constantFrom('pain', 'weight_kg', 'weight_lb', 'temperature_c', 'naps', 'eating'),
      fieldType: fc.constantFrom('number', ...Object.keys(FIELD_TYPE_ICONS)),
      unit: fc.constantFrom(null, 'kg', 'LB', '°F', 'ml'),
    });

    fc.assert(
      fc.property(fc.array(edit, { maxLength: 5 }), (edits) => {
        const { modules } = edits.reduce(
          (setup, { key, ...changes }) => applyEdit(setup, key, changes),
          buildSetup(['pain']),
        );
        const changedModules = modules.filter(
          ({ key, isCustom, fieldType, unit }) =>
            !isCustom &&
            (fieldType !== MODULE_CATALOG[key].fieldType ||
              unit !== (MODULE_CATALOG[key].unit ?? null)),
        );
        expect(changedModules).toEqual([]);
      }),
    );
  });
});

describe('findAmbiguousRenames', () => {
  test.each([
    ['a used custom module', true, 'custom_1', ['custom_1'], {}],
    ['an unused catalog module', true, 'pain', [], {}],
    ['an unused custom module', false, 'custom_1', [], {}],
    ['a module that a new type replaces', false, 'pain', ['pain'], { fieldType: 'text' }],
  ])('isLabelRenamed for %s is %s', (_, expected, key, usedKeys, changes) => {
    const setup = buildSetup([key], usedKeys);
    const original = findModule(setup, key);
    const fields = buildFields(original, { label: 'Itching', ...changes });

    expect(findAmbiguousRenames(setup, original, fields, t).isLabelRenamed).toBe(expected);
  });
});
