/** Runs in the page. Describes each raw key, sideways overflow and small target that is visible. */
function findLayoutFaults(sectionNames) {
  const MIN_TARGET_SIZE = 48;
  // Rows of a week or a 0 to 10 scale share the width, so only their height is checked.
  const MIN_SHARED_ROW_LENGTH = 7;
  const rawKeyPattern = new RegExp(
    `\\b(${sectionNames.join('|')})\\.[a-zA-Z]{2,}|\\{\\{|undefined`,
  );

  const describe = (element) =>
    element.ariaLabel || element.textContent.slice(0, 50) || element.outerHTML;
  const isScrollView = (element) => getComputedStyle(element).overflowX === 'auto';

  function showsRawKey(element) {
    const ownText = element.childElementCount === 0 ? element.textContent : '';
    return rawKeyPattern.test(`${ownText} ${element.ariaLabel} ${element.placeholder ?? ''}`);
  }

  function overflowsSideways(element) {
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      if (isScrollView(ancestor)) return false;
    }
    if (!element.matches('[dir], [role], input, textarea, svg')) return false;
    const { left, right } = element.getBoundingClientRect();
    return left < -1 || right > document.body.clientWidth + 1;
  }

  function isSmallTarget(element) {
    if (!['button', 'checkbox', 'radio', 'tab'].includes(element.role)) return false;
    const { width, height } = element.getBoundingClientRect();
    const row = element.parentElement.closest(':has(> :nth-child(2))');
    const sharesRow = row.childElementCount >= MIN_SHARED_ROW_LENGTH;
    return Math.round(sharesRow ? height : Math.min(width, height)) < MIN_TARGET_SIZE;
  }

  const elements = [...document.body.querySelectorAll('*')].filter((element) =>
    element.checkVisibility(),
  );
  return Object.entries({ showsRawKey, overflowsSideways, isSmallTarget }).flatMap(
    ([faultName, hasFault]) =>
      elements.filter(hasFault).map((element) => `${faultName}: ${describe(element)}`),
  );
}

module.exports = { findLayoutFaults };
