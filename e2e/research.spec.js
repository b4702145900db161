const {
  test,
  expect,
  getButton,
  getRadio,
  openPreview,
  pressDialogButton,
} = require('./support/preview');
const { readParticipant } = require('./support/researchDatabase');

async function acceptConsent(page) {
  await page.getByRole('checkbox', { name: /^I have read this/ }).click();
  await getButton(page, 'Accept').click();
}

async function onboardWithResearch(page) {
  await openPreview(page);
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  await page.getByRole('radio', { name: /^Documentation \+ research/ }).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Year of birth: Not given').click();
  await page.getByRole('radio', { name: '1980–1989' }).click();
  await acceptConsent(page);
  await getButton(page, 'Skip').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('tab', { name: 'Diary' })).toBeVisible();
}

async function saveTodayWithPain(page, pain) {
  await getButton(page, 'New entry').click();
  await getRadio(page, `Pain ${pain}`).click();
  await getButton(page, 'Save').click();
}

async function openResearchScreen(page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Research/ }).click();
}

function readParticipantNumber(page) {
  return page.getByText(/^[0-9A-F]{4}-[0-9A-F]{4}$/).textContent();
}

test('an entry saved offline reaches PostgreSQL after reconnecting', async ({ page, context }) => {
  await onboardWithResearch(page);
  await context.setOffline(true);

  await saveTodayWithPain(page, 6);
  await openResearchScreen(page);

  const participantNumber = await readParticipantNumber(page);
  await expect(page.getByLabel('Queued: 1')).toBeVisible();
  await expect(page.getByLabel('Last upload: Not yet')).toBeVisible();
  expect(await readParticipant(participantNumber)).toBeNull();

  await context.setOffline(false);

  await expect(page.getByLabel('Queued: 0')).toBeVisible();
  await expect(page.getByLabel(/^Last upload: 14 Jan/)).toBeVisible();
  expect(await readParticipant(participantNumber)).toEqual({
    isWithdrawn: false,
    birthYearRange: '1980-1989',
    records: [{ key: 'entry', dayOffset: 0, values: { pain: 6 } }],
  });
});

test('Withdraw empties PostgreSQL and keeps the diary', async ({ page }) => {
  await onboardWithResearch(page);
  await saveTodayWithPain(page, 6);
  await openResearchScreen(page);
  await expect(page.getByLabel('Sent: 1')).toBeVisible();
  const participantNumber = await readParticipantNumber(page);

  await getButton(page, 'Withdraw').click();
  await pressDialogButton(page, 'Withdraw');

  await expect(page.getByRole('heading', { name: 'Documentation only' })).toBeVisible();
  await expect
    .poll(() => readParticipant(participantNumber))
    .toEqual({ isWithdrawn: true, birthYearRange: null, records: [] });

  await getButton(page, 'Back').click();
  await page.getByRole('tab', { name: 'Diary' }).click();
  await expect(page.getByText('1-day streak')).toBeVisible();
});

test('the server accepts every record of the demo diary', async ({ page }) => {
  await openPreview(page, { scenario: 'demo' });
  await openResearchScreen(page);
  await getButton(page, 'Read about taking part').click();
  await page.getByRole('checkbox', { name: /^Also share my condition/ }).click();
  await page.getByRole('checkbox', { name: /^Also share what I have recorded/ }).click();
  const [recordCount] = (await page.getByText(/entries and findings\./).textContent()).match(/\d+/);

  await acceptConsent(page);

  await expect(page.getByText('Everything is sent')).toBeVisible();
  const { records } = await readParticipant(await readParticipantNumber(page));
  expect(records.filter(({ key }) => key !== 'profile')).toHaveLength(Number(recordCount));
});

test('documentation mode contacts no host but the preview', async ({ page, baseURL }) => {
  const origins = new Set();
  page.on('request', (request) => origins.add(new URL(request.url()).origin));

  await openPreview(page, { scenario: 'demo' });
  await saveTodayWithPain(page, 6);
  await openResearchScreen(page);

  await expect(page.getByRole('heading', { name: 'Documentation only' })).toBeVisible();
  expect([...origins]).toEqual([baseURL]);
});
