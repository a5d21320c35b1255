import { Linking } from 'react-native';

export const systemSettings = {
  /** Opens this app's page in the system settings, where its permissions are changed. */
  openAppSettings: () => Linking.openSettings(),
};
