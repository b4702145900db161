import { fireEventAsync, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { enterText, pressButton } from '../../support/controls';
import { readExportedTables } from '../../support/csv';
import { createDiary } from '../../support/diary';
import { layOutFields, renderEditor, withinField } from '../../support/diaryScreens';
import { readDraftDates, readSavedValues } from '../../support/entries';
import { renderApp } from '../../support/renderApp';

const dailyItems = ['temperature_c', 'weight_kg'];

async function renderGermanEditor() {
  const services = await createDiary({ dailyItems });
  services.locale.setLocale({ languageCode: 'de', regionCode: 'DE' });
  await renderApp({ services });
  await pressButton('Neuer Eintrag');
  return services;
}

test.each([
  ['7,2,5', 'Please enter just one number.'],
  ['12abc', 'Please enter just one number.'],
  ['1e3', 'Please enter just one number.'],
  ['1,250', 'Please write 1250 or 1.250.'],
  ['401', 'Please enter a value from 1 to 400.'],
])('"%s" blocks saving, stays in its field, and shows "%s"', async (text, message) => {
  const services = await renderEditor({ dailyItems });

  await enterText('Weight', text);
  await pressButton('Save');

  expect(withinField('weight_kg').getByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue(text);
  expect(await readSavedValues(services)).toEqual({});
});

test('"1.250" in German asks which number is meant', async () => {
  await renderGermanEditor();

  await enterText('Gewicht', '1.250');
  await pressButton('Speichern');

  expect(withinField('weight_kg').getByRole('alert')).toHaveTextContent(
    'Bitte schreib 1250 oder 1,250.',
  );
});

test('"38.9" in German is shown with a comma and exported with a point', async () => {
  const services = await renderGermanEditor();

  await enterText('Temperatur', '38.9');
  await pressButton('Speichern');
  await pressButton(/Temperatur 38,9 °C$/);

  expect(screen.getByLabelText('Temperatur')).toHaveDisplayValue('38,9');
  expect((await readExportedTables(services)).entries).toMatchObject([{ temperature_c: '38.9' }]);
});

test('an error appears when the field loses the focus, not while typing', async () => {
  await renderEditor({ dailyItems });

  await enterText('Temperature', '3');
  expect(screen.queryByRole('alert')).toBeNull();
  await fireEventAsync(screen.getByLabelText('Temperature'), 'blur');

  expect(screen.getByRole('alert')).toHaveTextContent('Please enter a value from 30 to 45.');
});

test('an error disappears when its field changes', async () => {
  await renderEditor({ dailyItems });
  await enterText('Temperature', '3');
  await pressButton('Save');

  await enterText('Temperature', '37');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('a refused save says so above the button, until the next change', async () => {
  const message = 'Not saved yet. Please check the marked fields.';
  await renderEditor({ dailyItems });
  await enterText('Weight', '0');

  await pressButton('Save');
  expect(screen.getByText(message)).toBeOnTheScreen();

  await enterText('Weight', '70');
  expect(screen.queryByText(message)).toBeNull();
});

test('saving scrolls to the first invalid field', async () => {
  await renderEditor({ dailyItems: ['pain', ...dailyItems] });
  await layOutFields();

  await enterText('Weight', '0');
  await enterText('Temperature', '0');
  await pressButton('Save');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 90, animated: true });
});

test('a note without an answer stays a draft, and the editor says why', async () => {
  const services = await renderEditor();

  await enterText('Note', 'Tired');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('To save, give at least one answer.');
  expect(await readDraftDates(services)).toEqual(['2027-01-14']);
});
