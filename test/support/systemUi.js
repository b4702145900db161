import { act, fireEvent, screen, within } from '@testing-library/react-native';

// fireEventAsync would await the handler's promise, which may itself wait for another dialog.
const pressButton = (container, name) =>
  act(async () => void fireEvent.press(container.getByRole('button', { name })));

/** Waits for a dialog and presses one of its buttons. */
export async function pressDialogButton(name) {
  const dialog = within(await screen.findByTestId('dialog'));
  await pressButton(dialog, name);
}

/** Confirms value, as YYYY-MM-DD or HH:mm, in the open date or time picker. */
export async function pickDateTime(value) {
  const picker = within(await screen.findByTestId('date-time-picker'));
  fireEvent.changeText(picker.getByLabelText('Picker value'), value);
  await pressButton(picker, 'OK');
}
