import { formatValue } from '../../../lib/values/formatValue';
import { createLocalization } from '../../support/localization';

const { t, formatter } = createLocalization('de');
const options = [
  { code: 'head', label: 'Kopf' },
  { code: 'belly', label: 'Bauch', isArchived: true },
];

test.each([
  [{ fieldType: 'scale' }, 0, '0'],
  [{ fieldType: 'number', unit: '°C' }, 38.9, '38,9\u00A0°C'],
  [{ fieldType: 'boolean' }, false, 'Nein'],
  [{ fieldType: 'choice', options }, 'belly', 'Bauch'],
  [{ fieldType: 'multichoice', options }, ['belly', 'head'], 'Kopf, Bauch'],
  [{ fieldType: 'duration' }, 450, '7\u00A0h 30\u00A0min'],
  [{ fieldType: 'time' }, '22:30', '22:30'],
  [{ fieldType: 'text' }, 'Übel', 'Übel'],
])('formatValue shows %j with %j as "%s"', (module, value, expectedText) => {
  expect(formatValue(module, value, { t, formatter })).toBe(expectedText);
});
