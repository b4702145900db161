import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../support/controls';
import { readExportedTables } from '../../support/csv';
import { createDiary } from '../../support/diary';
import { renderEditor } from '../../support/diaryScreens';
import { readSavedValues } from '../../support/entries';
import { renderApp, restartApp } from '../../support/renderApp';

const GERMAN_LOCALE = { languageCode: 'de', regionCode: 'DE' };
const dailyItems = [{ label: 'Dose', fieldType: 'number' }];

async function reopenDraftInGerman(text) {
  const services = await renderEditor({ dailyItems });
  await enterText('Dose', text);
  services.locale.setLocale(GERMAN_LOCALE);
  await restartApp(services);
  await pressButton('Neuer Eintrag');
  return services;
}

test('"1.125" typed in English is "1,125" in German', async () => {
  await reopenDraftInGerman('1.125');

  expect(await screen.findByLabelText('Dose')).toHaveDisplayValue('1,125');
});

test('"1,250" typed in English is still ambiguous in German', async () => {
  const services = await reopenDraftInGerman('1,250');

  await pressButton('Speichern');

  expect(await readSavedValues(services)).toEqual({});
});

test('"1,125" typed in German is 1.125 in the English export', async () => {
  const services = await createDiary({ dailyItems });
  services.locale.setLocale(GERMAN_LOCALE);
  await renderApp({ services });
  await pressButton('Neuer Eintrag');

  await enterText('Dose', '1,125');

  expect((await readExportedTables(services)).entries).toMatchObject([{ custom_1: '1.125' }]);
});
