import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';

import { flushPromises } from './renderApp';

export async function pressControl(role, name) {
  // fireEventAsync awaits the handler, which never settles while it waits for a dialog.
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushPromises();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function enterText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
  await flushPromises();
}

export async function setSwitch(name, value) {
  await fireEventAsync(await screen.findByRole('switch', { name }), 'valueChange', value);
  await flushPromises();
}
