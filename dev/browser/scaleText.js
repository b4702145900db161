import { Dimensions } from 'react-native';

/** react-native-web drops both props, so they are read from the element's React fiber. */
function findMaximumScale(element) {
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  for (let fiber = element[fiberKey]; fiber; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Imitates the phone's text size setting. Chromium honors it only in mobile emulation. */
export function scaleText(fontScale) {
  // react-native-web always reports a fontScale of 1, and has no setter.
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  new MutationObserver(() => {
    for (const element of document.body.querySelectorAll('[dir], input, textarea, select')) {
      element.style.textSizeAdjust ||= `${100 * Math.min(fontScale, findMaximumScale(element))}%`;
    }
  }).observe(document.body, { childList: true, subtree: true });
}
