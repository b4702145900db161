import { act, screen, userEvent } from '@testing-library/react-native';

import { getEntry } from '../../db/entries';
import { createReminderDiary, deliverAt } from '../support/reminders';
import { flushPromises, renderApp, setAppState } from '../support/renderApp';
import { pickDateTime } from '../support/systemUi';

test("a reminder set for 20:00 arrives then, and a tap opens today's entry", async () => {
  const services = await createReminderDiary([]);
  services.notifier.setPermission('undetermined');
  await renderApp({ services });
  await userEvent.press(screen.getByRole('tab', { name: 'Settings' }));
  await userEvent.press(await screen.findByRole('button', { name: /^Reminders/ }));
  await userEvent.press(await screen.findByRole('button', { name: 'Add a reminder' }));
  await pickDateTime('20:00');
  await screen.findByText('Next: today at 20:00');
  await setAppState(services, 'background');

  expect(deliverAt(services, '2027-01-14T19:59:00+01:00')).toEqual([]);
  expect(deliverAt(services, '2027-01-14T20:00:00+01:00')).toEqual([
    { title: 'A moment for your diary', body: 'How are you today?' },
  ]);

  await setAppState(services, 'active');
  act(() => services.notifier.tapNotification());
  await userEvent.press(await screen.findByRole('radio', { name: 'Pain 6' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await flushPromises();

  const entry = await services.database.read((connection) => getEntry(connection, '2027-01-14'));
  expect(Object.values(entry.values)).toEqual([6]);
});
