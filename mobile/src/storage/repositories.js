const toEntries = (type, entities) => entities.map((entity) => [`${type}:${entity.id}`, entity]);

export const createSettingsRepository = (jsonDatabase) => ({
  writeSettings: (settings) => jsonDatabase.writeEntries([['settings', settings]]),
});

export const createFixtureRepository = (jsonDatabase) => ({
  writeLeague: ({ teams, seasonIndex }) =>
    jsonDatabase.writeEntries([
      ['teams', teams],
      ['seasonIndex', seasonIndex],
    ]),

  writeSchedule: (schedule) =>
    jsonDatabase.writeEntries([[`schedule:${schedule.season}`, schedule]]),
});

export const createAttendanceRepository = (jsonDatabase) => ({
  writeChanges: ({ attendances, companions, foods }) =>
    jsonDatabase.writeEntries([
      ...toEntries('attendance', attendances),
      ...toEntries('companion', companions),
      ...toEntries('food', foods),
    ]),

  /** `attendances` are the records that had the tag, now without it. */
  removeTag: ({ kind, tagId, attendances }) =>
    jsonDatabase.writeEntries(toEntries('attendance', attendances), [`${kind}:${tagId}`]),

  removeAttendance: (attendanceId) => jsonDatabase.removeKeys([`attendance:${attendanceId}`]),
});

export const createAccountRepository = (jsonDatabase) => ({
  writeAccount: (account) => jsonDatabase.writeEntries([['account', account]]),

  writeRanking: (rows) => jsonDatabase.writeEntries([['ranking', rows]]),

  clearAccount: () => jsonDatabase.removeKeys(['account', 'ranking']),
});

export const createInviteRepository = (jsonDatabase) => ({
  writePendingToken: (token) => jsonDatabase.writeEntries([['pendingInviteToken', token]]),
});

export const createGameDayRepository = (jsonDatabase) => ({
  writeNotifiedFixtureIds: (ids) => jsonDatabase.writeEntries([['notifiedFixtureIds', ids]]),

  writeStoppedFixtureIds: (ids) => jsonDatabase.writeEntries([['stoppedFixtureIds', ids]]),
});

export const createUsageRepository = (jsonDatabase) => ({
  writeUsage: (usage) => jsonDatabase.writeEntries([['usage', usage]]),
});
