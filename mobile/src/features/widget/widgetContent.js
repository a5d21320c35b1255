import { ticketColors } from '../../theme/theme';
import { formatDate, formatTipoffTime, getLocalizedField } from '../../utils/format';
import { formatDayCount } from '../fixture/fixtureText';
import { getOpponent } from '../fixture/seasonTeams';

const LEAGUE_CREST = { initials: 'KBL', color: ticketColors.neutralStamp };

const buildCrest = ({ initials, color }) => ({ initials, color });

const buildGameFields = (fixture, { myTeam, language, t }) => {
  const opponent = getOpponent(fixture, myTeam.id);
  return {
    crest: buildCrest(opponent),
    badge: t(fixture.homeTeamId === myTeam.id ? 'fixture.home' : 'fixture.away'),
    title: t('home.opponent', { team: getLocalizedField(opponent, 'shortName', language) }),
    arena: getLocalizedField(fixture, 'arena', language),
  };
};

const formatWinningScore = ({ homeScore, awayScore }) =>
  `${Math.max(homeScore, awayScore)} : ${Math.min(homeScore, awayScore)}`;

export const buildCountdownContent = (fixture, date, input) => ({
  ...buildGameFields(fixture, input),
  isWin: false,
  headline: formatDayCount(date, fixture.date),
  detail: `${formatDate(fixture.date, 'short', input.language)} · ${formatTipoffTime(fixture)}`,
});

/** Before the game is final, `detail` is empty and the iOS widget fills in the score it reads. */
export const buildWinContent = (fixture, input) => ({
  ...buildGameFields(fixture, input),
  isWin: true,
  headline: 'WIN!',
  detail: fixture.status === 'final' ? formatWinningScore(fixture) : '',
});

const buildNoGameFields = (t) => ({
  isWin: false,
  badge: t('widget.nextGame'),
  headline: 'D-?',
  arena: '',
});

export const buildOffSeasonContent = ({ myTeam, t }) => ({
  ...buildNoGameFields(t),
  crest: buildCrest(myTeam),
  title: t('widget.offSeasonTitle'),
  detail: t('widget.offSeasonDetail'),
});

export const buildOpenAppContent = ({ t }) => ({
  ...buildNoGameFields(t),
  crest: LEAGUE_CREST,
  title: t('widget.openAppTitle'),
  detail: t('widget.openAppDetail'),
});
