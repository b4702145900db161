import { screen } from '@testing-library/react-native';

import { getProfile } from '../../../db/profile';
import { enterText, pressButton, pressControl, pressRadio } from '../../support/controls';
import { createTestDiary } from '../../support/createTestDiary';
import { readActiveKeys } from '../../support/modules';
import {
  chooseCondition,
  completeOnboarding,
  openConditionChoice,
  openModeChoice,
  saveFirstSetup,
} from '../../support/onboardingScreens';
import { renderApp, restartApp } from '../../support/renderApp';
import { pressDialogButton } from '../../support/systemUi';

let services;

beforeEach(async () => {
  services = await createTestDiary();
});

test('skipping the condition starts with the general modules', async () => {
  await renderApp({ services });

  await completeOnboarding();

  expect(await readActiveKeys(services)).toEqual([
    'pain',
    'fatigue',
    'sleep',
    'mood',
    'medication_taken',
  ]);
});

test('a condition brings its episode questions', async () => {
  await renderApp({ services });

  await completeOnboarding({ conditionName: 'Haemophilia A' });

  expect(await readActiveKeys(services, 'episode')).toEqual([
    'bleed_sites',
    'body_side',
    'bleed_cause',
  ]);
});

test('a phone in the United States starts with °F and lb', async () => {
  services.locale.setLocale({ regionCode: 'US' });
  await renderApp({ services });
  await openConditionChoice();

  await chooseCondition('Dravet syndrome');

  expect(screen.getByRole('button', { name: 'Edit Temperature, Number · °F' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit Weight, Number · lb' })).toBeOnTheScreen();
});

test('"Another condition" stores the typed name', async () => {
  await renderApp({ services });
  await openConditionChoice();

  await pressRadio(/Another condition/);
  await enterText('Name of the condition', ' Fabry disease ');
  await pressButton('Continue');

  expect(await screen.findByRole('button', { name: /Fabry disease/ })).toBeOnTheScreen();
  expect(await services.database.read(getProfile)).toMatchObject({
    conditionCode: 'other',
    conditionLabel: 'Fabry disease',
  });
});

test('going back with a typed condition name asks first', async () => {
  await renderApp({ services });
  await openConditionChoice();
  await pressRadio(/Another condition/);
  await enterText('Name of the condition', 'Fabry');

  await pressButton('Back');
  await pressDialogButton('Keep editing');

  expect(screen.getByLabelText('Name of the condition')).toHaveDisplayValue('Fabry');
});

test('choosing another condition before saving replaces the starter set', async () => {
  await renderApp({ services });
  await openConditionChoice();
  await chooseCondition('Dravet syndrome');

  await pressButton(/Dravet syndrome/);
  await chooseCondition('Narcolepsy type 1');
  await saveFirstSetup();

  expect(await readActiveKeys(services)).toEqual([
    'sleepiness',
    'fell_asleep_at',
    'woke_at',
    'night_wakings',
    'naps',
    'episode',
  ]);
});

test('a restart before Save returns to the welcome page', async () => {
  await renderApp({ services });
  await openConditionChoice();
  await chooseCondition('Dravet syndrome');

  await restartApp(services);

  expect(await screen.findByRole('heading', { name: 'Welcome to Okapi' })).toBeOnTheScreen();
});

test('a restart after Save opens the diary', async () => {
  await renderApp({ services });
  await completeOnboarding();

  await restartApp(services);

  expect(await screen.findByRole('tab', { name: 'Diary' })).toBeOnTheScreen();
});

test('the welcome page follows a German phone', async () => {
  services.locale.setLocale({ languageCode: 'de' });

  await renderApp({ services });

  expect(await screen.findByRole('heading', { name: 'Willkommen bei Okapi' })).toBeOnTheScreen();
});

test('documentation is the preselected mode', async () => {
  await renderApp({ services });

  await openModeChoice();

  expect(screen.getByRole('radio', { name: /Documentation only/ })).toBeChecked();
});

test('"Restore a backup" opens the restore screen', async () => {
  await renderApp({ services });

  await pressButton('Restore a backup');

  expect(screen.getByRole('heading', { name: /Restore/ })).toBeOnTheScreen();
});

describe('choosing research', () => {
  beforeEach(async () => {
    await renderApp({ services });
    await openModeChoice();
    await pressRadio(/Documentation \+ research/);
    await pressButton('Continue');
  });

  test('asks for consent before the mode changes', async () => {
    expect(screen.getByRole('heading', { name: 'Your consent' })).toBeOnTheScreen();
    expect((await services.database.read(getProfile)).mode).toBe('documentation');
  });

  test('is undone by going back after consent and choosing documentation', async () => {
    await pressControl('checkbox', /I have read this/);
    await pressButton('Accept');
    await screen.findByRole('heading', { name: 'Your condition' });
    await pressButton('Back');

    await pressRadio(/Documentation only/);
    await pressButton('Continue');

    expect((await services.database.read(getProfile)).mode).toBe('documentation');
  });
});
