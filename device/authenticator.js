import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { showSystemUi } from './lifecycle';

const CANCEL_ERRORS = ['user_cancel', 'system_cancel', 'app_cancel'];

export const authenticator = {
  isAvailable: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,

  async authenticate({ message, cancelLabel }) {
    const { success, error } = await showSystemUi(() =>
      authenticateAsync({ promptMessage: message, cancelLabel }),
    );
    if (success) return 'success';
    return CANCEL_ERRORS.includes(error) ? 'cancelled' : 'failed';
  },
};
