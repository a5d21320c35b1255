import { screen } from '@testing-library/react-native';
import { launchApp, restartApp } from '../../support/renderApp';
import { buildFixture, buildStoredAttendance } from '../../support/testData';
import { pressButton, pressControl } from '../../support/userActions';

const launchSettings = async (deviceOptions) => {
  const device = await launchApp(deviceOptions);
  await pressButton('Settings');
  return device;
};

test('changing my team recalculates the win rate', async () => {
  await launchSettings({
    attendances: [
      buildStoredAttendance(),
      buildStoredAttendance(buildFixture({ date: '2026-11-01' }), { cheeredTeamId: 'samsung' }),
    ],
  });

  await pressButton(/My team/);
  await pressControl('radio', 'Seoul Samsung Thunders');
  await pressButton('Back');

  expect(screen.getByLabelText('My win rate 0.0%, 0–1')).toBeVisible();
});

test('the language changes at once', async () => {
  await launchSettings();

  await pressControl('radio', '한국어');

  expect(screen.getByRole('heading', { name: '설정' })).toBeVisible();
});

test('the chosen language overrides the device language after a restart', async () => {
  const device = await launchSettings();
  await pressControl('radio', '한국어');

  await restartApp(device);

  expect(screen.getByText('아직 직관 기록이 없어요')).toBeVisible();
});

test('the dark theme overrides the system theme', async () => {
  const device = await launchSettings();

  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: '#FFFFFF' });
  expect(device.services.appearance.setColorScheme).toHaveBeenLastCalledWith('dark');
});

test('a failed write is reported and keeps the previous setting', async () => {
  const device = await launchSettings();
  device.services.database.setMany.mockRejectedValue(new Error('disk full'));

  await pressControl('radio', 'Dark');

  expect(await screen.findByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
});
