import { toComparisonKey } from '@buzzerlog/common/text';
import { v4 as createUuid } from 'uuid';
import { getAttendanceResult, isSameGame } from '../attendance/attendanceModel';

const DETAIL_FIELDS = ['companionIds', 'foodIds', 'stickers', 'seat', 'memo'];

/** Returns the `addedTags`, and `mapIds`, which turns the backup's tag ids into this device's. */
const mergeTags = (backupTags, storedTagsById) => {
  const idsByNameKey = new Map(
    Object.values(storedTagsById).map(({ id, name }) => [toComparisonKey(name), id]),
  );
  const idsByBackupId = new Map();
  const addedTags = [];
  for (const { id, name } of backupTags) {
    const nameKey = toComparisonKey(name);
    // A stored tag with this id and another name is the same tag, renamed.
    if (!idsByNameKey.has(nameKey) && !(id in storedTagsById)) {
      idsByNameKey.set(nameKey, id);
      addedTags.push({ id, name });
    }
    idsByBackupId.set(id, idsByNameKey.get(nameKey) ?? id);
  }
  return { addedTags, mapIds: (ids) => [...new Set(ids.map((id) => idsByBackupId.get(id)))] };
};

const hasDetails = (attendance) =>
  attendance.photoPath !== null || DETAIL_FIELDS.some((field) => attendance[field].length > 0);

// Logging a game without details is not an edit. Otherwise, ticking past games on a new phone
// would override the memos and photos in the backup.
const getEditTime = (attendance) =>
  hasDetails(attendance) || attendance.updatedAt !== attendance.createdAt
    ? Date.parse(attendance.updatedAt)
    : 0;

const isPending = (attendance) => getAttendanceResult(attendance) === 'pending';

/** Returns the change that `incoming` makes to `stored`, or null if there is none. */
const planUpdate = ({ stored, incoming, hasStoredPhoto, isPhotoOmitted }) => {
  const isNewerEdit = getEditTime(incoming) > getEditTime(stored);
  const hasNewResult = isPending(stored) && !isPending(incoming);
  const hasLostPhoto =
    incoming.updatedAt === stored.updatedAt && incoming.photoPath !== null && !hasStoredPhoto;
  const isChanged = isNewerEdit || hasNewResult || hasLostPhoto;
  if (!isChanged || !isSameGame(stored.fixture, incoming.fixture)) {
    return null;
  }

  const usesBackupPhoto = hasLostPhoto || (isNewerEdit && !isPhotoOmitted);
  return {
    attendance: {
      ...(isNewerEdit ? incoming : stored),
      id: stored.id,
      // A refresh does not change `updatedAt`, so the newer edit can have the older snapshot.
      fixture: hasNewResult ? incoming.fixture : stored.fixture,
      photoPath: usesBackupPhoto ? null : stored.photoPath,
    },
    backupPhotoPath: usesBackupPhoto ? incoming.photoPath : null,
    replacedPhotoPath: usesBackupPhoto ? stored.photoPath : null,
  };
};

const planAddition = (incoming, storedIds) => ({
  attendance: {
    ...incoming,
    id: storedIds.has(incoming.id) ? createUuid() : incoming.id,
    photoPath: null,
  },
  backupPhotoPath: incoming.photoPath,
  replacedPhotoPath: null,
});

/**
 * Merges a valid `manifest` into the device's data, without side effects. Returns the new
 * `companions` and `foods`, and the `additions` and `updates`. Each of these has the `attendance`
 * to write, the `backupPhotoPath` to copy for it or null, and the `replacedPhotoPath` or null.
 */
export const planRestore = (manifest, { attendances, tagsByKind, photoSizes }) => {
  const companions = mergeTags(manifest.companions, tagsByKind.companion);
  const foods = mergeTags(manifest.foods, tagsByKind.food);
  const storedByFixtureId = new Map(attendances.map((stored) => [stored.fixtureId, stored]));
  const storedIds = new Set(attendances.map(({ id }) => id));
  const omittedPhotoAttendanceIds = new Set(manifest.omittedPhotoAttendanceIds);

  const incomingAttendances = manifest.attendances.map((attendance) => ({
    ...attendance,
    companionIds: companions.mapIds(attendance.companionIds),
    foodIds: foods.mapIds(attendance.foodIds),
  }));
  const additions = incomingAttendances
    .filter(({ fixtureId }) => !storedByFixtureId.has(fixtureId))
    .map((incoming) => planAddition(incoming, storedIds));
  const updates = incomingAttendances
    .filter(({ fixtureId }) => storedByFixtureId.has(fixtureId))
    .map((incoming) => {
      const stored = storedByFixtureId.get(incoming.fixtureId);
      return planUpdate({
        stored,
        incoming,
        hasStoredPhoto: photoSizes.has(stored.photoPath),
        isPhotoOmitted: omittedPhotoAttendanceIds.has(incoming.id),
      });
    })
    .filter((update) => update !== null);

  return { additions, updates, companions: companions.addedTags, foods: foods.addedTags };
};

/** Returns the figures that the preview and the result show for `plan`. */
export const summarizePlan = (manifest, { additions, updates, companions, foods }) => ({
  createdAt: manifest.createdAt,
  addedCount: additions.length,
  updatedCount: updates.length,
  keptCount: manifest.attendances.length - additions.length - updates.length,
  photoCount: [...additions, ...updates].filter((change) => change.backupPhotoPath !== null).length,
  tagCount: companions.length + foods.length,
});
