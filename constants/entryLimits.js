/** Applies to an entry's note and to the answers of text modules. */
export const MAX_TEXT_LENGTH = 2000;

/** A single choice with more options uses the picker. */
export const MAX_CHIP_COUNT = 6;
