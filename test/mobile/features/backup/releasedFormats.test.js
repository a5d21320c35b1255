// Users have files in these formats. If a test here fails, change the app, not the manifest.

import { selectTicket } from '../../../../mobile/src/features/attendance/attendanceSelectors';
import { startRuntime } from '../../support/startRuntime';
import { readPhotoTexts, runRestore, startDevice } from './support/backupDevice';
import { buildZip } from './support/backupTestData';
import manifestVersion1 from './support/manifestVersion1.json';

const VERSION_1_BACKUP = buildZip({
  'manifest.json': JSON.stringify(manifestVersion1),
  // Android writes an entry for the directory.
  'photos/': '',
  'photos/d41f8a03-72be-4a95-a3c0-9b6e1f57c288.jpg': 'photo',
});

test('a version 1 ticket is readable after a restore and a restart', async () => {
  const device = await startDevice();

  await runRestore(device, VERSION_1_BACKUP);

  const store = await startRuntime(device);
  expect(selectTicket(store.getState(), '0c9d7b52-e1a4-4d37-b6f8-25a1c4e09d66')).toMatchObject({
    fixture: { date: '2026-12-31', homeScore: 100, awayScore: 64 },
    cheeredTeamId: 'jkj',
    companionNames: ['Mina'],
    foodNames: ['떡볶이'],
    seat: 'R3 12열 7번',
    memo: 'Last game of the year\n100점!',
    stickers: [{ stickerKey: 'trophy', x: 0.25, y: 0.5, scale: 1.5, rotation: -0.2, z: 0 }],
  });
});

test('a version 1 photo is restored', async () => {
  const device = await startDevice();

  await runRestore(device, VERSION_1_BACKUP);

  expect(await readPhotoTexts(device)).toEqual(['photo']);
});
