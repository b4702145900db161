import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { renderApp } from '../../support/renderApp';
import { exportThroughSettings, openSettingsRow } from '../../support/settingsScreens';
import { pressDialogButton } from '../../support/systemUi';

async function exportOnFullDisk() {
  const { services } = await renderApp({ services: await createDiary() });
  jest.spyOn(console, 'warn').mockImplementation();
  services.files.failWrites(2);
  await exportThroughSettings();
  return services;
}

test('an export opens the share sheet with a dated entries file', async () => {
  const { services } = await renderApp({ services: await createDiary() });

  await exportThroughSettings();

  expect(services.shareSheet.sharedFiles).toMatchObject([
    { name: 'okapi-entries-2027-01-14.csv', mimeType: 'text/csv' },
  ]);
});

test.each([
  ['Share Findings', 'okapi-findings-2027-01-14.csv'],
  ['Share Lab values', 'okapi-lab-values-2027-01-14.csv'],
])('"%s" shares %s', async (buttonName, expectedName) => {
  const { services } = await renderApp({ services: await createDiary() });
  await exportThroughSettings();

  await pressButton(buttonName);

  expect(services.shareSheet.sharedFiles.at(-1).name).toBe(expectedName);
});

test('an export shows its time', async () => {
  await renderApp({ services: await createDiary() });

  await exportThroughSettings();

  expect(await screen.findByText('Last export: 14 Jan 2027, 10:00')).toBeOnTheScreen();
});

test('a failed write shows an error and no share sheet', async () => {
  const services = await exportOnFullDisk();

  expect(await screen.findByText('The export did not work')).toBeOnTheScreen();
  expect(services.shareSheet.sharedFiles).toEqual([]);
});

test('a failed write leaves the last export time unchanged', async () => {
  await exportOnFullDisk();

  await pressDialogButton('OK');

  expect(screen.getByText('No export yet')).toBeOnTheScreen();
});

test('an export shows a progress bar until the files exist', async () => {
  const services = await createDiary();
  const { writeText } = services.files;
  let allowWrites;
  const permission = new Promise((resolve) => (allowWrites = resolve));
  services.files.writeText = (...parameters) => permission.then(() => writeText(...parameters));
  await openSettingsRow(services, /^Export/);

  fireEvent.press(await screen.findByRole('button', { name: 'Export all data as CSV' }));

  expect(await screen.findByRole('progressbar', { name: 'Making your files' })).toBeOnTheScreen();
  allowWrites();
  await screen.findByText('Last export: 14 Jan 2027, 10:00');
  expect(screen.queryByRole('progressbar', { name: 'Making your files' })).toBeNull();
});
