const path = require('node:path');

const VIDEOS = require('../../server/media/tutorials.json');
const { API_URL } = require('../support/environment');

const MEDIA_DIRECTORY = path.resolve(__dirname, '../../server/media');

async function routeVideos({ page, language }) {
  const json = VIDEOS.filter((video) => video.language === language).map(
    ({ id, title, durationSec, videoFile, thumbnailFile }) => ({
      id,
      title,
      durationSec,
      url: `${API_URL}/media/${videoFile}`,
      thumbnailUrl: `${API_URL}/media/${thumbnailFile}`,
    }),
  );
  await page.route(`${API_URL}/tutorials?*`, (route) => route.fulfill({ json }));
  await page.route(`${API_URL}/media/*`, (route, request) =>
    route.fulfill({ path: path.join(MEDIA_DIRECTORY, path.basename(request.url())) }),
  );
}

const tutorials = {
  name: 'tutorials',
  options: { scenario: 'demo' },
  unboundedScenes: ['player'],
  scenes: {
    async poster(app) {
      await app.openSetting('settings.tutorials');
      await app.press('tutorials.videos.first-entry.title');
    },
    async offline(app) {
      await app.page.context().setOffline(true);
      await app.press('tutorials.play');
      await app.waitForText('tutorials.failures.offline.title');
    },
    async unlisted(app) {
      await app.page.context().setOffline(false);
      await app.press('common.retry');
      await app.waitForText('tutorials.failures.unlisted.title');
    },
    async player(app) {
      await routeVideos(app);
      await app.press('common.retry');
      await app.page.waitForFunction(() => document.querySelector('video')?.currentTime > 0);
      await app.page.locator('video').evaluate((video) => video.pause());
    },
    list: (app) => app.press('common.back'),
  },
};

module.exports = [tutorials];
