import { MINUTE_MS } from '@buzzerlog/common/kstDate';
import { getLocalizedField } from '../../utils/format';
import { hasScores } from '../fixture/fixtureText';
import { buildScoreUrl } from './scoreUrl';

const STALE_AFTER_MS = 10 * MINUTE_MS;
const QUARTER_NUMBERS = [1, 2, 3, 4];
const OVERTIME_NUMBERS = [1, 2, 3, 4, 5, 6];

const joinTexts = (...texts) => texts.filter(Boolean).join(' · ');

const buildTeam = (team, language) => ({
  name: getLocalizedField(team, 'shortName', language),
  crest: { initials: team.initials, color: team.color },
});

// The Live Activity's refresh button runs no JavaScript, so it looks up its texts here.
const buildLabels = (t) => ({
  quarters: [
    ...QUARTER_NUMBERS.map((number) => t('liveScore.quarter', { number })),
    ...OVERTIME_NUMBERS.map((number) => t('liveScore.overtime', { number })),
  ],
  statuses: {
    scheduled: t('liveScore.tipoff'),
    live: t('fixture.status.live'),
    final: t('fixture.status.final'),
    postponed: t('fixture.status.postponed'),
  },
  stale: t('liveScore.stale'),
  refresh: t('liveScore.refresh'),
});

const buildScoreboard = (fixture, { apiUrl, language, t }) => {
  const labels = buildLabels(t);
  const isLive = fixture.status === 'live';
  const quarterText = isLive && fixture.quarter ? labels.quarters[fixture.quarter - 1] : undefined;
  return {
    homeTeam: buildTeam(fixture.homeTeam, language),
    awayTeam: buildTeam(fixture.awayTeam, language),
    homeScore: fixture.homeScore ?? 0,
    awayScore: fixture.awayScore ?? 0,
    periodText: quarterText ?? labels.statuses[fixture.status],
    gameClock: isLive ? fixture.gameClock : null,
    scoreUrl: buildScoreUrl(apiUrl, fixture),
    staleAfterMs: STALE_AFTER_MS,
    labels,
  };
};

const buildNotificationTexts = (fixture, scoreboard, t) => {
  const { homeTeam, awayTeam, homeScore, awayScore, periodText, gameClock, labels } = scoreboard;
  return {
    channelName: t('liveScore.title'),
    title: hasScores(fixture)
      ? `${homeTeam.name} ${homeScore} : ${awayScore} ${awayTeam.name}`
      : t('fixture.matchup', { homeTeam: homeTeam.name, awayTeam: awayTeam.name }),
    body: joinTexts(periodText, gameClock),
    staleBody: joinTexts(periodText, gameClock, labels.stale),
    reminderBody: t('liveScore.tipoffReminder'),
    stopLabel: t('liveScore.stop'),
  };
};

/**
 * Returns the payload of the `lockScreen` service. `fixture` has `homeTeam` and `awayTeam`, and
 * `options` is `{ apiUrl, language, t }`. The score is stale from the timestamp `staleAt`.
 */
export const buildLockScreenContent = (fixture, options) => {
  const scoreboard = buildScoreboard(fixture, options);
  return {
    fixtureId: fixture.id,
    tipoffAt: Date.parse(fixture.tipoff),
    staleAt: Date.parse(fixture.reportedAt ?? fixture.tipoff) + STALE_AFTER_MS,
    scoreboard,
    notification: buildNotificationTexts(fixture, scoreboard, options.t),
  };
};
