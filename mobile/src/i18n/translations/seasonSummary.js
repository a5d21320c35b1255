export const en = {
  title: 'Season summary',
  hint: '{{season}} in one image',
  attended: 'Attended',
  games_one: 'game',
  games_other: 'games',
  bestStreak: 'Best streak',
  streakWins_one: 'win',
  streakWins_other: 'wins in a row',
  versus: 'vs {{opponent}}',
  hiddenName: "It's a secret",
  noCharm: 'Just me being there',
};

export const ko = {
  title: '시즌 결산',
  hint: '{{season}} 시즌을 한 장으로',
  attended: '직관',
  games_other: '경기',
  bestStreak: '최다 연승',
  streakWins_other: '경기 연속',
  versus: '{{opponent}}전',
  hiddenName: '비밀이에요',
  noCharm: '내 응원이 곧 부적이에요',
};
