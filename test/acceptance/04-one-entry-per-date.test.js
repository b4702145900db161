import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio } from '../support/controls';
import { renderEditor } from '../support/diaryScreens';
import { readSavedValues } from '../support/entries';

test('"New entry" opens the existing entry of today and creates no duplicate', async () => {
  const services = await renderEditor({ entries: { '2027-01-14': { pain: 6 } } });
  expect(screen.getByRole('radio', { name: 'Pain 6' })).toBeChecked();

  await pressRadio('Fatigue 2');
  await pressButton('Save');

  expect(screen.getAllByRole('button', { name: /14 Jan 2027, Done/ })).toHaveLength(1);
  expect(await readSavedValues(services)).toEqual({ '2027-01-14': { pain: 6, fatigue: 2 } });
});
