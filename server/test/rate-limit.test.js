import { expect, test } from 'vitest';
import { setUpDatabase, startTestServer } from './support/server.js';

const database = setUpDatabase();

async function getStatusOfSecondUpload(trustedProxyCount, firstHeader, secondHeader) {
  const server = await startTestServer(database, {
    BATCH_RATE_LIMIT: '1',
    TRUSTED_PROXY_COUNT: trustedProxyCount,
  });
  await server.upload({}, { 'X-Forwarded-For': firstHeader });
  return (await server.upload({}, { 'X-Forwarded-For': secondHeader })).status;
}

test('answers 503 with Retry-After over the batch limit', async () => {
  const server = await startTestServer(database, { BATCH_RATE_LIMIT: '1' });
  await server.upload();

  const { status, headers, body } = await server.upload();

  expect([status, headers.get('Retry-After')]).toEqual([503, '60']);
  expect(body.error.code).toBe('rate_limited');
});

test('allows a withdrawal after the batch limit is exceeded', async () => {
  const server = await startTestServer(database, { BATCH_RATE_LIMIT: '1' });
  await server.upload();
  await server.upload();

  expect((await server.withdraw()).status).toBe(200);
});

test('limits withdrawals', async () => {
  const server = await startTestServer(database, { WITHDRAW_RATE_LIMIT: '1' });
  await server.withdraw();

  expect((await server.withdraw()).status).toBe(503);
});

test('limits tutorial requests', async () => {
  const server = await startTestServer(database, { TUTORIAL_RATE_LIMIT: '1' });
  await server.request('/tutorials');

  expect((await server.request('/tutorials')).status).toBe(503);
});

test('ignores X-Forwarded-For without a trusted proxy', async () => {
  expect(await getStatusOfSecondUpload('0', '192.0.2.1', '192.0.2.2')).toBe(503);
});

test('counts clients behind a trusted proxy separately', async () => {
  expect(await getStatusOfSecondUpload('1', '192.0.2.1', '192.0.2.2')).toBe(200);
});

test('ignores X-Forwarded-For entries that the client supplied', async () => {
  const status = await getStatusOfSecondUpload('1', '192.0.2.1, 192.0.2.9', '192.0.2.2, 192.0.2.9');

  expect(status).toBe(503);
});

test('counts an IPv6 /64 prefix as one client', async () => {
  expect(await getStatusOfSecondUpload('1', '2001:db8::1', '2001:db8::2')).toBe(503);
});
