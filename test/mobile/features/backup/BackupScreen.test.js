import { screen, waitFor } from '@testing-library/react-native';
import { buildAttendances, buildProfile, launchSignedInApp } from '../../support/accountTestData';
import { readStoredCollection } from '../../support/createDevice';
import { launchApp } from '../../support/renderApp';
import { buildAttendanceHistory } from '../../support/testData';
import { openTab, pressButton } from '../../support/userActions';
import { buildBackup, buildRecord, buildZip } from './support/backupTestData';

const ONE_WIN_BACKUP = buildBackup({ attendances: [buildRecord()] });

const openBackupScreen = async (attendances = []) => {
  const device = await launchApp({ attendances });
  await pressButton('Settings');
  await pressButton('Backup and restore');
  return device;
};

const chooseBackup = async ({ services }, bytes) => {
  services.documentPicker.setNextFile(bytes);
  await pressButton('Restore from a file');
};

describe('saving', () => {
  const startUnfinishedBackup = async () => {
    const { services } = await openBackupScreen([buildRecord()]);
    services.zipArchive.compressDirectory.mockImplementation(({ onProgress }) => {
      onProgress(0.5);
      return new Promise(() => {});
    });
    await pressButton('Save backup file');
  };

  test('confirms the number of tickets', async () => {
    await openBackupScreen(buildAttendances(2, 1));

    await pressButton('Save backup file');

    expect(await screen.findByText('3 tickets backed up')).toBeVisible();
  });

  test('reports a missing photo', async () => {
    await openBackupScreen([buildRecord({ photoPath: 'missing.jpg' })]);

    await pressButton('Save backup file');

    expect(await screen.findByText(/^1 photo is missing or too large/)).toBeVisible();
  });

  test('shows no message when the user cancels', async () => {
    const { services } = await openBackupScreen([buildRecord()]);
    services.documentPicker.saveZipFile.mockResolvedValue(false);

    await pressButton('Save backup file');

    await screen.findByText('Keep your tickets safe');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('reports a failed write', async () => {
    const { services } = await openBackupScreen([buildRecord()]);
    services.documentPicker.saveZipFile.mockRejectedValue(new Error('disk full'));

    await pressButton('Save backup file');

    expect(await screen.findByText(/^Couldn't save the backup/)).toBeVisible();
  });

  test('shows its progress', async () => {
    await startUnfinishedBackup();

    expect(await screen.findByText('75%')).toBeVisible();
  });

  test('keeps the screen open until it ends', async () => {
    await startUnfinishedBackup();

    await pressButton('Back');

    expect(screen.getByText('Making your backup')).toBeVisible();
  });
});

describe('restoring', () => {
  test('from the empty Home brings back the win rate', async () => {
    const device = await launchApp();

    await pressButton('Restore a backup');
    await chooseBackup(device, ONE_WIN_BACKUP);
    await pressButton('Restore');
    await screen.findByText('Tickets: 1 added, 0 updated.');
    await pressButton('Back');

    expect(await screen.findByText('100.0%')).toBeVisible();
  });

  test('previews the date and what will change', async () => {
    const device = await openBackupScreen(buildAttendanceHistory([{}, {}, {}]));
    const games = [{}, {}, { foodIds: ['a'] }, { photoPath: 'a.jpg' }, {}, {}];

    await chooseBackup(
      device,
      buildBackup({
        attendances: buildAttendanceHistory(games),
        foods: [{ id: 'a', name: 'Chicken' }],
        files: { 'photos/a.jpg': 'photo' },
      }),
    );

    expect(await screen.findByText('Saved Tue, Jan 5, 2027')).toBeVisible();
    expect(screen.getByLabelText('New tickets 3')).toBeVisible();
    expect(screen.getByLabelText('Tickets to update 1')).toBeVisible();
    expect(screen.getByLabelText('Tickets left as they are 2')).toBeVisible();
    expect(screen.getByLabelText('Photos 1')).toBeVisible();
    expect(screen.getByLabelText('New companions and food 1')).toBeVisible();
  });

  test.each(['Cancel', 'Back'])('is abandoned by %s in the preview', async (buttonName) => {
    const device = await openBackupScreen();
    await chooseBackup(device, ONE_WIN_BACKUP);
    await screen.findByText('Restore this backup?');

    await pressButton(buttonName);

    expect(await screen.findByText('Coming from another phone?')).toBeVisible();
    expect(readStoredCollection(device, 'attendance')).toEqual([]);
  });

  test('the same file again says that nothing is new', async () => {
    const device = await openBackupScreen();
    await chooseBackup(device, ONE_WIN_BACKUP);
    await pressButton('Restore');

    await chooseBackup(device, ONE_WIN_BACKUP);

    expect(await screen.findByText('Already up to date')).toBeVisible();
  });

  test('reports a failed write', async () => {
    const device = await openBackupScreen();
    await chooseBackup(device, ONE_WIN_BACKUP);
    device.services.database.setMany.mockRejectedValue(new Error('disk full'));

    await pressButton('Restore');

    expect(await screen.findByText(/^Couldn't restore/)).toBeVisible();
  });

  test.each([
    [/^This file is damaged or incomplete/, ONE_WIN_BACKUP.slice(0, 100)],
    [/^This isn't a BuzzerLog backup/, buildZip({ 'notes.txt': 'text' })],
    [/^This backup is from a newer BuzzerLog/, buildBackup({ version: 2 })],
    [/^This backup is too large/, buildBackup({ attendances: Array(5001).fill({}) })],
    [/^This file points to files outside the backup/, buildBackup({ files: { '../a': 'text' } })],
    [/^This backup has tickets that aren't valid/, buildBackup({ attendances: [{}] })],
  ])('a refused file shows %s', async (message, bytes) => {
    await chooseBackup(await openBackupScreen(), bytes);

    expect(await screen.findByText(message)).toBeVisible();
  });
});

describe('restoring from the prompt about server totals of 3-1', () => {
  const restoreFromPrompt = async (attendances) => {
    const device = await launchSignedInApp({ profile: buildProfile('Ara', 3, 1) });
    await openTab('Friends');
    await screen.findByText('3–1');
    await pressButton('Restore a backup');
    await chooseBackup(device, buildBackup({ attendances }));
    await pressButton('Restore');
    await screen.findByText('Backup restored');
    await pressButton('Back');
    return device;
  };

  test('resumes uploads once the phone has as many games', async () => {
    const { user } = await restoreFromPrompt(buildAttendances(2, 2));

    await waitFor(() => expect(user.profile).toEqual({ nickname: 'Ara', wins: 2, losses: 2 }));
  });

  test('keeps uploads paused while the phone has fewer games', async () => {
    await restoreFromPrompt(buildAttendances(2, 1));

    expect(await screen.findByText('Updates to your totals are paused')).toBeVisible();
  });
});
