import { toKstDate } from '@buzzerlog/common/kstDate';
import { queueWrite } from '../../store/queueWrite';
import { selectAttendances, selectAttendancesByFixtureId } from '../attendance/attendanceSelectors';
import { selectTagsByKind } from '../attendance/attendanceSlice';
import { commitChanges } from '../attendance/attendanceThunks';
import { backupRestored } from './backupActions';
import { getPhotoEntryPath } from './format/archiveEntries';
import { buildManifest } from './format/buildManifest';
import { assertWithinLimit, MAX_ARCHIVE_BYTES } from './format/limits';
import { planRestore, summarizePlan } from './planRestore';
import { readArchive } from './readArchive';
import { runInTemporaryDirectory } from './temporaryDirectory';
import { writeArchive } from './writeArchive';

const readDeviceData =
  () =>
  async (dispatch, getState, { photoRepository }) => ({
    photoSizes: await photoRepository.readPhotoSizes(),
    attendances: [...selectAttendancesByFixtureId(getState()).values()],
    tagsByKind: selectTagsByKind(getState()),
  });

// It is queued so that no edit deletes a photo between listing and copying it.
const createBackupFile = ({ directory, onProgress }) =>
  queueWrite(async (dispatch, getState, services) => {
    const now = services.clock.getNow();
    const deviceData = await dispatch(readDeviceData());
    const manifest = buildManifest({ ...deviceData, createdAt: new Date(now).toISOString() });
    const archivePath = `${directory}/BuzzerLog-${toKstDate(now)}.zip`;
    await writeArchive(services, {
      manifest,
      photoSizes: deviceData.photoSizes,
      directory: `${directory}/contents`,
      archivePath,
      onProgress,
    });
    const summary = {
      savedCount: manifest.attendances.length,
      omittedCount: selectAttendances(getState()).length - manifest.attendances.length,
      omittedPhotoCount: manifest.omittedPhotoAttendanceIds.length,
    };
    return { archivePath, summary };
  });

/** Resolves to `{ status, summary }`, where `status` is `saved` or `cancelled`. */
export const saveBackup =
  ({ onProgress }) =>
  (dispatch, getState, { documentPicker, fileSystem }) =>
    runInTemporaryDirectory(fileSystem, async (directory) => {
      const { archivePath, summary } = await dispatch(createBackupFile({ directory, onProgress }));
      const isSaved = await documentPicker.saveZipFile(archivePath);
      return isSaved ? { status: 'saved', summary } : { status: 'cancelled' };
    });

/** Copies the photos, writes every record in one transaction, then deletes the replaced photos. */
const applyBackup = ({ manifest, directory, onProgress }) =>
  queueWrite(async (dispatch, getState, { photoRepository }) => {
    // Planned again, because a refresh can change records while the preview is open.
    const plan = planRestore(manifest, await dispatch(readDeviceData()));
    const { additions, updates, companions, foods } = plan;
    const changes = [...additions, ...updates];
    const photoChanges = changes.filter(({ backupPhotoPath }) => backupPhotoPath !== null);
    const otherChanges = changes.filter(({ backupPhotoPath }) => backupPhotoPath === null);

    await photoRepository.replacePhotos({
      sourcePaths: photoChanges.map(
        ({ backupPhotoPath }) => `${directory}/${getPhotoEntryPath(backupPhotoPath)}`,
      ),
      replacedPhotoPaths: updates.map(({ replacedPhotoPath }) => replacedPhotoPath),
      writeRecords: (photoPaths) => {
        const attendances = [
          ...photoChanges.map(({ attendance }, index) => ({
            ...attendance,
            photoPath: photoPaths[index],
          })),
          ...otherChanges.map(({ attendance }) => attendance),
        ];
        return dispatch(commitChanges({ attendances, companions, foods }));
      },
      onProgress,
    });
    dispatch(backupRestored());
    return { status: 'restored', summary: summarizePlan(manifest, plan) };
  });

const restoreFile =
  (file, { onProgress, requestConfirmation }) =>
  (dispatch, getState, services) =>
    runInTemporaryDirectory(services.fileSystem, async (directory) => {
      assertWithinLimit('file size', file.size, MAX_ARCHIVE_BYTES);
      // The zip library reads only paths, and Android's picker returns a content:// URI.
      const archivePath = `${directory}/picked.zip`;
      await services.fileSystem.copyFile(file.source, archivePath);
      const manifest = await readArchive(services, { archivePath, directory, onProgress });
      await services.fileSystem.deletePath(archivePath);

      const plan = planRestore(manifest, await dispatch(readDeviceData()));
      const summary = summarizePlan(manifest, plan);
      if (summary.addedCount + summary.updatedCount + summary.tagCount === 0) {
        return { status: 'unchanged' };
      }
      if (!(await requestConfirmation(summary))) {
        return { status: 'cancelled' };
      }
      return dispatch(applyBackup({ manifest, directory, onProgress }));
    });

/**
 * Restores a file that the user picks, if `requestConfirmation(summary)` resolves to true. Resolves
 * to `{ status, summary }`, where `status` is `restored`, `unchanged` or `cancelled`. If it
 * rejects, no record or photo has changed.
 */
export const restoreBackup =
  ({ onProgress, requestConfirmation }) =>
  async (dispatch, getState, { documentPicker }) => {
    const file = await documentPicker.pickZipFile();
    if (file === null) {
      return { status: 'cancelled' };
    }
    try {
      return await dispatch(restoreFile(file, { onProgress, requestConfirmation }));
    } finally {
      await Promise.allSettled([documentPicker.releaseFile(file)]);
    }
  };
