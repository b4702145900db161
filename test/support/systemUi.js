import { fireEventAsync, screen, within } from '@testing-library/react-native';

/** Waits for a dialog and presses one of its buttons. */
export async function pressDialogButton(name) {
  const dialog = within(await screen.findByTestId('dialog'));
  await fireEventAsync.press(dialog.getByRole('button', { name }));
}

/** Confirms value, as YYYY-MM-DD or HH:mm, in the open date or time picker. */
export async function pickDateTime(value) {
  const picker = within(await screen.findByTestId('date-time-picker'));
  await fireEventAsync.changeText(picker.getByLabelText('Picker value'), value);
  await fireEventAsync.press(picker.getByRole('button', { name: 'OK' }));
}
