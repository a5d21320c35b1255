import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { keychain } from '../../../mobile/src/services/keychain';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}));

test('a session is stored for this device only, readable without a prompt', async () => {
  await keychain.writeSession({ userId: 'user-1', token: 'token-1' });

  expect(setGenericPassword).toHaveBeenCalledWith('user-1', 'token-1', {
    service: 'com.buzzerlog.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('stored credentials are read as a session', async () => {
  getGenericPassword.mockResolvedValueOnce({ username: 'user-1', password: 'token-1' });

  expect(await keychain.readSession()).toEqual({ userId: 'user-1', token: 'token-1' });
});

test('an empty keychain is read as null', async () => {
  getGenericPassword.mockResolvedValueOnce(false);

  expect(await keychain.readSession()).toBeNull();
});

test('deleting the session resets its service', async () => {
  await keychain.deleteSession();

  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'com.buzzerlog.session' });
});
