import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import { FIELD_TYPE_ICONS } from '../../constants/fieldTypes';
import { MODULE_CATALOG } from '../../constants/moduleCatalog';
import { STARTER_SETS } from '../../constants/starterSets';
import { createI18n } from '../../i18n';

const catalogEntries = Object.entries(MODULE_CATALOG);
const catalogItems = Object.values(MODULE_CATALOG);
const optionCodes = catalogItems.flatMap((item) => item.optionCodes ?? []);

test('keys and option codes are research codes outside the namespace of typed items', () => {
  const isValidCode = (code) => /^(?!custom_|option_)[a-z][a-z0-9_]{0,47}$/.test(code);

  expect(
    [...Object.keys(MODULE_CATALOG), ...optionCodes].filter((code) => !isValidCode(code)),
  ).toEqual([]);
});

test('every icon is in the icon font', () => {
  const icons = [...catalogItems.map(({ icon }) => icon), ...Object.values(FIELD_TYPE_ICONS)];

  expect(icons.filter((icon) => !(icon in MaterialCommunityIcons.glyphMap))).toEqual([]);
});

test.each(['en', 'de'])('every catalog text exists in %s', (language) => {
  const i18n = createI18n(language);
  const textKeys = [
    ...Object.keys(MODULE_CATALOG).map((key) => `modules.${key}`),
    ...optionCodes.map((code) => `options.${code}`),
    ...catalogItems.flatMap(({ scaleEnds }) => (scaleEnds ? [`scaleEnds.${scaleEnds}.low`] : [])),
    ...Object.keys(STARTER_SETS).map((code) => `conditions.${code}`),
    ...Object.values(STARTER_SETS).map(({ episodeName }) => `episodeNames.${episodeName}`),
  ];

  expect(
    textKeys.filter((key) => !i18n.getResource(language, 'translation', `catalog.${key}`)),
  ).toEqual([]);
});

test.each([
  ['pain', 'scale'],
  ['fatigue', 'scale'],
  ['mood', 'scale'],
  ['sleep', 'duration'],
  ['episode', 'boolean'],
  ['medication_taken', 'boolean'],
  ['weight_kg', 'number'],
  ['weight_lb', 'number'],
  ['temperature_c', 'number'],
  ['temperature_f', 'number'],
  ['free_note', 'text'],
])('%s has the field type %s', (key, fieldType) => {
  expect(MODULE_CATALOG[key].fieldType).toBe(fieldType);
});

test('unit siblings refer to each other', () => {
  const oneSidedEntries = catalogEntries.filter(
    ([key, { siblingKey }]) => siblingKey && MODULE_CATALOG[siblingKey].siblingKey !== key,
  );

  expect(oneSidedEntries).toEqual([]);
});

test.each(['daily', 'episode'])('starter sets list only catalog keys of scope %s', (scope) => {
  const keys = Object.values(STARTER_SETS).flatMap(({ moduleKeys }) => moduleKeys[scope]);

  expect(keys.filter((key) => MODULE_CATALOG[key]?.scope !== scope)).toEqual([]);
});

test('only the two general starter sets lack the episode module', () => {
  const codes = Object.keys(STARTER_SETS).filter(
    (code) => !STARTER_SETS[code].moduleKeys.daily.includes('episode'),
  );

  expect(codes).toEqual(['other', 'undiagnosed']);
});
