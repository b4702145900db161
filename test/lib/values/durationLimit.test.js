import { createTranslator } from '../../../i18n';
import { createFormatter } from '../../../lib/createFormatter';
import { createCatalogModule } from '../../../lib/modules/definitions';
import { parseFieldInput } from '../../../lib/values/fieldInput';

const formatter = createFormatter({ language: 'en' }, createTranslator('en'));

test.each([
  ['sleep', '24', { value: 1440 }],
  ['sleep', '80', { error: { code: 'aboveMax', max: '24\u00A0h' } }],
  ['time_to_relief', '80', { value: 4800 }],
])('%s of %s hours gives %j', (key, hours, expectedResult) => {
  const result = parseFieldInput(createCatalogModule(key), { hours, minutes: '' }, formatter);

  expect(result).toEqual(expectedResult);
});
