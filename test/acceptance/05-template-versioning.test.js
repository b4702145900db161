import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, pressRadio, setSwitch } from '../support/controls';
import { parseCsv } from '../support/csv';
import { createDiary } from '../support/diary';
import { renderHome } from '../support/diaryScreens';
import { exportThroughSettings } from '../support/settingsScreens';

async function logFatigueThenDisableIt() {
  const services = await renderHome(await createDiary());
  await pressButton('Wednesday, 13 January: Open');
  await pressRadio('Fatigue 4');
  await pressButton('Save');

  await pressControl('tab', 'Settings');
  await pressButton(/^Modules/);
  await setSwitch('Fatigue', false);
  await pressButton('Save');
  await pressControl('tab', 'Diary');
  return services;
}

test('a new entry no longer asks for disabled fatigue', async () => {
  await logFatigueThenDisableIt();

  await pressButton('New entry');

  expect(screen.getByRole('radio', { name: 'Pain 4' })).toBeVisible();
  expect(screen.queryByRole('radio', { name: 'Fatigue 4' })).toBeNull();
});

test('the old entry still shows fatigue 4', async () => {
  await logFatigueThenDisableIt();

  await pressButton('Yesterday, 13 Jan 2027, Done, Fatigue 4');

  expect(screen.getByRole('radio', { name: 'Fatigue 4' })).toBeChecked();
});

test('the CSV still shows fatigue 4', async () => {
  const services = await logFatigueThenDisableIt();

  await exportThroughSettings();

  const [entriesFile] = services.shareSheet.sharedFiles;
  expect(parseCsv(entriesFile.text)).toMatchObject([{ date: '2027-01-13', fatigue: '4' }]);
});
