import { isAttendance, isTag } from '../features/attendance/attendanceShapes';
import { isSchedule, isSeasonIndex, isTeamList } from '../features/fixture/fixtureShapes';
import { isSettings } from '../features/settings/settingsShape';

export const SCHEMA_VERSION = 1;

// A storage key is `<type>` for a single value, or `<type>:<id>` for a member of a collection.
// An unreadable cache entry is fetched again; any other unreadable entry is reported to the user.
export const ENTRY_TYPES = {
  schemaVersion: { isValid: Number.isInteger },
  settings: { isValid: isSettings },
  attendance: { isValid: isAttendance, collection: 'attendances' },
  companion: { isValid: isTag, collection: 'companions' },
  food: { isValid: isTag, collection: 'foods' },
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
