import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { completeSignIn } from '../../support/accountActions';
import { launchSignedInApp } from '../../support/accountTestData';
import { launchApp, restartApp } from '../../support/renderApp';
import { isSwitchOn, setSwitch } from '../../support/settingsActions';
import { pressButton, resumeApp } from '../../support/userActions';

const openSettings = async (launchDevice = launchSignedInApp) => {
  const device = await launchDevice();
  await pressButton('Settings');
  return device;
};

describe.each(['Live score', 'Result notifications'])('the %s switch', (name) => {
  test('requests permission only when it is switched on', async () => {
    const { notifications } = (await openSettings()).services;
    expect(notifications.requestPermission).not.toHaveBeenCalled();

    await setSwitch(name, true);
    await setSwitch(name, false);

    expect(notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('stays on after a restart', async () => {
    const device = await openSettings();
    await setSwitch(name, true);

    await restartApp(device);
    await pressButton('Settings');

    expect(isSwitchOn(name)).toBe(true);
  });

  test('shows "Allow in Settings" after a denial, which opens the system settings', async () => {
    const { services } = await openSettings();
    services.notifications.setPermission(false);

    await setSwitch(name, true);
    await pressButton(/^Allow in Settings/);

    expect(services.systemSettings.openAppSettings).toHaveBeenCalledTimes(1);
  });
});

test('"Allow in Settings" disappears when the user returns with permission', async () => {
  const device = await openSettings();
  device.services.notifications.setPermission(false);
  await setSwitch('Live score', true);
  await screen.findByText('Allow in Settings');

  device.services.notifications.setPermission(true);
  await resumeApp(device);

  expect(screen.queryByText('Allow in Settings')).not.toBeOnTheScreen();
});

test('a lock-screen score that the OS blocks shows "Allow in Settings"', async () => {
  const { services } = await openSettings();
  services.lockScreen.isAllowed.mockResolvedValue(false);

  await setSwitch('Live score', true);

  expect(screen.getByText('Allow in Settings')).toBeOnTheScreen();
});

test('denied exact alarms lead to their system page', async () => {
  const { services } = await openSettings();
  services.lockScreen.getAutoStartStatus.mockResolvedValue('denied');

  await setSwitch('Live score', true);
  await pressButton(/^Allow alarms & reminders/);

  expect(services.lockScreen.openAutoStartSettings).toHaveBeenCalledTimes(1);
});

test('a switch that is used while signed out turns on after sign-in', async () => {
  const device = await openSettings(launchApp);

  await setSwitch('Live score', true);
  await completeSignIn(device, 'ara@example.com');

  await waitFor(() => expect(isSwitchOn('Live score')).toBe(true));
});

test('a switch stays off if its sign-in is cancelled', async () => {
  const device = await openSettings(launchApp);
  await setSwitch('Live score', true);
  await pressButton('Close');

  await pressButton(/^Sign in/);
  await completeSignIn(device, 'ara@example.com');

  expect(isSwitchOn('Live score')).toBe(false);
});

test('the line under Live score says what this OS does while locked', async () => {
  await openSettings();

  const expectedText = Platform.select({
    android: /^Keeps updating on your lock screen/,
    ios: /^Updates while the app is open/,
  });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
