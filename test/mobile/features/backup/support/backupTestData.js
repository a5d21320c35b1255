import { strToU8, zipSync } from 'fflate';
import { buildFixture, buildStoredAttendance } from '../../../support/testData';

export const OLDER_EDIT = '2027-01-02T00:00:00.000Z';
export const NEWER_EDIT = '2027-01-03T00:00:00.000Z';
export const STICKER = {
  id: '0',
  stickerKey: 'trophy',
  x: 0.5,
  y: 0.5,
  scale: 1,
  rotation: 0,
  z: 0,
};

/** A record of the default fixture. */
export const buildRecord = (overrides) => buildStoredAttendance(buildFixture(), overrides);

export const buildManifestText = (overrides) =>
  JSON.stringify({
    format: 'buzzerlog-backup',
    version: 1,
    createdAt: '2027-01-04T16:00:00.000Z',
    attendances: [],
    companions: [],
    foods: [],
    omittedPhotoAttendanceIds: [],
    ...overrides,
  });

export const buildZip = (textsByPath) =>
  zipSync(
    Object.fromEntries(Object.entries(textsByPath).map(([path, text]) => [path, strToU8(text)])),
  );

/** Returns the bytes of a backup. `files` are its entries other than the manifest. */
export const buildBackup = ({ files, ...manifestOverrides } = {}) =>
  buildZip({ 'manifest.json': buildManifestText(manifestOverrides), ...files });
