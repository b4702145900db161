import { Dimensions } from 'react-native';

/** react-native-web drops these props, so they are read from the element's React fiber. */
function findMaximumScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { adjustsFontSizeToFit, allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    // Text that a phone shrinks to fit is approximated by its unscaled size.
    if (allowFontScaling === false || adjustsFontSizeToFit) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/**
 * Imitates the phone's text size setting, which Chromium honors only in mobile emulation.
 * Call it before the first render. It returns a function that changes the scale later.
 */
export function scaleText(initialFontScale) {
  let fontScale = initialFontScale;
  const scalesByElement = new WeakMap();

  // react-native-web reports a fontScale of 1 after every resize, and has no setter.
  const overrideFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  overrideFontScale();
  Dimensions.addEventListener('change', overrideFontScale);

  function scaleElements() {
    for (const element of document.body.querySelectorAll('[dir], input, textarea, select')) {
      if ((scalesByElement.get(element) ?? 1) === fontScale) continue;
      scalesByElement.set(element, fontScale);
      element.style.textSizeAdjust = `${100 * Math.min(fontScale, findMaximumScale(element))}%`;
    }
  }
  new MutationObserver(scaleElements).observe(document.body, { childList: true, subtree: true });

  return function setFontScale(nextFontScale) {
    fontScale = nextFontScale;
    scaleElements();
    window.visualViewport.dispatchEvent(new Event('resize'));
  };
}
