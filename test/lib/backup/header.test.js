import { encodeHeader, parseHeader } from '../../../lib/backup/header';

const HEADER = {
  schemaVersion: 5,
  scrypt: { N: 32768, r: 8, p: 1 },
  salt: new Uint8Array(32).fill(1),
  keyCheck: new Uint8Array(32).fill(2),
};

test('parseHeader returns what encodeHeader received', () => {
  expect(parseHeader(encodeHeader(HEADER), 5)).toEqual(HEADER);
});

test('parseHeader refuses a later format version before it checks the checksum', () => {
  const bytes = encodeHeader(HEADER);
  bytes[9] = 2;

  expect(() => parseHeader(bytes, 5)).toThrow(expect.objectContaining({ code: 'newerVersion' }));
});

test.each([
  { N: 2 ** 30, r: 8, p: 1 },
  { N: 32768, r: 255, p: 1 },
  { N: 32768, r: 8, p: 255 },
  { N: 32768, r: 0, p: 1 },
])('parseHeader refuses the scrypt parameters %j', (scrypt) => {
  expect(() => parseHeader(encodeHeader({ ...HEADER, scrypt }), 5)).toThrow('out of bounds');
});
