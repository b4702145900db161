import { expect, test } from 'vitest';
import { setUpDatabase, startTestServer } from './support/server.js';

const database = setUpDatabase();

async function sendPreflight(corsOrigins, origin) {
  const server = await startTestServer(database, { CORS_ORIGINS: corsOrigins });
  const { headers } = await server.request('/research/batches', {
    method: 'OPTIONS',
    headers: { Origin: origin, 'Access-Control-Request-Method': 'POST' },
  });
  return headers;
}

test.each([
  ['', 'http://localhost:8081', null],
  ['http://localhost:*', 'http://localhost:8081', 'http://localhost:8081'],
  ['http://localhost:*', 'http://localhost.example:8081', null],
  ['https://a.example, https://b.example', 'https://b.example', 'https://b.example'],
  ['https://a.example', 'https://a.example:8443', null],
])('CORS_ORIGINS=%j answers origin %s with %s', async (corsOrigins, origin, expectedHeader) => {
  const headers = await sendPreflight(corsOrigins, origin);

  expect(headers.get('Access-Control-Allow-Origin')).toBe(expectedHeader);
});

test('lets an allowed origin read an error response', async () => {
  const server = await startTestServer(database, { CORS_ORIGINS: 'http://localhost:*' });
  await server.withdraw();

  const { status, headers } = await server.upload({}, { Origin: 'http://localhost:8081' });

  expect(status).toBe(410);
  expect(headers.get('Access-Control-Allow-Origin')).toBe('http://localhost:8081');
});
