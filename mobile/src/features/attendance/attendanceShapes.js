import { hasShape, isArrayOf, isDateTime, isNullOr, isString } from '../../utils/shape';
import { isFixture, isSeasonTeam } from '../fixture/fixtureShapes';
import { isPlacementList } from '../sticker/stickerShapes';

const isFixtureSnapshot = (fixture) =>
  isFixture(fixture) && isSeasonTeam(fixture.homeTeam) && isSeasonTeam(fixture.awayTeam);

export const isAttendance = hasShape({
  id: isString,
  fixtureId: isString,
  fixture: isFixtureSnapshot,
  cheeredTeamId: isString,
  companionIds: isArrayOf(isString),
  foodIds: isArrayOf(isString),
  photoPath: isNullOr(isString),
  seat: isString,
  memo: isString,
  stickers: isPlacementList,
  createdAt: isDateTime,
  updatedAt: isDateTime,
});

export const isTag = hasShape({ id: isString, name: isString });
