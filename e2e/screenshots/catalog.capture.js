// Writes screenshots/<variant>/<group>.<scene>.png. The environment variables SCENE and VARIANT
// are regular expressions that filter those names, as in SCENE=^diary VARIANT=de-dark-320$.
const path = require('node:path');

const { SCENE_GROUPS } = require('../scenes');
const { playScenes } = require('../scenes/support/playScenes');
const {
  applyColorScheme,
  applyLayout,
  COLOR_SCHEMES,
  LAYOUTS,
  LOCALES,
} = require('../scenes/support/variants');
const { test } = require('../support/preview');

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const SCENE_PATTERN = new RegExp(process.env.SCENE ?? '');
const VARIANT_PATTERN = new RegExp(process.env.VARIANT ?? '');
const MAX_HEIGHT = 14_000;
const UNBOUNDED_SCENE_HEIGHT = 1100;

function listVariants(language) {
  return Object.entries(LAYOUTS)
    .flatMap(([layoutName, layout]) =>
      COLOR_SCHEMES.map((colorScheme) => ({
        name: `${language}-${colorScheme}-${layoutName}`,
        colorScheme,
        layout,
      })),
    )
    .filter(({ name }) => VARIANT_PATTERN.test(name));
}

/** Runs in the page. Returns the height that the topmost screen or sheet hides by scrolling. */
function measureHiddenHeight() {
  const root = [...document.querySelectorAll('[role="dialog"]')].at(-1) ?? document.body;
  const hiddenHeights = [...root.querySelectorAll('div')]
    .filter((element) => element.scrollHeight > element.clientHeight)
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .filter((element) => !element.closest('[aria-hidden="true"]'))
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

/** Repeats, since a virtualized list renders more rows in a taller viewport. */
async function growViewport(app, maxHeight) {
  const { width, height } = app.page.viewportSize();
  const nextHeight = Math.min(height + (await app.page.evaluate(measureHiddenHeight)), maxHeight);
  if (nextHeight <= height) return;
  await app.page.setViewportSize({ width, height: nextHeight });
  await app.waitUntilIdle();
  await growViewport(app, maxHeight);
}

async function captureScene(app, { fileName, isUnbounded, variants }) {
  for (const [index, { name, colorScheme, layout }] of variants.entries()) {
    if (layout !== variants[index - 1]?.layout) {
      await applyLayout(app, layout);
      await growViewport(app, isUnbounded ? UNBOUNDED_SCENE_HEIGHT * layout.fontScale : MAX_HEIGHT);
    }
    await applyColorScheme(app, colorScheme);
    await app.page.screenshot({ path: path.join(OUTPUT_DIRECTORY, name, fileName) });
  }
  await applyLayout(app, LAYOUTS[390]);
}

for (const [language, locale] of Object.entries(LOCALES)) {
  test.describe(language, () => {
    test.use({ locale });
    const variants = listVariants(language);

    for (const group of SCENE_GROUPS) {
      const sceneNames = Object.keys(group.scenes).filter((sceneName) =>
        SCENE_PATTERN.test(`${group.name}.${sceneName}`),
      );
      if (variants.length === 0 || sceneNames.length === 0) continue;

      test(group.name, ({ page }) =>
        playScenes(page, { group, language, sceneNames }, (app, sceneName) =>
          captureScene(app, {
            fileName: `${group.name}.${sceneName}.png`,
            isUnbounded: group.unboundedScenes?.includes(sceneName),
            variants,
          }),
        ),
      );
    }
  });
}
