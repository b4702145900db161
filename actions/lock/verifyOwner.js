/**
 * Asks for the fingerprint, face or passcode. A phone whose passcode was removed cannot ask, and
 * passes, since removing it took that passcode. An error never passes.
 * @returns {Promise<'success' | 'cancelled' | 'failed'>}
 */
export async function verifyOwner({ authenticator }, message, cancelLabel) {
  try {
    if (!(await authenticator.isAvailable())) return 'success';
    return await authenticator.authenticate({ message, cancelLabel });
  } catch (error) {
    console.warn('verifyOwner failed', error);
    return 'failed';
  }
}
