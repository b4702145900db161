import { summarizeValues } from '../../../lib/diary/summarizeValues';
import { createCatalogModule } from '../../../lib/modules/definitions';
import { describeModule } from '../../../lib/modules/describeModule';
import { createLocalization } from '../../support/localization';

const { t, formatter } = createLocalization();
const modules = ['episode', 'medication_taken', 'pain', 'sleep', 'mood'].map((key) =>
  describeModule({ ...createCatalogModule(key), id: key }, t),
);

function listTexts(values, { isEpisodeDay = false } = {}) {
  return summarizeValues(modules, values, isEpisodeDay, { t, formatter }).map(({ text }) => text);
}

test('figures come before other answers', () => {
  expect(listTexts({ medication_taken: true, pain: 0 })).toEqual([
    'Pain 0',
    'Medication taken: Yes',
  ]);
});

test('at most three answers are listed', () => {
  expect(listTexts({ episode: false, pain: 1, sleep: 420, mood: 2 })).toEqual([
    'Pain 1',
    '7\u00A0h',
    'Mood 2',
  ]);
});

test('the spoken text keeps a label that the short text omits', () => {
  const [summary] = summarizeValues(modules, { sleep: 420 }, false, { t, formatter });

  expect(summary.spokenText).toBe('Sleep 7\u00A0h');
});

test('a day without an episode lists the answer "No"', () => {
  expect(listTexts({ episode: false })).toEqual(['Episode: No']);
});

test.each([true, false])('an episode day omits the episode answer %s', (episode) => {
  expect(listTexts({ episode, pain: 4 }, { isEpisodeDay: true })).toEqual(['Pain 4']);
});
