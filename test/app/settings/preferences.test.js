import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, pressRadio } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { renderApp, restartApp } from '../../support/renderApp';

async function choosePreference(rowName, optionName) {
  const { services } = await renderApp({ services: await createDiary() });
  await pressControl('tab', 'Settings');
  await pressButton(rowName);
  await pressRadio(optionName);
  return services;
}

test("the app starts in the phone's language", async () => {
  const services = await createDiary();
  services.locale.setLocale({ languageCode: 'de' });

  await renderApp({ services });

  expect(await screen.findByRole('tab', { name: 'Tagebuch' })).toBeOnTheScreen();
});

test('a chosen language applies at once', async () => {
  await choosePreference(/Language/, 'Deutsch');

  expect(await screen.findByRole('heading', { name: 'Einstellungen' })).toBeOnTheScreen();
});

test('a chosen language survives a restart', async () => {
  const services = await choosePreference(/Language/, 'Deutsch');

  await restartApp(services);

  expect(await screen.findByRole('tab', { name: 'Tagebuch' })).toBeOnTheScreen();
});

test('the dark appearance applies at once', async () => {
  await choosePreference(/Appearance/, 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FF8A84' });
});
