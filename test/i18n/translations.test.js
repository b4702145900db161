import { resolveLanguage } from '../../i18n';
import { de } from '../../i18n/de';
import { en } from '../../i18n/en';

function listTexts(section, prefix = '') {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listTexts(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(translations) {
  return Object.fromEntries(
    listTexts(translations).map(([key, text]) => [key, new Set(text.match(/{{\w+}}/g))]),
  );
}

test('German has the same keys and placeholders as English', () => {
  expect(listPlaceholders(de)).toEqual(listPlaceholders(en));
});

test.each([
  ['system', 'de', 'de'],
  ['system', 'fr', 'en'],
  ['en', 'de', 'en'],
])('the setting %s on a phone in %s resolves to %s', (setting, languageCode, expectedLanguage) => {
  expect(resolveLanguage(setting, languageCode)).toBe(expectedLanguage);
});
