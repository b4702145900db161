import { screen } from '@testing-library/react-native';

import { saveTodayWithPain } from '../support/diaryScreens';
import { renderApp } from '../support/renderApp';
import { createResearchDiary } from '../support/research';
import { openResearchScreen, setConnected } from '../support/researchScreens';

test('an entry saved offline stays queued, and is sent after reconnecting', async () => {
  const services = await createResearchDiary();
  services.connectivity.setConnected(false);
  await renderApp({ services });

  await saveTodayWithPain(6);
  await openResearchScreen();

  expect(await screen.findByLabelText('Queued: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Last upload: Not yet')).toBeOnTheScreen();
  expect(services.researchServer.requests).toEqual([]);

  services.clock.advanceMinutes(25);
  await setConnected(services, true);

  expect(await screen.findByLabelText('Sent: 1')).toBeOnTheScreen();
  expect(screen.getByLabelText('Queued: 0')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Last upload: 14 Jan.*10:25$/)).toBeOnTheScreen();
  expect(services.researchServer.listRecords()).toEqual([
    { key: 'entry', dayOffset: 0, values: { pain: 6 } },
  ]);
});
