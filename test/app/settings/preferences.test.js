import { fireEventAsync, screen } from '@testing-library/react-native';

import { renderApp, restartApp } from '../../support/renderApp';
import { createDocumentationDiary } from '../../support/research';

async function choosePreference(rowName, optionName) {
  const { services } = await renderApp({ services: await createDocumentationDiary() });
  await fireEventAsync.press(await screen.findByRole('tab', { name: 'Settings' }));
  await fireEventAsync.press(screen.getByRole('button', { name: rowName }));
  await fireEventAsync.press(screen.getByRole('radio', { name: optionName }));
  return services;
}

test("the app starts in the phone's language", async () => {
  const services = await createDocumentationDiary();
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
