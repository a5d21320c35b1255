export const SCHEDULED_FIELDS = {
  isStarted: 0,
  isEnded: 0,
  scoreH: null,
  scoreA: null,
  gameEnd: null,
};
export const LIVE_FIELDS = {
  isEnded: 0,
  scoreH: 44,
  scoreA: 61,
  gameEnd: '',
  playingQuarter: 'Q3',
};

/** Returns a row of the league's match list: by default jkj 100-64 samsung on 2026-12-31. */
export const buildLeagueRow = (overrides = {}) => ({
  gmkey: 'S49G01N127',
  seasonGrade: 1,
  gameCode: '01',
  seasonName1: '2026-2027',
  gameDate: '20261231',
  gameStart: '1900',
  gameEnd: '2055',
  tcodeH: '70',
  tcodeA: '35',
  scoreH: 100,
  scoreA: 64,
  isStarted: 1,
  isEnded: 1,
  playingQuarter: 'X',
  stadiumnameF: '안양 정관장 아레나',
  ...overrides,
});
