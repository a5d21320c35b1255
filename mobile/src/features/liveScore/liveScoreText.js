import { getLocalizedField } from '../../utils/format';
import { hasScores } from '../fixture/fixtureText';
import { isLive } from './liveRules';

const QUARTER_COUNT = 4;

export const joinTexts = (...texts) => texts.filter(Boolean).join(' · ');

export const formatQuarter = (quarter, t) =>
  quarter > QUARTER_COUNT
    ? t('liveScore.overtime', { number: quarter - QUARTER_COUNT })
    : t('liveScore.quarter', { number: quarter });

export const formatStatus = (status, t) =>
  t(status === 'scheduled' ? 'liveScore.tipoff' : `fixture.status.${status}`);

/** The quarter, or the status if the game is not live or the source reports no quarter. */
export const formatPeriod = (fixture, t) =>
  isLive(fixture) && fixture.quarter
    ? formatQuarter(fixture.quarter, t)
    : formatStatus(fixture.status, t);

/** Returns `SK 54 : 50 LG`, or `SK vs LG` before there is a score. */
export const formatScoreLine = (fixture, { language, t }) => {
  const homeTeam = getLocalizedField(fixture.homeTeam, 'shortName', language);
  const awayTeam = getLocalizedField(fixture.awayTeam, 'shortName', language);
  return hasScores(fixture)
    ? `${homeTeam} ${fixture.homeScore} : ${fixture.awayScore} ${awayTeam}`
    : t('fixture.matchup', { homeTeam, awayTeam });
};
