import { screen } from '@testing-library/react-native';

import { saveTemplate } from '../../../dev/scenarios/saveTemplate';
import { enterText, pressButton } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { createLabValue, readFindings, storeFinding } from '../../support/findings';
import { openNewFinding, openSavedFinding } from '../../support/findingScreens';
import { restartApp, setAppState } from '../../support/renderApp';

const GERMAN_LOCALE = { languageCode: 'de', regionCode: 'DE' };
const ENGLISH_LOCALE = { languageCode: 'en', regionCode: 'GB' };

let services;

async function restartWithLocale(locale) {
  services.locale.setLocale(locale);
  await restartApp(services);
}

/** Android keeps the process when the phone's language changes. */
async function resumeWithLocale(locale) {
  await setAppState(services, 'background');
  services.locale.setLocale(locale);
  await setAppState(services, 'active');
}

beforeEach(async () => {
  services = await createDiary();
  await saveTemplate(services, 'episode', [{ label: 'Lactate', fieldType: 'number' }]);
});

test('a lab value and its range typed in English are saved unchanged in German', async () => {
  await openNewFinding(services);
  await pressButton('Add a lab value');
  await enterText('Name', 'TSH');
  await enterText('Value', '<1.250');
  await enterText('Range from', '1.125');
  await enterText('Range to', '4.500');
  await restartWithLocale(GERMAN_LOCALE);

  await pressButton('Speichern');

  expect(await readFindings(services)).toMatchObject([
    { labValues: [{ comparator: '<', value: 1.25, refLow: 1.125, refHigh: 4.5 }] },
  ]);
});

test('an answer "1,250" typed in English is still ambiguous in German', async () => {
  await openNewFinding(services);
  await enterText('Lactate', '1,250');
  await restartWithLocale(GERMAN_LOCALE);

  await pressButton('Speichern');

  expect(await readFindings(services)).toEqual([]);
});

test('an answer "1,125" typed in German is "1.125" in English', async () => {
  await openNewFinding(services);
  await resumeWithLocale(GERMAN_LOCALE);
  await enterText('Lactate', '1,125');

  await restartWithLocale(ENGLISH_LOCALE);

  expect(await screen.findByLabelText('Lactate')).toHaveDisplayValue('1.125');
});

test('an open editor follows a change of language', async () => {
  await openNewFinding(services);
  await enterText('Lactate', '1.125');

  await resumeWithLocale(GERMAN_LOCALE);

  expect(screen.getByLabelText('Lactate')).toHaveDisplayValue('1,125');
});

test('a saved finding opened in German shows a decimal comma and has no changes', async () => {
  await storeFinding(services, { labValues: [createLabValue({ value: 1.125 })] });
  await openSavedFinding(services, 'Fever');
  await pressButton('Back');
  await resumeWithLocale(GERMAN_LOCALE);

  await pressButton(/^Fever,/);
  expect(await screen.findByRole('button', { name: /^CRP 1,125/ })).toBeOnTheScreen();
  await pressButton('Zurück');

  expect(screen.queryByRole('button', { name: 'Speichern' })).toBeNull();
});
