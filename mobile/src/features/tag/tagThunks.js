import { normalizeText } from '@buzzerlog/common/text';
import { queueWrite } from '../../store/queueWrite';
import { getIsoDateTime } from '../../utils/getIsoDateTime';
import { selectAttendances } from '../attendance/attendanceSelectors';
import { tagDeleted } from '../attendance/attendanceSlice';
import { commitChanges } from '../attendance/attendanceThunks';
import { TAG_ID_FIELDS } from '../attendance/tags';

const CHANGE_FIELDS = { companion: 'companions', food: 'foods' };

/** `name` must not belong to another tag of this kind; merge with `replaceTag` instead. */
export const renameTag = ({ kind, tagId, name }) =>
  queueWrite(commitChanges({ [CHANGE_FIELDS[kind]]: [{ id: tagId, name: normalizeText(name) }] }));

/** Deletes a tag. Its records get the tag `replacementId` instead, unless that is null. */
export const replaceTag = ({ kind, tagId, replacementId }) =>
  queueWrite(async (dispatch, getState, { attendanceRepository, clock }) => {
    const idField = TAG_ID_FIELDS[kind];
    const updatedAt = getIsoDateTime(clock);
    const replaceId = (ids) =>
      [...new Set(ids.map((id) => (id === tagId ? replacementId : id)))].filter(
        (id) => id !== null,
      );
    const attendances = selectAttendances(getState())
      .filter((attendance) => attendance[idField].includes(tagId))
      .map((attendance) => ({
        ...attendance,
        [idField]: replaceId(attendance[idField]),
        updatedAt,
      }));

    await attendanceRepository.removeTag({ kind, tagId, attendances });
    dispatch(tagDeleted({ kind, tagId, attendances }));
  });
