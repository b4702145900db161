import { fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './renderApp';

// These helpers use fireEvent, because fireEventAsync awaits the handler's promise, which stays
// pending while the handler waits for a dialog.

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export function pressRadio(name) {
  return pressControl('radio', name);
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

export async function setSwitch(name, value) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
  await flushPromises();
}
