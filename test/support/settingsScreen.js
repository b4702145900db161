import { pressButton, pressControl } from './controls';
import { renderApp } from './renderApp';

/** Launches an onboarded app and opens one row of the Settings tab. */
export async function openSettingsRow(services, name) {
  await renderApp({ services });
  await pressControl('tab', 'Settings');
  await pressButton(name);
}
