import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { updateMode } from '../../../db/profile';
import { pressButton, pressControl } from '../../support/controls';
import { createDiary } from '../../support/diary';
import { renderApp } from '../../support/renderApp';

async function openAboutScreen(mode = 'documentation') {
  const services = await createDiary();
  await services.database.write((connection) =>
    updateMode(connection, { mode, birthYearRange: null }),
  );
  await renderApp({ services });
  await pressControl('tab', 'Settings');
  await pressButton(/^Privacy/);
}

test('the screen says that Okapi gives no medical advice', async () => {
  await openAboutScreen();

  expect(screen.getByText('Okapi gives no medical advice')).toBeOnTheScreen();
});

test('the screen credits Orphanet with its licence', async () => {
  await openAboutScreen();

  expect(screen.getByText(/Orphanet.*CC BY 4\.0/)).toBeOnTheScreen();
});

test("the screen describes this platform's system backup", async () => {
  await openAboutScreen();

  const title = Platform.select({ ios: 'Your iPhone’s backup', android: 'No cloud backup' });
  expect(screen.getByText(title)).toBeOnTheScreen();
});

test.each([
  ['documentation', 'Research is off'],
  ['research', 'Research is on'],
])('the mode %s is described as "%s"', async (mode, title) => {
  await openAboutScreen(mode);

  expect(screen.getByText(title)).toBeOnTheScreen();
});
