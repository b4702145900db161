import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { readFindings } from '../../support/findings';
import { renderApp } from '../../support/renderApp';

test('with large text, Undo can be dismissed without undoing', async () => {
  const dimensions = { ...Dimensions.get('window'), fontScale: 2 };
  Dimensions.set({ window: dimensions, screen: dimensions });
  const services = await createDiary();
  await renderApp({ services });
  await pressButton('Start');

  await pressButton('Close');

  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
  expect(await readFindings(services)).toHaveLength(1);
});
