const Papa = require('papaparse');

const {
  expect,
  getButton,
  getRadio,
  openPreview,
  receiveSharedFile,
  test,
} = require('./support/preview');

async function continueFrom(page, headingName) {
  await expect(page.getByRole('heading', { name: headingName })).toBeVisible();
  await getButton(page, 'Continue').click();
}

test('a new user sets up the diary, records two days, reviews and exports them', async ({
  page,
}) => {
  await openPreview(page);

  await test.step('onboard', async () => {
    await continueFrom(page, 'Welcome to Okapi');
    await continueFrom(page, 'Ready for your next appointment');
    await page.getByRole('radio', { name: /Documentation only/ }).click();
    await continueFrom(page, 'How will you use Okapi?');
    await page.getByRole('radio', { name: /Not diagnosed yet/ }).click();
    await continueFrom(page, 'Your condition');
    await getButton(page, 'Save').click();
    await expect(page.getByText('No entries yet.')).toBeVisible();
  });

  await test.step('record yesterday', async () => {
    await getButton(page, 'Wednesday, 13 January: Open').click();
    await getRadio(page, 'Pain 3').click();
    await getRadio(page, 'Fatigue 0').click();
    await page.getByLabel('Sleep, hours').fill('7');
    await page.getByLabel('Sleep, minutes').fill('30');
    await getRadio(page, 'No').click();
    await page.getByLabel('Note').fill('Übel, "stark"');
    await getButton(page, 'Save').click();
  });

  await test.step('record today, with a reload before saving', async () => {
    await getButton(page, 'New entry').click();
    await getRadio(page, 'Pain 6').click();
    await expect(page.getByText('1 of 5 answered · draft kept')).toBeVisible();
    await page.reload();
    await getButton(page, 'New entry').click();
    await getButton(page, 'Same as yesterday').click();
    await getButton(page, 'Save').click();
  });

  await test.step('review', async () => {
    await expect(page.getByText('2-day streak')).toBeVisible();
    await expect(getButton(page, 'Today, 14 Jan 2027, Done, Pain 6, Fatigue 0')).toBeVisible();
    await getButton(page, 'Calendar').click();
    await expect(getButton(page, 'Wednesday, 13 January 2027: Pain 3')).toBeVisible();
    await expect(getButton(page, 'Tuesday, 12 January 2027: No entry')).toBeVisible();
    await getButton(page, 'Back').click();
  });

  await test.step('export', async () => {
    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: /^Export/ }).click();
    const file = await receiveSharedFile(page, getButton(page, 'Export all data as CSV'));

    const { data } = Papa.parse(file.buffer.toString(), { header: true, skipEmptyLines: true });
    expect(data).toMatchObject([
      {
        date: '2027-01-13',
        pain: '3',
        sleep: '450',
        medication_taken: 'false',
        note: 'Übel, "stark"',
      },
      { date: '2027-01-14', pain: '6', fatigue: '0', sleep: '', medication_taken: '' },
    ]);
  });
});
