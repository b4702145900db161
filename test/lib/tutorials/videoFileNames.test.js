import fc from 'fast-check';

import { filterVideoFileNames, getVideoFileName } from '../../../lib/tutorials/videoFileNames';

test('getVideoFileName ignores the host and the query', () => {
  const video = { id: 'report', url: 'https://cdn.invalid/media/report.v2.mp4?token=a/b' };

  expect(getVideoFileName(video, 'de')).toBe('report.de.report_v2_mp4.mp4');
});

test('getVideoFileName never returns a path', () => {
  fc.assert(
    fc.property(fc.string(), fc.string(), (id, url) => {
      expect(getVideoFileName({ id, url }, 'en')).toMatch(/^[\w-]*\.en\.[\w-]*\.mp4$/);
    }),
  );
});

test('filterVideoFileNames excludes other languages and longer IDs', () => {
  const fileNames = ['report.en.a.mp4', 'report.de.a.mp4', 'report-2.en.a.mp4', 'list-en.json'];

  expect(filterVideoFileNames(fileNames, 'report', 'en')).toEqual(['report.en.a.mp4']);
});
