import fc from 'fast-check';

import { createExcerpt, highlightTerms } from '../../../lib/search/createExcerpt';
import { parseSearchTerms } from '../../../lib/search/searchTerms';

const formatSegments = (segments) =>
  segments.map(({ text, isMatch }) => (isMatch ? `[${text}]` : text)).join('');

test.each([
  ['Starke Übelkeit', 'übel', 'Starke [Übel]keit'],
  ['Große Füße, heiß', 'FÜSSE', 'Große [Füße], heiß'],
  ['U\u0308bel', 'übel', '[U\u0308bel]'],
  ['Сильная БОЛЬ', 'боль', 'Сильная [БОЛЬ]'],
  ['ΠΌΝΟΣ', 'πόνος', '[ΠΌΝΟΣ]'],
  ['🙂 fine, 🙂 fine', 'fine', '🙂 [fine], 🙂 [fine]'],
  ['belly\n\npain', 'pain belly', '[belly] [pain]'],
  ['a.b (c)', '(c', 'a.b [(c])'],
])('highlightTerms marks %j for the query %j', (text, query, expected) => {
  expect(formatSegments(highlightTerms(text, parseSearchTerms(query)))).toBe(expected);
});

test('highlightTerms changes only the white space of any text', () => {
  const anyText = fc.string({ unit: 'grapheme' });

  fc.assert(
    fc.property(anyText, anyText, (text, query) => {
      const segments = highlightTerms(text, parseSearchTerms(query));
      expect(segments.map((segment) => segment.text).join('')).toBe(
        text.replace(/\s+/g, ' ').trim(),
      );
    }),
  );
});

test('createExcerpt starts at a word shortly before a late match', () => {
  const text = 'We walked to the lake in the morning and later the fever came back';

  expect(formatSegments(createExcerpt(text, ['fever']))).toBe(
    '…in the morning and later the [fever] came back',
  );
});

test('createExcerpt cuts a text without spaces on both sides', () => {
  const text = `${'あ'.repeat(500)}痛${'あ'.repeat(500)}`;

  expect(formatSegments(createExcerpt(text, ['痛']))).toMatch(/^…あ{30}\[痛\]あ{109}…$/);
});

test('createExcerpt gives the beginning of a text without a match', () => {
  expect(formatSegments(createExcerpt('Slept well', ['fever']))).toBe('Slept well');
});
