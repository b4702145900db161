import { act, screen } from '@testing-library/react-native';

import { getEntry } from '../../db/entries';
import { pressButton, pressControl, pressRadio } from '../support/controls';
import { createReminderDiary, deliverAt } from '../support/reminders';
import { renderApp, setAppState } from '../support/renderApp';
import { pickDateTime } from '../support/systemUi';

test("a reminder set for 20:00 arrives then, and a tap opens today's entry", async () => {
  const services = await createReminderDiary([]);
  services.notifier.setPermission('undetermined');
  await renderApp({ services });
  await pressControl('tab', 'Settings');
  await pressButton(/^Reminders/);
  await pressButton('Add a reminder');
  await pickDateTime('20:00');
  await screen.findByText('Next: today at 20:00');
  await setAppState(services, 'background');

  expect(deliverAt(services, '2027-01-14T19:59:00+01:00')).toEqual([]);
  expect(deliverAt(services, '2027-01-14T20:00:00+01:00')).toEqual([
    { title: 'A moment for your diary', body: 'How are you today?' },
  ]);

  await setAppState(services, 'active');
  act(() => services.notifier.tapNotification());
  await pressRadio('Pain 6');
  await pressButton('Save');

  const entry = await services.database.read((connection) => getEntry(connection, '2027-01-14'));
  expect(Object.values(entry.values)).toEqual([6]);
});
