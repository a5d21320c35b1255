import fc from 'fast-check';
import { selectAttendances } from '../../../mobile/src/features/attendance/attendanceSelectors';
import {
  runBackup,
  runRestore,
  snapshotDevice,
  startDevice,
} from '../features/backup/support/backupDevice';
import {
  buildManifestText,
  buildRecord,
  buildZip,
  STICKER,
} from '../features/backup/support/backupTestData';
import { startRuntime } from '../support/startRuntime';
import { startServer } from '../support/startServer';
import { buildAttendanceHistory } from '../support/testData';

const SEED = 20270108;
const MANIFEST_TEXT = buildManifestText({
  attendances: [
    buildRecord({ id: 'record', photoPath: 'a.jpg', companionIds: ['1'], stickers: [STICKER] }),
  ],
  companions: [{ id: '1', name: 'Mina' }],
});

const buildFile = (manifestText) =>
  buildZip({ 'manifest.json': manifestText, 'photos/a.jpg': 'backup photo' });

const VALID_FILE = buildFile(MANIFEST_TEXT);

/** Returns the key path of every value nested in `value`. */
const listKeyPaths = (value) =>
  typeof value === 'object' && value !== null
    ? Object.keys(value).flatMap((key) => [
        [key],
        ...listKeyPaths(value[key]).map((keyPath) => [key, ...keyPath]),
      ])
    : [];

const replaceManifestValue = ([keyPath, value]) => {
  const manifest = JSON.parse(MANIFEST_TEXT);
  const parent = keyPath.slice(0, -1).reduce((object, key) => object[key], manifest);
  parent[keyPath.at(-1)] = value;
  return buildFile(JSON.stringify(manifest));
};

const FILE_ARBITRARIES = {
  'random bytes': fc.uint8Array({ maxLength: 200 }),
  'a truncated file': fc.nat(VALID_FILE.length - 1).map((length) => VALID_FILE.slice(0, length)),
  'a manifest of any JSON': fc.json().map(buildFile),
  'a manifest with one character replaced': fc
    .tuple(fc.nat(MANIFEST_TEXT.length - 1), fc.string({ maxLength: 1 }))
    .map(([index, text]) =>
      buildFile(MANIFEST_TEXT.slice(0, index) + text + MANIFEST_TEXT.slice(index + 1)),
    ),
  'a manifest with one value replaced': fc
    .tuple(
      fc.constantFrom(...listKeyPaths(JSON.parse(MANIFEST_TEXT))),
      fc.oneof(fc.jsonValue(), fc.constantFrom(undefined, '', '__proto__', 'a'.repeat(30_000))),
    )
    .map(replaceManifestValue),
};

/** Expects the stored and the restored record to load, and to pass every rule of a new backup. */
const expectCompleteRestore = async (device) => {
  const store = await startRuntime(device);
  const { summary } = await runBackup({ store });
  expect(selectAttendances(store.getState())).toEqual(selectAttendances(device.store.getState()));
  expect(summary).toMatchObject({ omittedCount: 0, omittedPhotoCount: 0 });
};

test.each(Object.entries(FILE_ARBITRARIES))(
  '%s is either refused without a write or restored as valid records',
  async (title, fileArbitrary) => {
    const server = await startServer();
    const property = fc.asyncProperty(fileArbitrary, async (bytes) => {
      const device = await startDevice({
        server,
        attendances: buildAttendanceHistory([{ photoPath: 'stored.jpg' }]),
        photos: { 'stored.jpg': 'stored photo' },
      });
      const snapshot = snapshotDevice(device);

      const [{ status, reason: error }] = await Promise.allSettled([runRestore(device, bytes)]);

      if (status === 'rejected') {
        expect(error.name).toBe('BackupError');
        expect(snapshotDevice(device)).toEqual(snapshot);
      } else {
        await expectCompleteRestore(device);
      }
    });
    await fc.assert(property, { seed: SEED, numRuns: 300 });
  },
);
