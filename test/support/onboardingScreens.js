import { screen } from '@testing-library/react-native';

import { pressButton, pressRadio } from './controls';

async function continueFrom(headingName) {
  await screen.findByRole('heading', { name: headingName });
  await pressButton('Continue');
}

/** Goes from the first welcome page to the choice of mode. */
export async function openModeChoice() {
  await continueFrom('Welcome to Okapi');
  await continueFrom('Ready for your next appointment');
  await screen.findByRole('heading', { name: 'How will you use Okapi?' });
}

/** Goes from the first welcome page to the choice of condition, in documentation mode. */
export async function openConditionChoice() {
  await openModeChoice();
  await pressRadio(/Documentation only/);
  await continueFrom('How will you use Okapi?');
  await screen.findByRole('heading', { name: 'Your condition' });
}

/** Goes from the choice of condition to Module setup. Without conditionName it skips the choice. */
export async function chooseCondition(conditionName) {
  await screen.findByRole('heading', { name: 'Your condition' });
  if (conditionName) await pressRadio(conditionName);
  await pressButton(conditionName ? 'Continue' : 'Skip');
  await screen.findByRole('button', { name: 'Add your own item' });
}

/** Saves Module setup during onboarding, and waits for the tabs. */
export async function saveFirstSetup() {
  await pressButton('Save');
  await screen.findByRole('tab', { name: 'Settings' });
}

/** Completes onboarding through its screens. seedOnboarding is the faster way through actions. */
export async function completeOnboarding({ conditionName } = {}) {
  await openConditionChoice();
  await chooseCondition(conditionName);
  await saveFirstSetup();
}
