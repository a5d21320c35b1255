import { getGameResult } from '@buzzerlog/common/gameResult';
import { addDays, getKstDayStart, HOUR_MS, MINUTE_MS, toKstDate } from '@buzzerlog/common/kstDate';
import { buildScoreUrl } from '../liveScore/scoreUrl';
import {
  buildCountdownContent,
  buildOffSeasonContent,
  buildOpenAppContent,
  buildWinContent,
} from './widgetContent';

const TIMELINE_DAY_COUNT = 60;
const MIN_GAME_DURATION_MS = 100 * MINUTE_MS;
const DEFAULT_GAME_DURATION_MS = 2 * HOUR_MS;
const MAX_GAME_DURATION_MS = 4 * HOUR_MS;

const getEndTimestamp = ({ endedAt, tipoff }) =>
  endedAt ? Date.parse(endedAt) : Date.parse(tipoff) + DEFAULT_GAME_DURATION_MS;

const filterByResult = ({ fixtures, myTeam }, result) =>
  fixtures.filter((fixture) => getGameResult(fixture, myTeam.id) === result);

const buildDayContent = (date, input) => {
  const wonFixture = filterByResult(input, 'win').findLast(
    (fixture) => toKstDate(getEndTimestamp(fixture)) === date,
  );
  if (wonFixture) {
    return buildWinContent(wonFixture, input);
  }
  const nextFixture = filterByResult(input, 'pending').find((fixture) => fixture.date >= date);
  if (nextFixture) {
    return buildCountdownContent(nextFixture, date, input);
  }
  return input.myTeam && input.isScheduleCached
    ? buildOffSeasonContent(input)
    : buildOpenAppContent(input);
};

const buildEntry = (date, content) => ({ startsAt: getKstDayStart(date), ...content });

/** When and where to read `fixture`'s result, and the game day's entry for each outcome. */
const buildResultCheck = (fixture, input) => {
  const tipoffAt = Date.parse(fixture.tipoff);
  const otherFixtures = input.fixtures.filter(({ id }) => id !== fixture.id);
  return {
    fixtureId: fixture.id,
    scoreUrl: buildScoreUrl(input.apiUrl, fixture),
    isMyTeamHome: fixture.homeTeamId === input.myTeam.id,
    startsAt: tipoffAt + MIN_GAME_DURATION_MS,
    expiresAt: getKstDayStart(addDays(toKstDate(tipoffAt + MAX_GAME_DURATION_MS), 1)),
    defaultEndedAt: getEndTimestamp(fixture),
    winEntry: buildEntry(fixture.date, buildWinContent(fixture, input)),
    noWinEntry: buildEntry(
      fixture.date,
      buildDayContent(fixture.date, { ...input, fixtures: otherFixtures }),
    ),
  };
};

/**
 * Returns one entry per KST day from `today`, and a result check per unfinished game. The last
 * entry asks the user to open the app, so an expired timeline never shows a wrong day count.
 *
 * `input` is `{ today, myTeam, fixtures, isScheduleCached, apiUrl, language, t }`, where `fixtures`
 * are my team's, by tip-off. `myTeam` is undefined before onboarding.
 */
export const buildWidgetTimeline = (input) => {
  const { today } = input;
  const dates = Array.from({ length: TIMELINE_DAY_COUNT }, (_, index) => addDays(today, index));
  return {
    entries: [
      ...dates.map((date) => buildEntry(date, buildDayContent(date, input))),
      buildEntry(addDays(today, TIMELINE_DAY_COUNT), buildOpenAppContent(input)),
    ],
    // Yesterday's game can end after midnight.
    resultChecks: filterByResult(input, 'pending')
      .filter(({ date }) => date >= addDays(today, -1) && date < dates.at(-1))
      .map((fixture) => buildResultCheck(fixture, input)),
  };
};

export const findCurrentEntry = ({ entries }, now) =>
  entries.findLast(({ startsAt }) => startsAt <= now) ?? entries[0];

export const findDueResultCheck = ({ resultChecks }, now) =>
  resultChecks.findLast(({ startsAt, expiresAt }) => startsAt <= now && now < expiresAt);
