import { hasShape, isArrayOf, isString } from '../../../utils/shape';
import { isAttendance } from '../../attendance/attendanceShapes';
import { BackupError } from '../BackupError';
import { assertInsideArchive } from './archiveEntries';
import { assertWithinLimit, MAX_COLLECTION_LENGTH } from './limits';
import {
  hasUniqueValues,
  isIsoDateTime,
  isRestorableAttendance,
  isRestorableTag,
} from './recordRules';

// Users keep these files for years: every released version must stay readable.
export const FORMAT_NAME = 'buzzerlog-backup';
export const FORMAT_VERSION = 1;

const COLLECTION_FIELDS = ['attendances', 'companions', 'foods'];

const isManifest = hasShape({
  version: (version) => version === FORMAT_VERSION,
  createdAt: isIsoDateTime,
  attendances: isArrayOf(isAttendance),
  companions: isArrayOf(isRestorableTag),
  foods: isArrayOf(isRestorableTag),
  omittedPhotoAttendanceIds: isArrayOf(isString),
});

export const listPhotoPaths = (attendances) =>
  attendances.map(({ photoPath }) => photoPath).filter((photoPath) => photoPath !== null);

const listIds = (entities) => entities.map(({ id }) => id);

const assertValid = (isValid, message) => {
  if (!isValid) {
    throw new BackupError('invalidRecords', message);
  }
};

const validateTagReferences = (attendances, idField, tags) => {
  const tagIds = new Set(listIds(tags));
  assertValid(
    attendances.every((attendance) => attendance[idField].every((id) => tagIds.has(id))),
    `${idField} must refer to tags in the manifest`,
  );
};

/** Throws a BackupError unless `manifest` can be restored. */
export const validateManifest = (manifest) => {
  if (manifest?.format !== FORMAT_NAME) {
    throw new BackupError('foreign', `format must be "${FORMAT_NAME}"`);
  }
  if (Number.isInteger(manifest.version) && manifest.version > FORMAT_VERSION) {
    const message = `version must be <= ${FORMAT_VERSION}, received ${manifest.version}`;
    throw new BackupError('newerVersion', message);
  }
  for (const field of COLLECTION_FIELDS) {
    assertValid(Array.isArray(manifest[field]), `${field} must be an array`);
    assertWithinLimit(`${field}.length`, manifest[field].length, MAX_COLLECTION_LENGTH);
  }
  assertValid(isManifest(manifest), `manifest must have the shape of version ${FORMAT_VERSION}`);

  const { attendances, companions, foods } = manifest;
  const photoPaths = listPhotoPaths(attendances);
  photoPaths.forEach(assertInsideArchive);
  attendances.forEach((attendance, index) =>
    assertValid(isRestorableAttendance(attendance), `attendances[${index}] breaks a record rule`),
  );
  for (const field of COLLECTION_FIELDS) {
    assertValid(hasUniqueValues(listIds(manifest[field])), `id must be unique in ${field}`);
  }
  const fixtureIds = attendances.map(({ fixtureId }) => fixtureId);
  assertValid(hasUniqueValues(fixtureIds), 'fixtureId must be unique in attendances');
  assertValid(hasUniqueValues(photoPaths), 'photoPath must be unique in attendances');
  validateTagReferences(attendances, 'companionIds', companions);
  validateTagReferences(attendances, 'foodIds', foods);
};

export const parseManifest = (text) => {
  let manifest;
  try {
    manifest = JSON.parse(text);
  } catch (error) {
    throw new BackupError('damaged', 'manifest must be JSON', { cause: error });
  }
  validateManifest(manifest);
  return manifest;
};
