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

const validateLengths = (manifest) => {
  for (const field of COLLECTION_FIELDS) {
    assertValid(Array.isArray(manifest[field]), `${field} must be an array`);
    assertWithinLimit(`${field}.length`, manifest[field].length, MAX_COLLECTION_LENGTH);
  }
};

const validateRelations = (manifest) => {
  const { attendances, companions, foods } = manifest;
  for (const field of COLLECTION_FIELDS) {
    assertValid(hasUniqueValues(listIds(manifest[field])), `id must be unique in ${field}`);
  }
  const fixtureIds = attendances.map(({ fixtureId }) => fixtureId);
  assertValid(hasUniqueValues(fixtureIds), 'fixtureId must be unique in attendances');
  const photoPaths = listPhotoPaths(attendances);
  assertValid(hasUniqueValues(photoPaths), 'photoPath must be unique in attendances');
  validateTagReferences(attendances, 'companionIds', companions);
  validateTagReferences(attendances, 'foodIds', foods);
};

/** Throws a BackupError unless `manifest`, whose records `buildManifest` checked, can be restored. */
export const validateBuiltManifest = (manifest) => {
  validateLengths(manifest);
  validateRelations(manifest);
};

const validateManifest = (manifest) => {
  if (manifest?.format !== FORMAT_NAME) {
    throw new BackupError('foreign', `format must be "${FORMAT_NAME}"`);
  }
  if (Number.isInteger(manifest.version) && manifest.version > FORMAT_VERSION) {
    const message = `version must be <= ${FORMAT_VERSION}, received ${manifest.version}`;
    throw new BackupError('newerVersion', message);
  }
  validateLengths(manifest);
  assertValid(isManifest(manifest), `manifest must have the shape of version ${FORMAT_VERSION}`);

  listPhotoPaths(manifest.attendances).forEach(assertInsideArchive);
  manifest.attendances.forEach((attendance, index) =>
    assertValid(isRestorableAttendance(attendance), `attendances[${index}] breaks a record rule`),
  );
  validateRelations(manifest);
};

/** Throws a BackupError unless `text` is a manifest that can be restored. */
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
