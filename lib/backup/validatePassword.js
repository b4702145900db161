import { MIN_PASSWORD_LENGTH } from '../../constants/backup';

/** @returns {Record<string, import('../values/toFormError').FormError>} By field name. */
export function validatePassword(password, repetition) {
  if (password.length < MIN_PASSWORD_LENGTH) {
    return { password: { key: 'backup.passwordErrors.tooShort', minLength: MIN_PASSWORD_LENGTH } };
  }
  return password === repetition ? {} : { repetition: { key: 'backup.passwordErrors.mismatch' } };
}
