import { act, screen } from '@testing-library/react-native';

import { updateSettings } from '../../../db/settings';
import { pressButton, pressRadio } from '../../support/controls';
import { saveTodayWithPain } from '../../support/diaryScreens';
import { storeEntry } from '../../support/entries';
import { createReminderDiary, deliverAt } from '../../support/reminders';
import { renderApp, restartApp, terminateApp } from '../../support/renderApp';

const TODAY_AT_20 = '2027-01-14T20:00:00+01:00';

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

  await saveTodayWithPain(6);
  await terminateApp(services);

  expect(deliverAt(services, TODAY_AT_20)).toHaveLength(0);
  expect(deliverAt(services, '2027-01-15T20:00:00+01:00')).toHaveLength(1);
});

test('a draft does not silence the reminder', async () => {
  const { services } = await renderApp({ services: await createReminderDiary([{}]) });

  await pressButton('New entry');
  await pressRadio('Pain 6');
  await terminateApp(services);

  expect(deliverAt(services, TODAY_AT_20)).toHaveLength(1);
});

test('saving today dismisses the delivered reminder', async () => {
  const { services } = await renderApp({ services: await createReminderDiary([{}]) });
  deliverAt(services, TODAY_AT_20);

  await saveTodayWithPain(6);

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
  await pressButton('Unlock');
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
    await storeEntry(services, '2027-01-13', { pain: 6 });
    await renderApp({ services });
    return services;
  }

  test('appears after the first saved entry', async () => {
    await renderApp({ services: await createReminderDiary([]) });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();

    await saveTodayWithPain(6);

    expect(await screen.findByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  test('schedules 20:00 when accepted', async () => {
    const services = await renderOffer();

    await pressButton('Yes, at 20:00');

    expect(deliverAt(services, TODAY_AT_20)).toHaveLength(1);
  });

  test('does not return once declined', async () => {
    const services = await renderOffer();

    await pressButton('No, thanks');
    await restartApp(services);

    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  test('leads to the banner when the permission is refused', async () => {
    const services = await renderOffer();
    services.notifier.setPermission('denied');

    await pressButton('Yes, at 20:00');

    expect(await screen.findByText('Notifications are off for Okapi')).toBeOnTheScreen();
  });
});
