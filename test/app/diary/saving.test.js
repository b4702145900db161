import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressButton, pressRadio } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { renderEditor, renderHome } from '../../support/diaryScreens';
import { readDraftDates, readSavedValues } from '../../support/entries';
import { flushPromises, setAppState } from '../../support/renderApp';
import { pickDateTime, pressDialogButton } from '../../support/systemUi';

const TODAY = '2027-01-14';

test('a day with one value takes three taps from Home', async () => {
  const services = await renderHome(await createDiary());

  await pressButton('New entry');
  await pressRadio('Pain 3');
  await pressButton('Save');

  expect(await readSavedValues(services)).toEqual({ [TODAY]: { pain: 3 } });
});

test('an editor opened at 23:58 and saved at 00:02 stores the date it was opened for', async () => {
  const services = await createDiary();
  services.clock.setNow('2027-01-14T23:58:00+01:00');
  await renderHome(services);
  await pressButton('New entry');
  await pressRadio('Pain 3');

  services.clock.advanceMinutes(4);
  await setAppState(services, 'active');
  expect(screen.getByRole('button', { name: 'Date: Yesterday, 14 Jan' })).toBeVisible();
  await pressButton('Save');

  expect(await readSavedValues(services)).toEqual({ [TODAY]: { pain: 3 } });
});

test('tapping Save twice saves once', async () => {
  const services = await renderEditor();
  await pressRadio('Pain 3');
  const signalSuccess = jest.spyOn(services.haptics, 'signalSuccess');

  const saveButton = screen.getByRole('button', { name: 'Save' });
  act(() => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await flushPromises();

  expect(signalSuccess).toHaveBeenCalledTimes(1);
  expect(await readSavedValues(services)).toEqual({ [TODAY]: { pain: 3 } });
});

test('an autocorrection that follows Save makes no draft', async () => {
  const services = await renderEditor();
  await pressRadio('Pain 3');

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  fireEvent.changeText(screen.getByLabelText('Note'), 'Corrected');
  await flushPromises();

  expect(await readDraftDates(services)).toEqual([]);
});

test.each([
  ['Delete', {}],
  ['Cancel', { [TODAY]: { pain: 2 } }],
])('answering "%s" to the deletion leaves %j', async (buttonName, expectedValues) => {
  const services = await renderEditor({ entries: { [TODAY]: { pain: 2 } } });

  await pressButton('Delete entry');
  await pressDialogButton(buttonName);

  expect(await readSavedValues(services)).toEqual(expectedValues);
});

describe('on a full disk', () => {
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  async function answerOnFullDisk() {
    const services = await renderEditor();
    services.databaseFaults.shouldFailWrites = true;
    await pressRadio('Pain 3');
    return services;
  }

  test('the editor says that the draft is not stored', async () => {
    await answerOnFullDisk();

    expect(screen.getByRole('alert')).toHaveTextContent(/Your changes are not stored yet/);
  });

  test('Save shows a message, keeps the input, and works once there is space', async () => {
    const services = await answerOnFullDisk();

    await pressButton('Save');
    expect(screen.getByText('That could not be saved')).toBeVisible();
    await pressDialogButton('OK');
    services.databaseFaults.shouldFailWrites = false;
    await pressButton('Save');

    expect(screen.getByRole('button', { name: /Done, Pain 3$/ })).toBeVisible();
  });

  test('going back asks first', async () => {
    await answerOnFullDisk();

    await pressButton('Back');
    await pressDialogButton('Keep editing');

    expect(screen.getByRole('radio', { name: 'Pain 3' })).toBeChecked();
  });

  test('changing the date asks first', async () => {
    await answerOnFullDisk();

    await pressButton(/^Date: /);
    await pickDateTime('2027-01-10');
    await pressDialogButton('Keep editing');

    expect(screen.getByRole('radio', { name: 'Pain 3' })).toBeChecked();
  });
});
