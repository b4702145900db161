import { pressButton, pressControl, pressRadio } from './controls';
import { renderApp } from './renderApp';

export async function openFindingsTab(services) {
  await renderApp({ services });
  await pressControl('tab', 'Findings');
}

/** Launches the app and opens the editor on a new finding with the type label typeLabel. */
export async function openNewFinding(services, typeLabel = 'Episode') {
  await openFindingsTab(services);
  await pressButton('Add a finding');
  await pressRadio(typeLabel);
}

/** Launches the app and opens the editor on the stored finding whose title is title. */
export async function openSavedFinding(services, title) {
  await openFindingsTab(services);
  await pressButton(new RegExp(`^${title},`));
}
