import { screen } from '@testing-library/react-native';

import { createDiary } from '../../support/diary';
import { renderApp } from '../../support/renderApp';

test('a remount in the same process shows the diary without a second connection', async () => {
  const services = await createDiary();
  const openConnection = jest.fn(services.openConnection);
  const { remountApp } = await renderApp({ services: { ...services, openConnection } });
  await screen.findByRole('tab', { name: 'Diary' });

  await remountApp();

  expect(await screen.findByRole('tab', { name: 'Diary' })).toBeOnTheScreen();
  expect(openConnection).toHaveBeenCalledTimes(1);
});
