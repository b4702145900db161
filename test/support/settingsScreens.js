import { pressButton, pressControl } from './controls';
import { flushTimers, renderApp } from './renderApp';

/** Launches an onboarded app and opens one row of the Settings tab. */
export async function openSettingsRow(services, name) {
  await renderApp({ services });
  await pressControl('tab', 'Settings');
  await pressButton(name);
}

/** Exports through Settings, from any tab. */
export async function exportThroughSettings() {
  await pressControl('tab', 'Settings');
  await pressButton(/^Export/);
  await pressButton('Export all data as CSV');
  await flushTimers();
}
