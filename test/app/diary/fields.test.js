import { fireEventAsync, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { enterText, pressButton, pressControl, pressRadio } from '../../support/controls';
import { readExportedTables } from '../../support/csv';
import { layOutFields, renderEditor, withinField } from '../../support/diaryScreens';
import { readSavedValues } from '../../support/entries';
import { pickDateTime } from '../../support/systemUi';

const TODAY = '2027-01-14';
const ANSWERS = {
  pain: 6,
  episode: true,
  temperature_c: 38.9,
  eating: 'less',
  pain_location: ['head', 'back'],
  sleep: 450,
  woke_at: '06:30',
  free_note: 'Sore knee',
};
const ALL_FIELD_TYPES = Object.keys(ANSWERS);

async function saveAndReadToday(services) {
  await pressButton('Save');
  return (await readSavedValues(services))[TODAY];
}

test('each of the eight field types stores its answer', async () => {
  const services = await renderEditor({ dailyItems: ALL_FIELD_TYPES });
  await layOutFields();

  await pressRadio('Pain 6');
  await pressRadio('Yes');
  await enterText('Temperature', '38,9');
  await pressRadio('Less');
  await pressControl('checkbox', 'Back');
  await pressControl('checkbox', 'Head');
  await enterText('Sleep, hours', '7');
  await enterText('Sleep, minutes', '30');
  await pressButton('Woke at: Choose');
  await pickDateTime('06:30');
  await enterText('Free note', 'Sore knee');

  expect(await saveAndReadToday(services)).toEqual(ANSWERS);
});

test('the answer of each field type can be cleared again', async () => {
  const services = await renderEditor({
    dailyItems: [...ALL_FIELD_TYPES, 'mood'],
    entries: { [TODAY]: { ...ANSWERS, mood: 5 } },
  });
  await layOutFields();

  await pressButton('Clear Pain');
  await pressRadio('Yes');
  await enterText('Temperature', '');
  await pressButton('Clear Eating');
  await pressButton('Clear Pain location');
  await enterText('Sleep, hours', '');
  await enterText('Sleep, minutes', '');
  await pressButton('Clear Woke at');
  await enterText('Free note', '');

  expect(await saveAndReadToday(services)).toEqual({ mood: 5 });
});

test('an untouched field has no stored value and an empty CSV cell', async () => {
  const services = await renderEditor({ dailyItems: ['pain', 'fatigue', 'episode'] });

  await pressRadio('Pain 6');

  expect(await saveAndReadToday(services)).toEqual({ pain: 6 });
  expect((await readExportedTables(services)).entries).toMatchObject([
    { fatigue: '', episode: '' },
  ]);
});

test.each([
  ['Pain 0', { pain: 0 }],
  ['No', { medication_taken: false }],
])('"%s" alone is enough to save', async (radioName, expectedValues) => {
  const services = await renderEditor();

  await pressRadio(radioName);

  expect(await saveAndReadToday(services)).toEqual(expectedValues);
});

const getPainSlider = () => screen.getByTestId('slider-pain', { includeHiddenElements: true });

test('dragging the slider answers with its value', async () => {
  const services = await renderEditor();

  await fireEventAsync(getPainSlider(), 'valueChange', 7);

  expect(await saveAndReadToday(services)).toEqual({ pain: 7 });
});

test('a touch that ends at 0 answers only on Android, since on iOS it can be a scroll', async () => {
  await renderEditor();

  await fireEventAsync(getPainSlider(), 'slidingComplete', 0);

  const isChecked = Platform.OS === 'android';
  expect(screen.getByRole('radio', { name: 'Pain 0', checked: isChecked })).toBeOnTheScreen();
});

test('the sign button enters a negative number', async () => {
  const services = await renderEditor({
    dailyItems: [{ label: 'Balance', fieldType: 'number', min: -10, max: 10 }],
  });

  await enterText('Balance', '2.5');
  await pressButton('Change the sign of Balance');

  expect(await saveAndReadToday(services)).toEqual({ custom_1: -2.5 });
});

test('a number that cannot be negative has no sign button', async () => {
  await renderEditor({ dailyItems: ['temperature_c'] });

  expect(withinField('temperature_c').queryByRole('button')).toBeNull();
});

test.each([
  ['Note', 'note'],
  ['Free note', 'free_note'],
])('"%s" stops at 2,000 characters and shows a counter', async (label, moduleKey) => {
  await renderEditor({ dailyItems: ['free_note'] });

  await enterText(label, 'a'.repeat(2000));

  expect(screen.getByLabelText(label)).toHaveProp('maxLength', 2000);
  expect(withinField(moduleKey).getByText('2000 of 2000')).toBeVisible();
});

describe('a single choice', () => {
  const createChoice = (letters) => ({
    label: 'Place',
    fieldType: 'choice',
    optionLabels: [...letters],
  });

  test('shows six options directly', async () => {
    await renderEditor({ dailyItems: [createChoice('ABCDEF')] });

    expect(screen.getAllByRole('radio')).toHaveLength(6);
  });

  test('takes one of seven options from the picker', async () => {
    const services = await renderEditor({ dailyItems: [createChoice('ABCDEFG')] });

    if (Platform.OS === 'ios') await pressButton('Place: Not answered');
    await fireEventAsync(screen.getAllByLabelText('Place').at(-1), 'valueChange', 'option_7');
    if (Platform.OS === 'ios') await pressButton('Done');

    expect(await saveAndReadToday(services)).toEqual({ custom_1: 'option_7' });
  });
});
