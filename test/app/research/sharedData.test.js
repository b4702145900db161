import { screen } from '@testing-library/react-native';

import { listSharedRecords } from '../../../actions/research/sharedData';
import { pressButton, pressRadio } from '../../support/controls';
import { storeEntry } from '../../support/entries';
import { createLabValue, storeFinding } from '../../support/findings';
import { renderApp } from '../../support/renderApp';
import { createResearchDiary } from '../../support/research';
import { openResearchScreen } from '../../support/researchScreens';

async function renderSharedData(services) {
  await renderApp({ services });
  await openResearchScreen();
  await pressButton('See what is shared');
}

test('without records it says what will appear', async () => {
  await renderSharedData(await createResearchDiary());

  expect(await screen.findByText('Save an entry, and it will appear here.')).toBeOnTheScreen();
});

test('a custom item is shown as the codes that are sent', async () => {
  const dailyItems = [{ label: 'Which knee', fieldType: 'choice', optionLabels: ['Left'] }];
  const services = await createResearchDiary({ dailyItems });
  await storeEntry(services, '2027-01-14', { custom_1: 'option_1' });

  await renderSharedData(services);

  expect(await screen.findByText('custom_1')).toBeOnTheScreen();
  expect(screen.getByText('option_1')).toBeOnTheScreen();
  expect(screen.getByText('On your phone: Which knee')).toBeOnTheScreen();
});

test('a finding is shown with its day number and lab values', async () => {
  const services = await createResearchDiary();
  const labValue = createLabValue({ name: 'crp', comparator: '<', value: 0.5, unit: 'mg/l' });
  await storeFinding(services, { type: 'lab', labValues: [labValue] });

  await renderSharedData(services);

  expect(await screen.findByRole('heading', { name: 'Day 0 · Lab result' })).toBeOnTheScreen();
  expect(screen.getByText('<0.5 mg/L')).toBeOnTheScreen();
});

test('"As sent" shows the record that the server received', async () => {
  const services = await createResearchDiary();
  await storeEntry(services, '2027-01-14', { pain: 6, sleep: 450 }, 'A note');
  await renderSharedData(services);

  await pressRadio('As sent');

  const shownRecord = JSON.parse(screen.getByText(/"dayOffset"/).props.children);
  expect([shownRecord]).toEqual(services.researchServer.listRecords());
});

test('pages continue within one date, newest first', async () => {
  const services = await createResearchDiary();
  await storeEntry(services, '2027-01-13', { pain: 1 });
  await storeFinding(services, { id: 'a' });
  await storeFinding(services, { id: 'b' });
  const readPage = (after, limit) =>
    services.database.read((connection) => listSharedRecords(connection, { after, limit }));

  const [firstItem] = await readPage(null, 1);
  const items = [firstItem, ...(await readPage(firstItem, 5))];

  expect(items.map(({ sourceId }) => sourceId)).toEqual(['b', 'a', '2027-01-13']);
});
