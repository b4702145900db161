import { formatDose } from '../../../lib/medicines/formatDosage';
import { createLocalization } from '../../support/localization';

test('formatDose allows no line break between the amount and its unit', () => {
  const dose = { medicineName: 'Naproxen', amount: 500, unit: 'mg' };

  expect(formatDose(dose, createLocalization().formatter)).toBe('Naproxen 500\u00A0mg');
});
