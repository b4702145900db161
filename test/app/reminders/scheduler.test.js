import { act, screen, userEvent } from '@testing-library/react-native';

import { updateSettings } from '../../../db/settings';
import { createReminderDiary, deliverAt, storePainEntry } from '../../support/reminders';
import { flushPromises, renderApp, restartApp, terminateApp } from '../../support/renderApp';

const TODAY_AT_20 = '2027-01-14T20:00:00+01:00';

async function saveTodaysEntry() {
  await userEvent.press(await screen.findByRole('button', { name: 'New entry' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Pain 6' }));
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));
  await flushPromises();
}

async function tapReminderWhileClosed(services) {
  await renderApp({ services });
  await terminateApp(services);
  deliverAt(services, TODAY_AT_20);
  services.notifier.tapNotification();
}

test("saving today at 19:00 and closing the app silences 20:00, but not tomorrow's", async () => {
  const services = await createReminderDiary([{}]);
  services.clock.setNow('2027-01-14T19:00:00+01:00');
  await renderApp({ services });

  await saveTodaysEntry();
  await terminateApp(services);

  expect(deliverAt(services, TODAY_AT_20)).toHaveLength(0);
  expect(deliverAt(services, '2027-01-15T20:00:00+01:00')).toHaveLength(1);
});

test('a draft does not silence the reminder', async () => {
  const { services } = await renderApp({ services: await createReminderDiary([{}]) });

  await userEvent.press(await screen.findByRole('button', { name: 'New entry' }));
  await userEvent.press(await screen.findByRole('radio', { name: 'Pain 6' }));
  await terminateApp(services);

  expect(deliverAt(services, TODAY_AT_20)).toHaveLength(1);
});

test('saving today dismisses the delivered reminder', async () => {
  const { services } = await renderApp({ services: await createReminderDiary([{}]) });
  deliverAt(services, TODAY_AT_20);

  await saveTodaysEntry();

  expect(services.notifier.delivered).toEqual([]);
});

test('a tap that launches the app opens the entry, and the next launch does not', async () => {
  const services = await createReminderDiary([{}]);
  await tapReminderWhileClosed(services);

  await renderApp({ services });
  expect(await screen.findByRole('radio', { name: 'Pain 6' })).toBeOnTheScreen();

  await restartApp(services);
  expect(screen.queryByRole('radio', { name: 'Pain 6' })).toBeNull();
});

test('a tap that launches the locked app opens the entry after the unlock', async () => {
  const services = await createReminderDiary([{}]);
  await services.database.write((connection) =>
    updateSettings(connection, { isAppLockEnabled: true }),
  );
  await tapReminderWhileClosed(services);
  services.authenticator.setResult('cancelled');

  await renderApp({ services });
  expect(screen.queryByRole('radio', { name: 'Pain 6' })).toBeNull();

  services.authenticator.setResult('success');
  await userEvent.press(screen.getByRole('button', { name: 'Unlock' }));
  expect(await screen.findByRole('radio', { name: 'Pain 6' })).toBeOnTheScreen();
});

test('two taps open one editor', async () => {
  const { services } = await renderApp({ services: await createReminderDiary([{}, {}]) });
  deliverAt(services, TODAY_AT_20);

  await act(async () => services.notifier.tapNotification());
  await act(async () => services.notifier.tapNotification());

  const radios = await screen.findAllByRole('radio', {
    name: 'Pain 6',
    includeHiddenElements: true,
  });
  expect(radios).toHaveLength(1);
});

test('enabled reminders on a phone that was never asked request the permission', async () => {
  const services = await createReminderDiary([{}]);
  services.notifier.setPermission('undetermined');

  await renderApp({ services });

  expect(deliverAt(services, TODAY_AT_20)).toHaveLength(1);
});

test('a schedule whose reminder no longer exists is cancelled', async () => {
  const services = await createReminderDiary([]);
  await services.notifier.schedule('deleted', '20:00', [4], {});

  await renderApp({ services });

  expect(await services.notifier.listScheduledIds()).toEqual([]);
});

test('the notification is in the language of the app', async () => {
  const services = await createReminderDiary([{}]);
  services.locale.setLocale({ languageCode: 'de' });

  await renderApp({ services });

  expect(deliverAt(services, TODAY_AT_20)).toEqual([
    { title: 'Ein Moment für dein Tagebuch', body: 'Wie geht es dir heute?' },
  ]);
});

describe('the offer', () => {
  const OFFER_TITLE = 'Would you like a daily reminder?';

  async function renderOffer() {
    const services = await createReminderDiary([]);
    await storePainEntry(services, '2027-01-13');
    await renderApp({ services });
    return services;
  }

  test('appears after the first saved entry', async () => {
    await renderApp({ services: await createReminderDiary([]) });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();

    await saveTodaysEntry();

    expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('schedules 20:00 when accepted', async () => {
    const services = await renderOffer();

    await userEvent.press(await screen.findByRole('button', { name: 'Yes, at 20:00' }));
    await flushPromises();

    expect(deliverAt(services, TODAY_AT_20)).toHaveLength(1);
  });

  test('does not return once declined', async () => {
    const services = await renderOffer();

    await userEvent.press(await screen.findByRole('button', { name: 'No, thanks' }));
    await restartApp(services);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('leads to the banner when the permission is refused', async () => {
    const services = await renderOffer();
    services.notifier.setPermission('denied');

    await userEvent.press(await screen.findByRole('button', { name: 'Yes, at 20:00' }));

    expect(await screen.findByText('Notifications are off for Okapi')).toBeOnTheScreen();
  });
});
