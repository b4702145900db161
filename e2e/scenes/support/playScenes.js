const { createResearchRoutes } = require('../../../dev/fakes/researchRoutes');
const { API_URL } = require('../../support/environment');
const { openPreview } = require('../../support/preview');
const { trackActivity } = require('../../support/trackActivity');
const { createDriver } = require('./createDriver');

/**
 * @typedef {object} SceneGroup Scenes that share one page load.
 * @property {string} name
 * @property {object} [options] The options of openPreview.
 * @property {string[]} [unboundedScenes] The scenes whose content grows with the viewport.
 * @property {Record<string, (app: ReturnType<typeof createDriver>) => Promise<unknown>>} scenes
 *   Each function leads from the state of the preceding scene to its own.
 */

/** Answers API requests from the stand-in, so that scenes need no PostgreSQL. */
function routeApi(page) {
  const { handleRequest } = createResearchRoutes([]);
  return page.route(`${API_URL}/**`, (route, request) => {
    const url = new URL(request.url());
    const { status, data } = handleRequest({
      method: request.method().toLowerCase(),
      path: url.pathname,
      query: Object.fromEntries(url.searchParams),
      authorization: request.headers().authorization,
      body: request.postDataJSON(),
    });
    return route.fulfill({ status, json: data });
  });
}

async function launchApp(page, language, options) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.addInitScript(trackActivity);
  await routeApi(page);
  await openPreview(page, options);
  await page.getByRole('heading').first().waitFor();
  return createDriver(page, language);
}

/**
 * Opens the scenes of group in order, and calls visitScene for each of sceneNames.
 * @param {SceneGroup} group
 */
async function playScenes(page, { group, language, sceneNames }, visitScene) {
  const app = await launchApp(page, language, group.options);
  for (const [sceneName, openScene] of Object.entries(group.scenes)) {
    await openScene(app);
    if (!sceneName.endsWith('toast')) await app.dismissToast();
    if (sceneNames.includes(sceneName)) await visitScene(app, sceneName);
    if (sceneName === sceneNames.at(-1)) return;
  }
}

module.exports = { launchApp, playScenes };
