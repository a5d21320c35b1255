import { isAttendance, isTag } from '../features/attendance/attendanceShapes';
import { isStoredAccount } from '../features/auth/accountShapes';
import { isSchedule, isSeasonIndex, isTeamList } from '../features/fixture/fixtureShapes';
import { isPendingInviteToken } from '../features/invite/inviteShapes';
import { isRanking } from '../features/ranking/rankingShapes';
import { isSettings } from '../features/settings/settingsShape';
import { isUsage } from '../features/usage/usageShape';
import { isArrayOf, isString } from '../utils/shape';

export const SCHEMA_VERSION = 1;

// A storage key is `<type>` for a single value, or `<type>:<id>` for a member of a collection.
// An unreadable cache entry is fetched again; any other unreadable entry is reported to the user.
export const ENTRY_TYPES = {
  schemaVersion: { isValid: Number.isInteger },
  settings: { isValid: isSettings },
  attendance: { isValid: isAttendance, collection: 'attendances' },
  companion: { isValid: isTag, collection: 'companions' },
  food: { isValid: isTag, collection: 'foods' },
  account: { isValid: isStoredAccount, isCache: true },
  ranking: { isValid: isRanking, isCache: true },
  pendingInviteToken: { isValid: isPendingInviteToken, isCache: true },
  notifiedFixtureIds: { isValid: isArrayOf(isString), isCache: true },
  stoppedFixtureIds: { isValid: isArrayOf(isString), isCache: true },
  usage: { isValid: isUsage, isCache: true },
  teams: { isValid: isTeamList, isCache: true },
  seasonIndex: { isValid: isSeasonIndex, isCache: true },
  schedule: { isValid: isSchedule, collection: 'schedules', isCache: true },
};

export class NewerSchemaError extends Error {
  constructor(storedVersion) {
    super(`schemaVersion must be <= ${SCHEMA_VERSION}, received ${storedVersion}`);
    this.name = 'NewerSchemaError';
  }
}
