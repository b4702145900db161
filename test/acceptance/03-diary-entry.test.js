import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio } from '../support/controls';
import { renderEditor } from '../support/diaryScreens';

test('saving pain 6 lists today as done with a streak of 1', async () => {
  await renderEditor();

  await pressRadio('Pain 6');
  await pressButton('Save');

  expect(screen.getByRole('button', { name: 'Today, 14 Jan 2027, Done, Pain 6' })).toBeVisible();
  expect(screen.getByText('Today · Done')).toBeVisible();
  expect(screen.getByText('1-day streak')).toBeVisible();
});
