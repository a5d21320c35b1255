const PREFIXES_BY_SIGN = { 1: '+', 0: '', [-1]: '−' };

/** Rounds half away from zero to one decimal place. */
export const roundPoints = (points) => (Math.sign(points) * Math.round(Math.abs(points) * 10)) / 10;

/** Formats a difference of win rates with its sign: `+31.3 pts`. */
export const formatAdvantage = (points, t) => {
  const roundedPoints = roundPoints(points);
  const prefix = PREFIXES_BY_SIGN[Math.sign(roundedPoints)];
  return t('stats.advantage', { points: `${prefix}${Math.abs(roundedPoints).toFixed(1)}` });
};
