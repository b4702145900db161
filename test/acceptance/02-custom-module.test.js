import { screen } from '@testing-library/react-native';

import { getEntry } from '../../db/entries';
import { enterText, pressButton } from '../support/controls';
import { createTestDiary } from '../support/createTestDiary';
import { addCustomItem } from '../support/moduleScreens';
import { chooseCondition, openConditionChoice, saveFirstSetup } from '../support/onboardingScreens';
import { renderApp } from '../support/renderApp';

let services;

const readTodayEntry = () =>
  services.database.read((connection) => getEntry(connection, '2027-01-14'));

beforeEach(async () => {
  services = await createTestDiary();
  await renderApp({ services });
  await openConditionChoice();
  await chooseCondition();
  await addCustomItem('Number', { Name: 'Weight', Unit: 'kg', Minimum: '20', Maximum: '300' });
  await saveFirstSetup();
  await pressButton('New entry');
});

test('350 in the custom Weight field blocks saving with a range error', async () => {
  await enterText('Weight', '350');

  await pressButton('Save');

  expect(screen.getByText('Please enter a value from 20 to 300.')).toBeOnTheScreen();
  expect(await readTodayEntry()).toBeNull();
});

test('the maximum of the custom Weight field is saved', async () => {
  await enterText('Weight', '300');

  await pressButton('Save');

  expect(Object.values((await readTodayEntry()).values)).toEqual([300]);
});
