import { normalizeText } from '@buzzerlog/common/text';
import { getPhotoFilePath } from '../../storage/photoRepository';
import { selectHasUnreadableEntries } from '../../store/lifecycleSlice';
import { queueWrite } from '../../store/queueWrite';
import { getIsoDateTime } from '../../utils/getIsoDateTime';
import { selectFixturesById } from '../fixture/fixtureSelectors';
import { selectMyTeamId } from '../settings/settingsSlice';
import { buildAttendance, isSameGame } from './attendanceModel';
import { selectAttendances, selectAttendancesByFixtureId } from './attendanceSelectors';
import {
  attendanceDeleted,
  changesSaved,
  selectAttendance,
  selectTagsByKind,
} from './attendanceSlice';
import { resolveTagNames } from './tags';

/** Writes records and tags in one transaction, then to the store. Call it inside `queueWrite`. */
export const commitChanges =
  ({ attendances = [], companions = [], foods = [] }) =>
  async (dispatch, getState, { attendanceRepository }) => {
    await attendanceRepository.writeChanges({ attendances, companions, foods });
    dispatch(changesSaved({ attendances, companions, foods }));
  };

/**
 * Creates or updates the one record of `fixture`, and resolves to its id. `details` has
 * `cheeredTeamId`, `companionNames`, `foodNames`, `seat`, `memo`, and `photoFilePath`: an
 * absolute path or null.
 */
export const saveAttendance = (fixture, details) =>
  queueWrite(async (dispatch, getState, { clock, fileSystem, photoRepository }) => {
    const state = getState();
    const savedAt = getIsoDateTime(clock);
    const previous =
      selectAttendancesByFixtureId(state).get(fixture.id) ??
      buildAttendance({
        fixture: selectFixturesById(state).get(fixture.id) ?? fixture,
        createdAt: savedAt,
      });
    const tagsByKind = selectTagsByKind(state);
    const companions = resolveTagNames(details.companionNames, Object.values(tagsByKind.companion));
    const foods = resolveTagNames(details.foodNames, Object.values(tagsByKind.food));

    const attendance = {
      ...previous,
      cheeredTeamId: details.cheeredTeamId,
      companionIds: companions.ids,
      foodIds: foods.ids,
      seat: normalizeText(details.seat),
      memo: normalizeText(details.memo),
      updatedAt: savedAt,
    };
    const writeRecord = (photoPath) =>
      dispatch(
        commitChanges({
          attendances: [{ ...attendance, photoPath }],
          companions: companions.createdTags,
          foods: foods.createdTags,
        }),
      );

    if (details.photoFilePath === getPhotoFilePath(fileSystem, previous.photoPath)) {
      await writeRecord(previous.photoPath);
    } else {
      await photoRepository.replacePhotos({
        sourcePaths: details.photoFilePath === null ? [] : [details.photoFilePath],
        replacedPhotoPaths: [previous.photoPath],
        writeRecords: (photoPaths) => writeRecord(photoPaths[0] ?? null),
      });
    }
    return attendance.id;
  });

/** Creates a record without details for each of `fixtures` that has none, in one transaction. */
export const logMyTeamFixtures = (fixtures) =>
  queueWrite(async (dispatch, getState, { clock }) => {
    const state = getState();
    const createdAt = getIsoDateTime(clock);
    const attendances = fixtures
      .filter((fixture) => !selectAttendancesByFixtureId(state).has(fixture.id))
      .map((fixture) =>
        buildAttendance({ fixture, cheeredTeamId: selectMyTeamId(state), createdAt }),
      );
    await dispatch(commitChanges({ attendances }));
  });

export const deleteAttendance = (attendanceId) =>
  queueWrite(async (dispatch, getState, { attendanceRepository, photoRepository }) => {
    const attendance = selectAttendance(getState(), attendanceId);
    if (!attendance) {
      return;
    }
    await attendanceRepository.removeAttendance(attendanceId);
    dispatch(attendanceDeleted(attendanceId));
    await photoRepository.discardPhotos([attendance.photoPath]);
  });

export const deleteFixtureAttendance = (fixtureId) => (dispatch, getState) =>
  dispatch(deleteAttendance(selectAttendancesByFixtureId(getState()).get(fixtureId)?.id));

/** Deletes the photos that no record refers to, which a killed process or failed deletion leaves. */
export const deleteOrphanedPhotos = () =>
  queueWrite(async (dispatch, getState, { photoRepository }) => {
    // An unreadable entry can be a record with a photo.
    if (selectHasUnreadableEntries(getState())) {
      return;
    }
    const storedPaths = [...(await photoRepository.readPhotoSizes()).keys()];
    const usedPaths = new Set(selectAttendances(getState()).map(({ photoPath }) => photoPath));
    await photoRepository.discardPhotos(storedPaths.filter((path) => !usedPaths.has(path)));
  });

/**
 * Copies new and corrected results from the cache into the records. `updatedAt` is unchanged.
 * `isCurrent(fixture)` must exclude an outdated cache, which can be older than a restored record.
 */
export const updateFixtureSnapshots = (isCurrent) =>
  queueWrite(async (dispatch, getState) => {
    const fixturesById = selectFixturesById(getState());
    const isOutdated = ({ fixture: snapshot }) => {
      const fixture = fixturesById.get(snapshot.id);
      return (
        fixture !== undefined &&
        isCurrent(fixture) &&
        isSameGame(fixture, snapshot) &&
        JSON.stringify(fixture) !== JSON.stringify(snapshot)
      );
    };
    const attendances = selectAttendances(getState())
      .filter(isOutdated)
      .map((attendance) => ({ ...attendance, fixture: fixturesById.get(attendance.fixtureId) }));
    if (attendances.length > 0) {
      await dispatch(commitChanges({ attendances }));
    }
  });
