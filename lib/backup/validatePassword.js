import { MIN_PASSWORD_LENGTH } from '../../constants/backup';

/** @returns {{password?: 'tooShort', repetition?: 'mismatch'}} An error code per invalid field. */
export function validatePassword(password, repetition) {
  if (password.length < MIN_PASSWORD_LENGTH) return { password: 'tooShort' };
  if (password !== repetition) return { repetition: 'mismatch' };
  return {};
}
