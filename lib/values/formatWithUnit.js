const NO_BREAK_SPACE = '\u00A0';

/** Joins a displayed number and its unit, if any, so that no line breaks between them. */
export function formatWithUnit(numberText, unit) {
  return unit ? `${numberText}${NO_BREAK_SPACE}${unit}` : numberText;
}
