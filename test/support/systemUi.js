import { fireEvent, screen, within } from '@testing-library/react-native';

import { flushPromises } from './renderApp';

/** Waits for a dialog and presses one of its buttons. */
export async function pressDialogButton(name) {
  const dialog = within(await screen.findByTestId('dialog'));
  fireEvent.press(dialog.getByRole('button', { name }));
  await flushPromises();
}

/** Confirms value, as YYYY-MM-DD or HH:mm, in the open date or time picker. */
export async function pickDateTime(value) {
  const picker = within(await screen.findByTestId('date-time-picker'));
  fireEvent.changeText(picker.getByLabelText('Picker value'), value);
  fireEvent.press(picker.getByRole('button', { name: 'OK' }));
  await flushPromises();
}
