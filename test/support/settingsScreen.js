import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressControl } from './controls';
import { flushPromises, renderApp } from './renderApp';

/** Presses a button without awaiting its handler, which can wait for a dialog's answer. */
export async function startButtonAction(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
  await flushPromises();
}

/** Launches an onboarded app and opens one row of the Settings tab. */
export async function openSettingsRow(services, name) {
  await renderApp({ services });
  await pressControl('tab', 'Settings');
  await pressButton(name);
}
