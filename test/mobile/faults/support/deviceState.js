import { strFromU8 } from 'fflate';
import {
  selectAttendances,
  selectTagsByUse,
  selectTicket,
} from '../../../../mobile/src/features/attendance/attendanceSelectors';
import { selectAccount } from '../../../../mobile/src/features/auth/authSlice';
import { selectSettings } from '../../../../mobile/src/features/settings/settingsSlice';
import { getPhotoFilePath } from '../../../../mobile/src/storage/photoRepository';
import { selectUnreadableCount } from '../../../../mobile/src/store/lifecycleSlice';
import { startRuntime } from '../../support/startRuntime';

// `readBytes` throws if the photo's file is missing.
const describeTicket = ({ id, companionIds, foodIds, photoPath, ...ticket }, fileSystem) => ({
  ...ticket,
  photoContents:
    photoPath && strFromU8(fileSystem.readBytes(getPhotoFilePath(fileSystem, photoPath))),
});

const describeAccount = ({ userId, email, nickname, rankingOn }, keychain) => ({
  email,
  nickname,
  rankingOn,
  hasToken: keychain.session?.userId === userId,
});

/** Starts a new process, and resolves to the user's data without its random ids and file names. */
export const readStateAfterRestart = async (device) => {
  const { fileSystem, keychain } = device.services;
  const state = (await startRuntime(device)).getState();
  const listTagNames = (kind) => selectTagsByUse(state, kind).map(({ name }) => name);
  return {
    tickets: selectAttendances(state).map(({ id }) =>
      describeTicket(selectTicket(state, id), fileSystem),
    ),
    companionNames: listTagNames('companion'),
    foodNames: listTagNames('food'),
    settings: selectSettings(state),
    account: selectAccount(state) && describeAccount(selectAccount(state), keychain),
    unreadableCount: selectUnreadableCount(state),
  };
};
