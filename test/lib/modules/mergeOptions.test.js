import fc from 'fast-check';

import { createCatalogModule } from '../../../lib/modules/definitions';
import { mergeOptions } from '../../../lib/modules/mergeOptions';
import { createLocalization } from '../../support/localization';

const { t } = createLocalization();
const mild = { code: 'option_1', label: 'Mild', isArchived: false };
const strong = { code: 'option_2', label: 'Strong', isArchived: false };

test('a renamed option keeps its code', () => {
  expect(mergeOptions([mild], [{ code: 'option_1', label: 'Slight' }], t)).toEqual([
    { code: 'option_1', label: 'Slight', isArchived: false },
  ]);
});

test('a removed option is archived, and its code is not assigned again', () => {
  expect(mergeOptions([mild, strong], [mild, { code: null, label: 'Severe' }], t)).toEqual([
    mild,
    { code: 'option_3', label: 'Severe', isArchived: false },
    { code: 'option_2', label: 'Strong', isArchived: true },
  ]);
});

test('typing the label of an archived option restores it', () => {
  const storedOptions = [mild, { ...strong, isArchived: true }];

  expect(mergeOptions(storedOptions, [mild, { code: null, label: 'Strong' }], t)).toEqual([
    mild,
    strong,
  ]);
});

test('an unchanged catalog option stays translatable', () => {
  const { options } = createCatalogModule('eating');

  expect(mergeOptions(options, [{ code: 'less', label: 'Less' }], t)[0].label).toBeNull();
});

test('after any sequence of edits, each code has the label it was created with', () => {
  const labelLists = fc.array(fc.shuffledSubarray(['a', 'b', 'c', 'd', 'e']), { maxLength: 8 });

  fc.assert(
    fc.property(labelLists, (edits) => {
      const labelsByCode = {};
      let options = [];
      for (const labels of edits) {
        options = mergeOptions(
          options,
          labels.map((label) => ({ code: null, label })),
          t,
        );
        for (const { code, label } of options) labelsByCode[code] ??= label;
      }
      expect(options.map(({ code, label }) => [code, label]).sort()).toEqual(
        Object.entries(labelsByCode).sort(),
      );
    }),
  );
});
