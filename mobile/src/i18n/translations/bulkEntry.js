export const en = {
  title: 'Add several games',
  hint: 'Select the games you saw.',
  allHomeGames: 'All home games',
  noGamesTitle: 'No games in this season yet',
  noGamesMessage: 'Pick another season.',
  save_one: 'Save {{count}} game',
  save_other: 'Save {{count}} games',
  saved_one: '{{count}} ticket saved.',
  saved_other: '{{count}} tickets saved.',
};

export const ko = {
  title: '여러 경기 한 번에 기록',
  hint: '다녀온 경기를 모두 골라 주세요.',
  allHomeGames: '홈 경기 전체',
  noGamesTitle: '이 시즌에는 아직 경기가 없어요',
  noGamesMessage: '다른 시즌을 골라 주세요.',
  save_other: '{{count}}경기 저장',
  saved_other: '티켓 {{count}}장을 저장했어요.',
};
