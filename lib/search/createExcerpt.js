import { foldText } from '../foldText';

const LEADING_CHARACTER_COUNT = 30;
const EXCERPT_CHARACTER_COUNT = 140;
const ELLIPSIS = '…';

/** @typedef {{text: string, isMatch: boolean}} Segment */

// Hermes delegates normalize() to the platform, which is too slow to call for every character.
const foldedCharacters = new Map();

function foldCharacter(character) {
  if (!foldedCharacters.has(character)) foldedCharacters.set(character, foldText(character) || ' ');
  return foldedCharacters.get(character);
}

/**
 * Splits text into characters with their combining marks, and marks those that a term covers.
 * Folding changes lengths (ß becomes ss), so each folded offset is mapped back to its character.
 * @returns {Segment[]}
 */
function markCharacters(text, terms) {
  const characters = (
    text
      .replace(/\s+/g, ' ')
      .trim()
      .match(/.\p{M}*/gu) ?? []
  ).map((character) => ({
    text: character,
    isMatch: false,
  }));
  const foldedParts = characters.map((character) => foldCharacter(character.text));
  const foldedText = foldedParts.join('');
  const charactersByOffset = foldedParts.flatMap((part, index) =>
    Array(part.length).fill(characters[index]),
  );

  for (const term of terms) {
    let offset = foldedText.indexOf(term);
    while (offset !== -1) {
      for (const character of charactersByOffset.slice(offset, offset + term.length))
        character.isMatch = true;
      offset = foldedText.indexOf(term, offset + term.length);
    }
  }
  return characters;
}

function joinSegments(characters) {
  const segments = [];
  for (const { text, isMatch } of characters) {
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) lastSegment.text += text;
    else segments.push({ text, isMatch });
  }
  return segments;
}

/** @returns {Segment[]} The whole of text. */
export function highlightTerms(text, terms) {
  return joinSegments(markCharacters(text, terms));
}

function findStartIndex(characters) {
  const matchIndex = characters.findIndex(({ isMatch }) => isMatch);
  const earliestIndex = matchIndex - LEADING_CHARACTER_COUNT;
  if (earliestIndex <= 0) return 0;
  // The excerpt begins at a word where the script has spaces.
  const spaceOffset = characters
    .slice(earliestIndex, matchIndex)
    .findIndex(({ text }) => text === ' ');
  return earliestIndex + spaceOffset + 1;
}

/** @returns {Segment[]} The part of text around its first match, or its beginning without one. */
export function createExcerpt(text, terms) {
  const characters = markCharacters(text, terms);
  const startIndex = findStartIndex(characters);
  const endIndex = startIndex + EXCERPT_CHARACTER_COUNT;
  const ellipsis = [{ text: ELLIPSIS, isMatch: false }];
  return joinSegments([
    ...(startIndex > 0 ? ellipsis : []),
    ...characters.slice(startIndex, endIndex),
    ...(endIndex < characters.length ? ellipsis : []),
  ]);
}
