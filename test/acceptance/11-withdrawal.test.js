import { screen } from '@testing-library/react-native';

import { uploadPendingBatches } from '../../actions/research/uploadPendingBatches';
import { pressButton, pressControl } from '../support/controls';
import { storeEntry } from '../support/entries';
import { renderApp } from '../support/renderApp';
import { createResearchDiary, readResearchStatus } from '../support/research';
import { confirmWithdrawal, openResearchScreen } from '../support/researchScreens';

test('Withdraw clears the queue and the server, switches the mode and keeps the diary', async () => {
  const services = await createResearchDiary();
  await storeEntry(services, '2027-01-13', { pain: 3 });
  await uploadPendingBatches(services);
  await storeEntry(services, '2027-01-14', { pain: 6 });
  services.researchServer.addFaults({ type: 'loseRequest' });
  await renderApp({ services });
  await openResearchScreen();
  expect(await screen.findByLabelText('Queued: 1')).toBeOnTheScreen();

  await confirmWithdrawal();

  expect(await screen.findByRole('heading', { name: 'Documentation only' })).toBeOnTheScreen();
  expect((await readResearchStatus(services)).queuedCount).toBe(0);
  expect(services.researchServer.listRecords()).toEqual([]);

  await pressButton('Back');
  await pressControl('tab', 'Diary');
  expect(await screen.findByText('2-day streak')).toBeOnTheScreen();
});
