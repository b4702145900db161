import { createCatalogModule, createCustomModule } from '../../../lib/modules/definitions';
import { describeModule } from '../../../lib/modules/describeModule';
import { createLocalization } from '../../support/localization';

const { t } = createLocalization();

test('a catalog scale has its translated label and end labels', () => {
  expect(describeModule(createCatalogModule('pain'), createLocalization('de').t)).toMatchObject({
    label: 'Schmerzen',
    lowLabel: 'Keine',
    highLabel: 'Stärkste vorstellbare',
  });
});

test('a typed label replaces the translated one', () => {
  expect(describeModule({ ...createCatalogModule('pain'), label: 'Ache' }, t).label).toBe('Ache');
});

test('catalog options have translated labels', () => {
  const { options } = describeModule(createCatalogModule('eating'), t);

  expect(options.map(({ label }) => label)).toEqual(['Less', 'As usual', 'More']);
});

test('a custom module has the icon of its field type and a color from its key', () => {
  const module = createCustomModule('custom_7', 'daily', { label: 'Bath', fieldType: 'time' });

  expect(describeModule(module, t)).toMatchObject({ icon: 'clock-outline', color: 'teal' });
});

test.each([
  ['pain', true],
  ['eating', true],
  ['pain_location', true],
  ['preventive_medicine', false],
  ['episode', false],
  ['sleep', false],
  ['painkiller_doses', false],
])('isRepeatable of %s is %s', (key, expected) => {
  expect(describeModule(createCatalogModule(key), t).isRepeatable).toBe(expected);
});
