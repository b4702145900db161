import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, pressRadio } from '../../support/controls';
import { createTestDiary } from '../../support/createTestDiary';
import { createDiary } from '../../support/diary';
import { storeEntry } from '../../support/entries';
import { openModeChoice } from '../../support/onboardingScreens';
import { renderApp } from '../../support/renderApp';
import { readResearchStatus } from '../../support/research';
import { openResearchScreen } from '../../support/researchScreens';

async function openConsentFromSettings() {
  const services = await createDiary({ conditionCode: 'dravet_syndrome' });
  await storeEntry(services, '2027-01-13', { sleep: 450 });
  await renderApp({ services });
  await openResearchScreen();
  await pressButton('Read about taking part');
  return services;
}

async function acceptConsent() {
  await pressControl('checkbox', /^I have read this/);
  await pressButton('Accept');
}

test('all three boxes start unticked', async () => {
  await openConsentFromSettings();

  expect(await screen.findAllByRole('checkbox', { checked: false })).toHaveLength(3);
});

test('Accept without the consent box shows an error and creates no identity', async () => {
  const services = await openConsentFromSettings();

  await pressButton('Accept');

  expect(screen.getByRole('alert', { name: 'Tick this box to take part.' })).toBeOnTheScreen();
  expect(services.secureStorage.items.size).toBe(0);
});

test('the consent box alone shares neither the condition nor earlier entries', async () => {
  const services = await openConsentFromSettings();

  await acceptConsent();

  expect(await screen.findByLabelText('Mode: Documentation + research')).toBeOnTheScreen();
  expect(services.researchServer.requests).toEqual([]);
});

test('the optional choices reach the server', async () => {
  const services = await openConsentFromSettings();
  await pressButton('Year of birth: Not given');
  await pressRadio('1980–1989');
  await pressControl('checkbox', /^Also share my condition/);
  await pressControl('checkbox', /^Also share what I have recorded/);

  await acceptConsent();

  expect(services.researchServer.requests[0].body).toMatchObject({
    birthYearRange: '1980-1989',
    records: [{ values: { condition: 'dravet_syndrome' } }, { values: { sleep: 450 } }],
  });
});

test('Decline returns to documentation mode', async () => {
  await openConsentFromSettings();

  await pressButton('Decline');

  expect(await screen.findByRole('heading', { name: 'Documentation only' })).toBeOnTheScreen();
});

test.each([
  ['on', acceptConsent],
  ['off', () => pressButton('Decline')],
])('onboarding goes on to the condition with research %s', async (expectedState, decide) => {
  const services = await createTestDiary();
  await renderApp({ services });
  await openModeChoice();
  await pressRadio(/^Documentation \+ research/);
  await pressButton('Continue');

  await decide();

  expect(await screen.findByRole('heading', { name: 'Your condition' })).toBeOnTheScreen();
  expect((await readResearchStatus(services)).state).toBe(expectedState);
});
