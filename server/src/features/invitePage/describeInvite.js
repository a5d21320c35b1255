import { toKstTime } from '@buzzerlog/common/kstDate';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';
import { parseISO } from 'date-fns/parseISO';
import { TEAMS } from '../team/teams.js';
import { PAGE_TEXTS } from './pageTexts.js';

const DATE_LOCALES = { en: enUS, ko };

const translateField = (record, field, language) =>
  record[language === 'ko' ? `${field}Ko` : field];

const describeTeam = (teamId, language) => {
  const team = TEAMS.find(({ id }) => id === teamId);
  return {
    name: translateField(team, 'name', language),
    initials: team.initials,
    color: team.color,
  };
};

const describeGame = (fixture, language) => {
  const texts = PAGE_TEXTS[language];
  const date = format(parseISO(fixture.date), texts.datePattern, {
    locale: DATE_LOCALES[language],
  });
  return {
    season: fixture.season,
    teams: [
      { ...describeTeam(fixture.homeTeamId, language), side: texts.home },
      { ...describeTeam(fixture.awayTeamId, language), side: texts.away },
    ],
    tipoff: `${date} ${toKstTime(Date.parse(fixture.tipoff))}`,
    arena: translateField(fixture, 'arena', language),
    badge: fixture.status === 'postponed' ? texts.postponed : texts.badge,
  };
};

/** Returns the page's `headline`, `message` and `game`, and the `summary` of its link preview. */
export const describeInvite = ({ senderNickname, fixture }, language) => {
  const texts = PAGE_TEXTS[language];
  if (!fixture) {
    return { headline: texts.formatFriendHeadline(senderNickname), message: texts.acceptMessage };
  }
  const game = describeGame(fixture, language);
  return {
    headline: texts.formatGameHeadline(senderNickname),
    message: texts.acceptMessage,
    summary: `${game.teams.map(({ name }) => name).join(' vs ')} · ${game.tipoff}`,
    game,
  };
};
