import { isAttendance } from '../../attendance/attendanceShapes';
import { MAX_PHOTO_BYTES } from './limits';
import { FORMAT_NAME, FORMAT_VERSION } from './manifest';
import { isPhotoFileName, isRestorableAttendance, isRestorableTag } from './recordRules';

const collectRestorableTags = (tagsById) =>
  new Map(Object.entries(tagsById).filter(([, tag]) => isRestorableTag(tag)));

/**
 * Leaves out whatever a restore would refuse, so that one damaged record or lost photo file does
 * not prevent a backup of the rest. `photoSizes` maps each stored `photoPath` to its size.
 */
export const buildManifest = ({ attendances, tagsByKind, photoSizes, createdAt }) => {
  const companionsById = collectRestorableTags(tagsByKind.companion);
  const foodsById = collectRestorableTags(tagsByKind.food);
  const isPhotoRestorable = (photoPath) =>
    isPhotoFileName(photoPath) &&
    photoSizes.has(photoPath) &&
    photoSizes.get(photoPath) <= MAX_PHOTO_BYTES;

  const restorableAttendances = [];
  const omittedPhotoAttendanceIds = [];
  for (const stored of attendances) {
    const attendance = {
      ...stored,
      companionIds: stored.companionIds.filter((id) => companionsById.has(id)),
      foodIds: stored.foodIds.filter((id) => foodsById.has(id)),
      photoPath: isPhotoRestorable(stored.photoPath) ? stored.photoPath : null,
    };
    if (isAttendance(attendance) && isRestorableAttendance(attendance)) {
      restorableAttendances.push(attendance);
      if (attendance.photoPath !== stored.photoPath) {
        omittedPhotoAttendanceIds.push(attendance.id);
      }
    }
  }

  return {
    format: FORMAT_NAME,
    version: FORMAT_VERSION,
    createdAt,
    attendances: restorableAttendances,
    companions: [...companionsById.values()],
    foods: [...foodsById.values()],
    omittedPhotoAttendanceIds,
  };
};
