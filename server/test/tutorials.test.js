import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeEach, expect, test } from 'vitest';
import { setUpDatabase, startTestServer } from './support/server.js';
import { createTemporaryDirectory } from './support/temporary-directory.js';

const ENGLISH_TUTORIAL = {
  id: 'first-entry',
  language: 'en',
  title: 'First entry',
  durationSec: 45,
  videoFile: 'entry.mp4',
  thumbnailFile: 'entry.jpg',
};
const GERMAN_TUTORIAL = { ...ENGLISH_TUTORIAL, language: 'de', title: 'Erster Eintrag' };

const database = setUpDatabase();
let mediaDirectory;

function writeManifest(tutorials) {
  return writeFile(join(mediaDirectory, 'tutorials.json'), JSON.stringify(tutorials));
}

function startMediaServer(environment) {
  return startTestServer(database, { MEDIA_DIRECTORY: mediaDirectory, ...environment });
}

beforeEach(async () => {
  mediaDirectory = join(await createTemporaryDirectory(), 'media');
  await mkdir(mediaDirectory);
  await writeFile(join(mediaDirectory, 'entry.mp4'), '0123456789');
  await writeFile(join(mediaDirectory, 'entry.jpg'), 'thumbnail');
  await writeManifest([ENGLISH_TUTORIAL, GERMAN_TUTORIAL]);
});

test('lists English tutorials under PUBLIC_BASE_URL by default', async () => {
  const server = await startMediaServer({ PUBLIC_BASE_URL: 'https://api.example/okapi/' });

  expect((await server.request('/tutorials')).body).toEqual([
    {
      id: 'first-entry',
      title: 'First entry',
      durationSec: 45,
      url: 'https://api.example/okapi/media/entry.mp4',
      thumbnailUrl: 'https://api.example/okapi/media/entry.jpg',
    },
  ]);
});

test("uses the request's origin without PUBLIC_BASE_URL", async () => {
  const server = await startMediaServer();

  expect((await server.request('/tutorials')).body[0].url).toBe(`${server.url}/media/entry.mp4`);
});

test('lists the tutorials of the requested language', async () => {
  const server = await startMediaServer();

  const { body } = await server.request('/tutorials?language=de');

  expect(body.map((video) => video.title)).toEqual(['Erster Eintrag']);
});

test('answers 400 for an unsupported language', async () => {
  const server = await startMediaServer();

  expect((await server.request('/tutorials?language=fr')).status).toBe(400);
});

test('serves a whole video with its media type and cache lifetime', async () => {
  const server = await startMediaServer();

  const { body, headers } = await server.request('/media/entry.mp4');

  expect(body).toBe('0123456789');
  expect(Object.fromEntries(headers)).toMatchObject({
    'content-type': 'video/mp4',
    'accept-ranges': 'bytes',
    'cache-control': 'public, max-age=86400',
  });
});

test('serves a byte range', async () => {
  const server = await startMediaServer();

  const response = await server.request('/media/entry.mp4', { headers: { Range: 'bytes=2-5' } });

  expect([response.status, response.body]).toEqual([206, '2345']);
  expect(response.headers.get('Content-Range')).toBe('bytes 2-5/10');
});

test('lets a cross-origin isolated page load media', async () => {
  const server = await startMediaServer({ CORS_ORIGINS: 'http://localhost:*' });

  const { headers } = await server.request('/media/entry.jpg', {
    headers: { Origin: 'http://localhost:8081' },
  });

  expect(Object.fromEntries(headers)).toMatchObject({
    'cross-origin-resource-policy': 'cross-origin',
    'access-control-allow-origin': 'http://localhost:8081',
  });
});

test('serves no file outside the media directory', async () => {
  await writeFile(join(mediaDirectory, '..', 'outside.txt'), 'outside');
  const server = await startMediaServer();

  expect((await server.request('/media/..%2Foutside.txt')).status).toBe(404);
});

test('refuses to start if the manifest names a missing file', async () => {
  await writeManifest([{ ...ENGLISH_TUTORIAL, videoFile: 'missing.mp4' }]);

  await expect(startMediaServer()).rejects.toThrow('missing.mp4');
});

test('refuses to start if the manifest is invalid', async () => {
  await writeManifest([{ ...ENGLISH_TUTORIAL, durationSec: 0 }]);

  await expect(startMediaServer()).rejects.toThrow('[0].durationSec');
});
