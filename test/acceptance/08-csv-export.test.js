import { pressButton } from '../support/controls';
import { parseCsv } from '../support/csv';
import { createDiary } from '../support/diary';
import { storeEntry } from '../support/entries';
import { storeFinding } from '../support/findings';
import { renderApp } from '../support/renderApp';
import { exportThroughSettings } from '../support/settingsScreens';

test('3 entries and 1 finding export as 3 rows and 1 row under their headers', async () => {
  const services = await createDiary();
  for (const date of ['2027-01-11', '2027-01-12', '2027-01-13']) {
    await storeEntry(services, date, { pain: 2 });
  }
  await storeFinding(services, { title: 'Fever' });
  await renderApp({ services });

  await exportThroughSettings();
  await pressButton('Share Findings');

  const [entries, findings] = services.shareSheet.sharedFiles.map((file) => parseCsv(file.text));
  expect(entries.map((row) => row.date)).toEqual(['2027-01-11', '2027-01-12', '2027-01-13']);
  expect(findings.map((row) => row.title)).toEqual(['Fever']);
});
