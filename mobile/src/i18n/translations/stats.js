export const en = {
  title: 'Stats',
  winRate: 'Win rate',
  wins: 'Wins',
  losses: 'Losses',
  luckyCharms: 'Lucky charms',
  charm: { food: 'Lucky food', companion: 'Lucky companion', arena: 'Lucky arena' },
  advantage: '+{{points}} pts',
  tooFewGamesTitle: 'Log 3 games to see lucky charms.',
  tooFewGamesMessage: 'Finished games count when you cheered for your team.',
  noCharmTitle: 'Nothing stands out yet',
  noCharmMessage:
    'A food, companion or arena needs {{gameCount}} games and a win rate {{points}} points above your own.',
  bySeason: 'By season',
};

export const ko = {
  title: '통계',
  winRate: '직관 승률',
  wins: '승',
  losses: '패',
  luckyCharms: '승리 부적',
  charm: { food: '행운의 먹거리', companion: '행운의 직관 메이트', arena: '행운의 경기장' },
  advantage: '+{{points}}%p',
  tooFewGamesTitle: '3경기를 기록하면 승리 부적이 보여요',
  tooFewGamesMessage: '마이팀을 응원했고 결과가 나온 경기만 세요.',
  noCharmTitle: '아직 눈에 띄는 부적이 없어요',
  noCharmMessage:
    '{{gameCount}}경기 이상 함께했고 내 승률보다 {{points}}%p 이상 높은 먹거리, 메이트, 경기장이 부적이 돼요.',
  bySeason: '시즌별 기록',
};
