import { screen, within } from '@testing-library/react-native';

import { pressButton, pressRadio } from './controls';
import { createDiary } from './diary';
import { renderApp } from './renderApp';

export async function renderHome(services) {
  await renderApp({ services });
  await screen.findByRole('button', { name: 'New entry' });
  return services;
}

/** Launches the app with createDiary(options), and opens today's editor. */
export async function renderEditor(options) {
  const services = await renderHome(await createDiary(options));
  await pressButton('New entry');
  return services;
}

export async function saveTodayWithPain(pain) {
  await pressButton('New entry');
  await pressRadio(`Pain ${pain}`);
  await pressButton('Save');
}

/** Scopes queries to the card of one module. */
export function withinField(moduleKey) {
  return within(screen.getByTestId(`field-${moduleKey}`));
}
