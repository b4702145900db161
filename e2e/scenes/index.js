/** @type {import('./support/playScenes').SceneGroup[]} */
const SCENE_GROUPS = [
  ...require('./onboarding'),
  ...require('./diary'),
  ...require('./findings'),
  ...require('./evaluation'),
  ...require('./modules'),
  ...require('./medicines'),
  ...require('./settings'),
  ...require('./research'),
  ...require('./backup'),
  ...require('./tutorials'),
  ...require('./failures'),
];

module.exports = { SCENE_GROUPS };
