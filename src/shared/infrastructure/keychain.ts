import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

import type { Keychain } from '../services';

const SERVICE = 'com.eavemark.app.session';

export const keychain: Keychain = {
  async loadSession() {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? { userId: credentials.username, token: credentials.password } : null;
  },

  async saveSession({ userId, token }) {
    await setGenericPassword(userId, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  },

  async clearSession() {
    await resetGenericPassword({ service: SERVICE });
  },
};
