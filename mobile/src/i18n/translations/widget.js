export const en = {
  nextGame: 'Next game',
  offSeasonTitle: 'No games ahead',
  offSeasonDetail: 'See you at tip-off',
  openAppTitle: 'Open BuzzerLog',
  openAppDetail: 'to see the next game',
};

export const ko = {
  nextGame: '다음 경기',
  offSeasonTitle: '예정된 경기 없음',
  offSeasonDetail: '코트에서 다시 만나요',
  openAppTitle: '앱을 열어 주세요',
  openAppDetail: '다음 경기를 알려 드려요',
};
