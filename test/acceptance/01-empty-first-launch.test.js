import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../support/controls';
import { completeOnboarding } from '../support/onboardingScreens';
import { renderApp } from '../support/renderApp';

beforeEach(async () => {
  await renderApp();
  await completeOnboarding();
});

test('Home shows the empty state after onboarding with "Documentation only"', async () => {
  expect(
    await screen.findByText('No entries yet. Tap + to record how you are today.'),
  ).toBeOnTheScreen();
});

test('the research settings show the documentation mode', async () => {
  await pressControl('tab', 'Settings');
  await pressButton(/^Research/);

  expect(await screen.findByText('Documentation only')).toBeOnTheScreen();
});
