import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressControl, pressRadio } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { storeEntry } from '../../support/entries';
import { readActiveKeys, readTemplate } from '../../support/modules';
import { addCustomItem, openModuleSetup } from '../../support/moduleScreens';
import { renderApp } from '../../support/renderApp';
import { pressDialogButton } from '../../support/systemUi';

const UNUSED_ITEM = { label: 'Bath', fieldType: 'boolean' };

let services;

async function saveEdit(dialogButtonName) {
  await pressButton('Done');
  if (dialogButtonName) await pressDialogButton(dialogButtonName);
  await pressButton('Save');
}

async function openOldEntry() {
  await pressControl('tab', 'Diary');
  await pressButton(/10 Jan 2027, Done, /);
}

beforeEach(async () => {
  services = await createDiary({
    dailyItems: ['pain', 'weight_kg', 'eating', UNUSED_ITEM],
  });
  await storeEntry(services, '2027-01-10', { pain: 6, weight_kg: 70, eating: 'less' });
  await renderApp({ services });
  await openModuleSetup();
});

describe('a new item', () => {
  const answers = { 'Answer 1': 'Mild', 'Answer 2': 'Strong' };

  test.each([
    ['Scale 0–10', 'scale', {}],
    ['Yes or no', 'boolean', {}],
    ['Number', 'number', {}],
    ['Single choice', 'choice', answers],
    ['Multiple choice', 'multichoice', answers],
    ['Duration', 'duration', {}],
    ['Time of day', 'time', {}],
    ['Text', 'text', {}],
  ])('of the kind "%s" is stored as %s', async (fieldTypeName, fieldType, texts) => {
    await addCustomItem(fieldTypeName, { Name: 'Rash', ...texts });

    await pressButton('Save');

    expect((await readTemplate(services)).modules.at(-1)).toMatchObject({
      key: 'custom_2',
      label: 'Rash',
      fieldType,
    });
  });

  test('may be named like a catalog module', async () => {
    await addCustomItem('Number', { Name: 'Weight', Unit: 'kg' });

    await pressButton('Save');

    expect(await readActiveKeys(services)).toEqual([
      'pain',
      'weight_kg',
      'eating',
      'custom_1',
      'custom_2',
    ]);
  });

  test('with a minimum above the maximum shows an error and keeps the input', async () => {
    await addCustomItem('Number', { Name: 'Water', Minimum: '300', Maximum: '20' });

    expect(screen.getByText('The maximum cannot be below the minimum.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Minimum')).toHaveDisplayValue('300');
  });

  test('needs a name', async () => {
    await addCustomItem('Yes or no', {});

    expect(screen.getByText('Give this item a name.')).toBeOnTheScreen();
  });

  test('is previewed with an added answer', async () => {
    await pressButton('Add your own item');
    await pressRadio('Single choice');
    await enterText('Name', 'Rash');
    await enterText('Answer 1', 'Mild');

    await pressButton('Add an answer');
    await enterText('Answer 3', 'Severe');

    expect(screen.getByRole('radio', { name: /Severe/ })).toBeOnTheScreen();
  });

  test('is not left without a question', async () => {
    await pressButton('Add your own item');
    await enterText('Name', 'Rash');

    await pressButton('Back');
    await pressDialogButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rash');
  });
});

describe('a new name for a used module', () => {
  beforeEach(async () => {
    await pressButton('Edit Pain, Scale 0–10');
    await enterText('Name', 'Headache');
  });

  test('appears in old entries when it is the same item', async () => {
    await saveEdit('Same item');

    await openOldEntry();

    expect(screen.getByRole('radio', { name: 'Headache 6' })).toBeChecked();
  });

  test('starts a custom module and leaves old entries when it is a new item', async () => {
    await saveEdit('New item');

    await openOldEntry();

    expect(screen.getByRole('radio', { name: 'Pain 6' })).toBeChecked();
    expect(await readActiveKeys(services)).toEqual(['custom_2', 'weight_kg', 'eating', 'custom_1']);
  });

  test('stays in the editor when the question is cancelled', async () => {
    await pressButton('Done');
    await pressDialogButton('Cancel');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Headache');
  });
});

describe('a used number module', () => {
  beforeEach(() => pressButton('Edit Weight, Number · kg'));

  test('lets an old value outside a new range be saved again', async () => {
    await enterText('Maximum', '60');
    await saveEdit();
    await openOldEntry();
    await pressRadio('Pain 2');

    await pressButton('Save');

    expect(
      screen.getByRole('button', { name: /10 Jan 2027, Done, Pain 2, Weight 70/ }),
    ).toBeOnTheScreen();
  });

  test('refuses a new value outside a new range', async () => {
    await enterText('Maximum', '60');
    await saveEdit();
    await openOldEntry();
    await enterText('Weight', '71');

    await pressButton('Save');

    expect(screen.getByText('Please enter a value from 1 to 60.')).toBeOnTheScreen();
  });

  test('explains that another unit starts a new item', async () => {
    await pressRadio('lb');

    expect(screen.getByText(/starts a new item/)).toBeOnTheScreen();
  });

  test('is replaced at its position by its sibling, and old values keep their unit', async () => {
    await pressRadio('lb');

    await saveEdit();

    expect(await readActiveKeys(services)).toEqual(['pain', 'weight_lb', 'eating', 'custom_1']);
    await pressControl('tab', 'Diary');
    expect(screen.getByRole('button', { name: /Weight 70\skg/ })).toBeOnTheScreen();
  });
});

describe('an old entry', () => {
  beforeEach(() => pressButton('Edit Eating, Single choice'));

  test('shows an answer that was removed', async () => {
    await pressButton('Remove answer 1');
    await saveEdit();

    await openOldEntry();

    expect(screen.getByRole('radio', { name: /Less/ })).toBeChecked();
  });

  test.each([
    ['Same answer', /Very little/],
    ['New answer', /Less/],
  ])('shows, after a rename with "%s", the answer %s', async (buttonName, expectedName) => {
    await enterText('Answer 1', 'Very little');
    await saveEdit(buttonName);

    await openOldEntry();

    expect(screen.getByRole('radio', { name: expectedName })).toBeChecked();
  });
});

test('an unused custom module is deleted after a confirmation', async () => {
  await pressButton('Edit Bath, Yes or no');

  await pressButton('Delete this item');
  await pressDialogButton('Delete');

  await screen.findByRole('button', { name: 'Add your own item' });
  expect(screen.queryByRole('switch', { name: 'Bath' })).toBeNull();
});
