const { expect, openPreview, pickDateTime, pressDialogButton, test } = require('./support/preview');

async function openSettings(page) {
  await openPreview(page, { scenario: 'month' });
  await page.getByRole('tab', { name: 'Settings' }).click();
}

test("a reminder arrives at its time and opens today's entry", async ({ page }) => {
  await openSettings(page);
  await page.getByRole('button', { name: /^Reminders/ }).click();
  await page.getByRole('button', { name: 'Add a reminder' }).click();
  await pickDateTime(page, '20:00');
  await expect(page.getByText('Next: today at 20:00')).toBeVisible();
  await page.waitForFunction(() => window.okapiServices.notifier.schedules.size === 1);

  await page.clock.setSystemTime(new Date('2027-01-14T19:59:00+01:00'));
  await page.clock.fastForward('01:00');
  await pressDialogButton(page, 'Tap notification');

  await expect(page.getByRole('radio', { name: 'Pain 6', exact: true })).toBeVisible();
});

test('the app lock holds after a reload until the user is recognised', async ({ page }) => {
  await openSettings(page);
  await page.getByRole('switch', { name: 'App lock' }).click();
  await pressDialogButton(page, 'Recognised');
  await expect(page.getByRole('switch', { name: 'App lock' })).toBeChecked();

  await page.reload();
  await pressDialogButton(page, 'Not recognised');
  await expect(page.getByRole('tab')).toHaveCount(0);

  await page.getByRole('button', { name: 'Unlock' }).click();
  await pressDialogButton(page, 'Recognised');
  await expect(page.getByRole('tab', { name: 'Diary' })).toBeVisible();
});
