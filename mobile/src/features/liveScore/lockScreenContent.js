import { getLocalizedField } from '../../utils/format';
import { getLastReportTimestamp, isLive, STALE_AFTER_MS } from './liveRules';
import {
  formatPeriod,
  formatQuarter,
  formatScoreLine,
  formatStatus,
  joinTexts,
} from './liveScoreText';
import { buildScoreUrl } from './scoreUrl';

// Four quarters and six overtimes.
const LABELLED_QUARTERS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];
const STATUSES = ['scheduled', 'live', 'final', 'postponed'];

const buildTeam = (team, language) => ({
  name: getLocalizedField(team, 'shortName', language),
  crest: { initials: team.initials, color: team.color },
});

// The Live Activity's refresh button runs no JavaScript, so it looks up its texts here.
const buildLabels = (t) => ({
  quarters: LABELLED_QUARTERS.map((quarter) => formatQuarter(quarter, t)),
  statuses: Object.fromEntries(STATUSES.map((status) => [status, formatStatus(status, t)])),
  stale: t('liveScore.stale'),
  refresh: t('liveScore.refresh'),
});

const buildScoreboard = (fixture, { apiUrl, language, t }) => ({
  homeTeam: buildTeam(fixture.homeTeam, language),
  awayTeam: buildTeam(fixture.awayTeam, language),
  homeScore: fixture.homeScore ?? 0,
  awayScore: fixture.awayScore ?? 0,
  periodText: formatPeriod(fixture, t),
  gameClock: isLive(fixture) ? fixture.gameClock : null,
  scoreUrl: buildScoreUrl(apiUrl, fixture),
  staleAfterMs: STALE_AFTER_MS,
  labels: buildLabels(t),
});

const buildNotificationTexts = (fixture, { periodText, gameClock, labels }, { language, t }) => ({
  channelName: t('liveScore.title'),
  title: formatScoreLine(fixture, { language, t }),
  body: joinTexts(periodText, gameClock),
  staleBody: joinTexts(periodText, gameClock, labels.stale),
  reminderBody: t('liveScore.tipoffReminder'),
  stopLabel: t('liveScore.stop'),
});

/**
 * Returns the payload of the `lockScreen` service. `fixture` has `homeTeam` and `awayTeam`, and
 * `options` is `{ apiUrl, language, t }`. The score is stale from the timestamp `staleAt`.
 */
export const buildLockScreenContent = (fixture, options) => {
  const scoreboard = buildScoreboard(fixture, options);
  return {
    fixtureId: fixture.id,
    tipoffAt: Date.parse(fixture.tipoff),
    staleAt: getLastReportTimestamp(fixture) + STALE_AFTER_MS,
    scoreboard,
    notification: buildNotificationTexts(fixture, scoreboard, options),
  };
};
