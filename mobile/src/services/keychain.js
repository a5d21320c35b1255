import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const SERVICE = 'com.buzzerlog.session';

export const keychain = {
  /** Resolves to `{ userId, token }`, or to null if no session is stored. */
  readSession: async () => {
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? { userId: credentials.username, token: credentials.password } : null;
  },

  // Background tasks read the token while the phone is locked. It never moves to another phone.
  writeSession: ({ userId, token }) =>
    setGenericPassword(userId, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    }),

  deleteSession: () => resetGenericPassword({ service: SERVICE }),
};
