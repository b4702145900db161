import { expect, test } from 'vitest';
import { parseConfig } from '../src/config.js';

const DATABASE_URL = 'postgres://okapi:secret@localhost/okapi';

test('trusts no origin and no proxy by default', () => {
  expect(parseConfig({ DATABASE_URL })).toMatchObject({ corsOrigins: [], trustedProxyCount: 0 });
});

test('treats an empty variable as unset', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' }).port).toBe(3000);
});

test('requires DATABASE_URL', () => {
  expect(() => parseConfig({})).toThrow('DATABASE_URL: must be a postgres:// URL');
});

test.each([
  ['PORT', '65536'],
  ['CORS_ORIGINS', '*'],
  ['PUBLIC_BASE_URL', 'api.example'],
  ['BATCH_RATE_LIMIT', '0'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(`${name}: `);
});
