// A season is written `2026-27`, so seasons sort chronologically as strings.

export const FIRST_SEASON = '2011-12';

// League games run from September to June, so no game is near this boundary.
const SEASON_START_MONTH_DAY = '08-01';

export const formatSeason = (startYear) => `${startYear}-${String(startYear + 1).slice(-2)}`;

export const getSeasonStartDate = (season) => `${season.slice(0, 4)}-${SEASON_START_MONTH_DAY}`;

export const getSeasonOfDate = (date) => {
  const year = Number(date.slice(0, 4));
  return formatSeason(date.slice(5) >= SEASON_START_MONTH_DAY ? year : year - 1);
};
