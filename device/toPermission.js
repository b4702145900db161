/**
 * Android reports the status 'denied' before the first prompt, so canAskAgain decides.
 * @param {import('expo').PermissionResponse} response
 * @returns {import('../context/serviceTypes').Permission}
 */
export function toPermission({ status, canAskAgain }) {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}
