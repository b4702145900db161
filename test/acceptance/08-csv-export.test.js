import { fireEventAsync, screen } from '@testing-library/react-native';

import { exportThroughSettings, parseCsv } from '../support/csv';
import { renderApp } from '../support/renderApp';
import { createDocumentationDiary, storeEntry, storeFinding } from '../support/research';

test('3 entries and 1 finding export as 3 rows and 1 row under their headers', async () => {
  const services = await createDocumentationDiary();
  for (const date of ['2027-01-11', '2027-01-12', '2027-01-13']) {
    await storeEntry(services, date, { pain: 2 });
  }
  await storeFinding(services, { title: 'Fever' });
  await renderApp({ services });

  await exportThroughSettings();
  await fireEventAsync.press(await screen.findByRole('button', { name: 'Share Findings' }));

  const [entries, findings] = services.shareSheet.sharedFiles.map((file) => parseCsv(file.text));
  expect(entries.map((row) => row.date)).toEqual(['2027-01-11', '2027-01-12', '2027-01-13']);
  expect(findings.map((row) => row.title)).toEqual(['Fever']);
});
