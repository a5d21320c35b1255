import { getGameResult } from '@buzzerlog/common/gameResult';
import { v4 as createUuid } from 'uuid';

/** Returns a record without details. It keeps `fixture` as a snapshot, so it needs no cache. */
export const buildAttendance = ({ fixture, cheeredTeamId, createdAt }) => ({
  id: createUuid(),
  fixtureId: fixture.id,
  fixture,
  cheeredTeamId,
  companionIds: [],
  foodIds: [],
  photoPath: null,
  seat: '',
  memo: '',
  stickers: [],
  createdAt,
  updatedAt: createdAt,
});

// A rebuilt backend can give a stored id to another game, which must not replace the snapshot.
export const isSameGame = (first, second) =>
  first.date === second.date &&
  first.homeTeamId === second.homeTeamId &&
  first.awayTeamId === second.awayTeamId;

export const getAttendanceResult = ({ fixture, cheeredTeamId }) =>
  getGameResult(fixture, cheeredTeamId);
