import { formatParticipantNumber, hashParticipantId } from '../../../lib/research/credentials';

test('the participant number is the start of the SHA-256 of the ID', () => {
  expect(formatParticipantNumber(hashParticipantId('abc'))).toBe('BA78-16BF');
});
