const { API_URL } = require('./support/environment');
const { test, expect, openPreview } = require('./support/preview');

function clickButton(page, name) {
  return page.getByRole('button', { name }).click();
}

async function expectPlayback(page, durationSec) {
  const video = page.locator('video');
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0.5);
  await expect(video).toHaveJSProperty('duration', durationSec);
  await expect(video).toHaveJSProperty('videoWidth', 780);
}

test('a video is requested only on Play, plays, and plays again offline', async ({
  page,
  context,
  request,
}) => {
  const videos = await (await request.get(`${API_URL}/tutorials?language=en`)).json();
  const { url, durationSec } = videos.find(({ id }) => id === 'first-entry');
  const apiRequestUrls = [];
  page.on('request', (pageRequest) => {
    if (pageRequest.url().startsWith(API_URL)) apiRequestUrls.push(pageRequest.url());
  });
  await openPreview(page, { scenario: 'demo' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await clickButton(page, 'Tutorials');
  await clickButton(page, `Your first entry, ${durationSec} seconds`);
  await expect(page.getByText(/only when you press Play/)).toBeVisible();
  expect(apiRequestUrls).toEqual([]);

  await clickButton(page, /^Play$/);
  await expectPlayback(page, durationSec);

  await context.setOffline(true);
  await clickButton(page, /^Back$/);
  await clickButton(page, /^Your first entry.*Plays offline$/);
  await clickButton(page, /^Play$/);

  await expectPlayback(page, durationSec);
  expect(apiRequestUrls).toEqual([`${API_URL}/tutorials?language=en`, url]);
});
