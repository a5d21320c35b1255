import { Linking } from 'react-native';
import { systemSettings } from '../../../mobile/src/services/systemSettings';

test("openAppSettings opens the app's page in the system settings", async () => {
  await systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
