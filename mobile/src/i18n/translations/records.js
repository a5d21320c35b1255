export const en = {
  title: 'Records',
  result: { all: 'All', win: 'Wins', loss: 'Losses', pending: 'Pending', void: 'Void' },
  list: 'Tickets',
  filters: 'Filters',
  season: 'Season',
  allSeasons: 'All seasons',
  arena: 'Arena',
  allArenas: 'All arenas',
  noMatchTitle: 'No tickets match',
  clearFilters: 'Clear filters',
};

export const ko = {
  title: '기록',
  result: { all: '전체', win: '승', loss: '패', pending: '대기', void: '연기·취소' },
  list: '티켓 목록',
  filters: '필터',
  season: '시즌',
  allSeasons: '전체 시즌',
  arena: '경기장',
  allArenas: '전체 경기장',
  noMatchTitle: '조건에 맞는 티켓이 없어요',
  clearFilters: '필터 지우기',
};
