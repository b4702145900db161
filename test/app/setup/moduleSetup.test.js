import { fireEventAsync, screen } from '@testing-library/react-native';
import ReorderableList from 'react-native-reorderable-list';

import { getProfile } from '../../../db/profile';
import { pressButton, pressControl, pressRadio, setSwitch } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { storeEntry } from '../../support/entries';
import { readActiveKeys, readTemplate } from '../../support/modules';
import { addCustomItem, openModuleSetup } from '../../support/moduleScreens';
import { renderApp } from '../../support/renderApp';
import { pressDialogButton } from '../../support/systemUi';

let services;

beforeEach(async () => {
  services = await createDiary({ dailyItems: ['pain', 'fatigue'] });
  await storeEntry(services, '2027-01-13', { fatigue: 4 });
  await renderApp({ services });
});

describe('the daily modules', () => {
  beforeEach(openModuleSetup);

  test('switches change the template on Save', async () => {
    await setSwitch('Pain', false);
    await setSwitch('Mood', true);

    await pressButton('Save');

    expect(await readActiveKeys(services)).toEqual(['fatigue', 'mood']);
    expect(screen.getByRole('button', { name: /^Modules/ })).toBeOnTheScreen();
  });

  test('opening the editor and saving without a change adds no version', async () => {
    await pressButton('Edit Pain, Scale 0–10');
    await pressButton('Done');

    await pressButton('Save');

    expect((await readTemplate(services)).version).toBe(1);
  });

  test('at least one must be on', async () => {
    await setSwitch('Pain', false);
    await setSwitch('Fatigue', false);

    expect(screen.getByText('Switch on at least one module to save.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a used module that is switched off is listed as archived', async () => {
    await setSwitch('Fatigue', false);

    expect(screen.getByRole('heading', { name: /^Archived/ })).toBeOnTheScreen();
  });

  test('dropping a dragged module changes the order', async () => {
    await fireEventAsync(screen.UNSAFE_getByType(ReorderableList), 'reorder', { from: 0, to: 1 });

    await pressButton('Save');

    expect(await readActiveKeys(services)).toEqual(['fatigue', 'pain']);
  });

  test('taps change the order', async () => {
    await pressButton('Move Fatigue');
    await pressButton('Move up');
    await pressButton('Close');

    await pressButton('Save');

    expect(await readActiveKeys(services)).toEqual(['fatigue', 'pain']);
  });

  test('leaving with changes asks, and "Keep editing" keeps them', async () => {
    await setSwitch('Mood', true);

    await pressButton('Back');
    await pressDialogButton('Keep editing');

    expect(screen.getByRole('button', { name: 'Move Mood' })).toBeOnTheScreen();
  });

  test('discarded changes are gone when the screen opens again', async () => {
    await setSwitch('Mood', true);
    await pressButton('Back');
    await pressDialogButton('Discard changes');

    await openModuleSetup();

    expect(screen.queryByRole('button', { name: 'Move Mood' })).toBeNull();
  });

  test('a failed save is reported and keeps the changes', async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    await setSwitch('Mood', true);
    services.databaseFaults.shouldFailWrites = true;

    await pressButton('Save');
    await pressDialogButton('OK');

    expect(screen.getByRole('button', { name: 'Move Mood' })).toBeOnTheScreen();
  });
});

describe('changing the condition', () => {
  async function saveCondition(offerButtonName) {
    await pressButton(/Your condition/);
    await pressRadio('Acute intermittent porphyria');
    await pressButton('Save');
    await pressDialogButton(offerButtonName);
  }

  beforeEach(openModuleSetup);

  test('appends the accepted starter set to both templates', async () => {
    await saveCondition('Add starter set');

    expect(await readActiveKeys(services)).toEqual([
      'pain',
      'fatigue',
      'nausea',
      'weakness',
      'eating',
      'episode',
    ]);
    expect(await readActiveKeys(services, 'episode')).toEqual([
      'attack_symptoms',
      'preceded_by',
      'hospital_care',
    ]);
  });

  test('stores only the condition when the starter set is declined', async () => {
    await saveCondition('Keep my modules');

    expect((await services.database.read(getProfile)).conditionCode).toBe(
      'acute_intermittent_porphyria',
    );
    expect(await readActiveKeys(services)).toEqual(['pain', 'fatigue']);
  });

  test('keeps the unsaved changes of Module setup', async () => {
    await addCustomItem('Yes or no', { Name: 'Rash' });

    await saveCondition('Add starter set');
    await pressButton('Save');

    expect(await readActiveKeys(services)).toEqual([
      'pain',
      'fatigue',
      'custom_1',
      'nausea',
      'weakness',
      'eating',
      'episode',
    ]);
  });
});

describe('the episode questions', () => {
  async function openEpisodeQuestions() {
    await pressControl('tab', 'Settings');
    await pressButton('Episode questions');
  }

  test('take catalog and custom questions', async () => {
    await openEpisodeQuestions();
    await setSwitch('Hospital care', true);
    await addCustomItem('Yes or no', { Name: 'Ambulance' });

    await pressButton('Save');

    expect(await readActiveKeys(services, 'episode')).toEqual(['hospital_care', 'custom_1']);
  });

  test('can all be switched off', async () => {
    await openEpisodeQuestions();
    await setSwitch('Hospital care', true);
    await pressButton('Save');
    await openEpisodeQuestions();

    await setSwitch('Hospital care', false);
    await pressButton('Save');

    expect(await readTemplate(services, 'episode')).toMatchObject({ version: 3, modules: [] });
  });
});
