import { buildAttendanceHistory } from '../../support/testData';
import { runRestore, snapshotDevice, startDevice } from './support/backupDevice';
import { buildBackup, buildRecord, buildZip, STICKER } from './support/backupTestData';

const VALID_BACKUP = buildBackup({
  attendances: [buildRecord({ photoPath: 'a.jpg' })],
  files: { 'photos/a.jpg': 'backup photo' },
});
const MANIFEST_ENTRY = { path: 'manifest.json', size: 100 };
const { fixture: FIXTURE } = buildRecord();

const buildList = (length, buildItem) => Array.from({ length }, (_, index) => buildItem(index));

const buildPhotoEntries = (count, size) =>
  buildList(count, (index) => ({ path: `photos/${index}.jpg`, size }));

let device;

beforeEach(async () => {
  device = await startDevice({
    attendances: buildAttendanceHistory([{ photoPath: 'stored.jpg' }]),
    photos: { 'stored.jpg': 'stored photo' },
  });
});

/** Expects the refusal `reason`, with no change to the database and no file added or removed. */
const expectRefusal = async (reason, bytes, options) => {
  const snapshot = snapshotDevice(device);

  await expect(runRestore(device, bytes, options)).rejects.toMatchObject({ reason });

  expect(snapshotDevice(device)).toEqual(snapshot);
};

test.each([
  ['an empty file', 'damaged', new Uint8Array()],
  ['a truncated backup', 'damaged', VALID_BACKUP.slice(0, -40)],
  ['a truncated manifest', 'damaged', buildZip({ 'manifest.json': '{"format":"buzzerlog-b' })],
  ['a zip without a manifest', 'foreign', buildZip({ 'notes.txt': 'text' })],
  ["another app's manifest", 'foreign', buildZip({ 'manifest.json': '{"version":3}' })],
  ['a null manifest', 'foreign', buildZip({ 'manifest.json': 'null' })],
  ['version 2', 'newerVersion', buildBackup({ version: 2, attendances: 'another shape' })],
  ['version 0', 'invalidRecords', buildBackup({ version: 0 })],
  ['a manifest without foods', 'invalidRecords', buildBackup({ foods: undefined })],
  ['a null record', 'invalidRecords', buildBackup({ attendances: [null] })],
  ['a list of 5,001 records', 'tooLarge', buildBackup({ attendances: Array(5001).fill({}) })],
])('%s is refused as %s', (title, reason, bytes) => expectRefusal(reason, bytes));

test('a backup that lacks a listed photo is refused as damaged', () =>
  expectRefusal('damaged', buildBackup({ attendances: [buildRecord({ photoPath: 'a.jpg' })] })));

test('a failed extraction is reported', () => {
  device.services.zipArchive.extractEntry.mockRejectedValue(new Error('checksum mismatch'));

  return expectRefusal('extractionFailed', VALID_BACKUP);
});

describe.each(['../a.jpg', 'photos/../../a.jpg', '/documents/a.jpg', '..\\a.jpg', 'C:\\a.jpg'])(
  'the path %s',
  (path) => {
    test('is refused as an entry before any extraction', async () => {
      await expectRefusal('unsafePath', buildBackup({ files: { [path]: 'text' } }));

      expect(device.services.zipArchive.extractEntry).not.toHaveBeenCalled();
    });

    test('is refused as a photoPath', () =>
      expectRefusal(
        'unsafePath',
        buildBackup({ attendances: [buildRecord({ photoPath: path })] }),
      ));
  },
);

test('a file over 4 GB is refused before it is copied', async () => {
  await expectRefusal('tooLarge', VALID_BACKUP, { size: 4_000_000_001 });

  expect(device.services.fileSystem.copyFile).not.toHaveBeenCalled();
});

test.each([
  ['a manifest over 32 MB', 'tooLarge', [{ ...MANIFEST_ENTRY, size: 32_000_001 }]],
  ['a photo over 50 MB', 'tooLarge', [MANIFEST_ENTRY, ...buildPhotoEntries(1, 50_000_001)]],
  ['a total over 3.9 GB', 'tooLarge', [MANIFEST_ENTRY, ...buildPhotoEntries(78, 50_000_000)]],
  ['a list of 20,001 entries', 'tooLarge', [MANIFEST_ENTRY, ...buildPhotoEntries(20_000, 1)]],
  ['an encrypted manifest', 'foreign', [{ ...MANIFEST_ENTRY, isEncrypted: true }]],
])('%s is refused as %s before any extraction', async (title, reason, entries) => {
  device.services.zipArchive.listEntries.mockResolvedValue(entries);

  await expectRefusal(reason, VALID_BACKUP);

  expect(device.services.zipArchive.extractEntry).not.toHaveBeenCalled();
});

test('a manifest that is larger than declared is refused without being read', async () => {
  device.services.zipArchive.listEntries.mockResolvedValue([MANIFEST_ENTRY]);

  await expectRefusal('damaged', VALID_BACKUP);

  expect(device.services.fileSystem.readTextFile).not.toHaveBeenCalled();
});

test('an entry that extraction skips, as it does a symbolic link, is refused', () => {
  device.services.zipArchive.extractEntry.mockResolvedValue();

  return expectRefusal('damaged', VALID_BACKUP);
});

test.each([
  ['a memo of 201 characters', { memo: 'a'.repeat(201) }],
  ['a memo padded with spaces', { memo: `a${' '.repeat(300)}` }],
  ['a seat of 21 characters', { seat: 'a'.repeat(21) }],
  ['a control character', { seat: 'A\u00001' }],
  ['21 stickers', { stickers: buildList(21, (index) => ({ ...STICKER, id: `${index}` })) }],
  ['a repeated sticker id', { stickers: [STICKER, STICKER] }],
  ['a sticker scale of 4', { stickers: [{ ...STICKER, scale: 4 }] }],
  ['a cheered team that is not playing', { cheeredTeamId: 'sk' }],
  ["a fixtureId that is not the snapshot's", { fixtureId: '20261225-jkj-samsung' }],
  ['a final without scores', { fixture: { ...FIXTURE, homeScore: null } }],
  ['a tied final', { fixture: { ...FIXTURE, awayScore: 100 } }],
  ['a negative score', { fixture: { ...FIXTURE, awayScore: -1 } }],
  ["another team's snapshot", { fixture: { ...FIXTURE, homeTeam: FIXTURE.awayTeam } }],
  ['the season __proto__', { fixture: { ...FIXTURE, season: '__proto__' } }],
  ['the id __proto__', { id: '__proto__' }],
  ['the id constructor', { id: 'constructor' }],
  ['an empty id', { id: '' }],
  ['a dangling companion id', { companionIds: ['missing-id'] }],
  ['a dangling food id', { foodIds: ['toString'] }],
  ['a photoPath in a subdirectory', { photoPath: 'nested/a.jpg' }],
  ['an updatedAt that is not ISO 8601', { updatedAt: 'January 3, 2027' }],
  ['over 20,000 characters of JSON', { padding: 'a'.repeat(20_000) }],
])('a record with %s is refused', (title, overrides) =>
  expectRefusal('invalidRecords', buildBackup({ attendances: [buildRecord(overrides)] })),
);

test.each([
  ['fixture', [buildRecord(), buildRecord()]],
  ['id', buildAttendanceHistory([{ id: 'a' }, { id: 'a' }])],
  ['photoPath', buildAttendanceHistory([{ photoPath: 'a.jpg' }, { photoPath: 'a.jpg' }])],
])('two records with one %s are refused', (title, attendances) =>
  expectRefusal('invalidRecords', buildBackup({ attendances })),
);

test.each([
  ['the id __proto__', [{ id: '__proto__', name: 'Mina' }]],
  ['an empty name', [{ id: 'a', name: '' }]],
  ['a name of 21 characters', [{ id: 'a', name: 'a'.repeat(21) }]],
  ['a repeated id', ['Mina', 'Ara'].map((name) => ({ id: 'a', name }))],
])('a tag with %s is refused', (title, companions) =>
  expectRefusal('invalidRecords', buildBackup({ companions })),
);
