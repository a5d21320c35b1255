import { normalizeText } from '@buzzerlog/common/text';
import { getPhotoFilePath } from '../../storage/photoRepository';
import { queueWrite } from '../../store/queueWrite';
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
    const savedAt = new Date(clock.getNow()).toISOString();
    const previous =
      selectAttendancesByFixtureId(state).get(fixture.id) ??
      buildAttendance({
        fixture: selectFixturesById(state).get(fixture.id) ?? fixture,
        createdAt: savedAt,
      });
    const tagsByKind = selectTagsByKind(state);
    const companions = resolveTagNames(details.companionNames, Object.values(tagsByKind.companion));
    const foods = resolveTagNames(details.foodNames, Object.values(tagsByKind.food));

    const isPhotoChanged =
      details.photoFilePath !== getPhotoFilePath(fileSystem, previous.photoPath);
    const copiedPhotoPath =
      isPhotoChanged && details.photoFilePath !== null
        ? await photoRepository.copyPhoto(details.photoFilePath)
        : null;

    const attendance = {
      ...previous,
      cheeredTeamId: details.cheeredTeamId,
      companionIds: companions.ids,
      foodIds: foods.ids,
      photoPath: isPhotoChanged ? copiedPhotoPath : previous.photoPath,
      seat: normalizeText(details.seat),
      memo: normalizeText(details.memo),
      updatedAt: savedAt,
    };
    try {
      await dispatch(
        commitChanges({
          attendances: [attendance],
          companions: companions.createdTags,
          foods: foods.createdTags,
        }),
      );
    } catch (error) {
      await photoRepository.discardPhotos([copiedPhotoPath]);
      throw error;
    }
    if (isPhotoChanged) {
      await photoRepository.discardPhotos([previous.photoPath]);
    }
    return attendance.id;
  });

/** Creates a record without details for each of `fixtures` that has none, in one transaction. */
export const logMyTeamFixtures = (fixtures) =>
  queueWrite(async (dispatch, getState, { clock }) => {
    const state = getState();
    const createdAt = new Date(clock.getNow()).toISOString();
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

/** Copies new and corrected results from the cache into the records. `updatedAt` is unchanged. */
export const updateFixtureSnapshots = () =>
  queueWrite(async (dispatch, getState) => {
    const fixturesById = selectFixturesById(getState());
    const isOutdated = ({ fixture: snapshot }) => {
      const fixture = fixturesById.get(snapshot.id);
      return (
        fixture !== undefined &&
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
