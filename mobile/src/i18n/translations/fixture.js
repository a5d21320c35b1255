export const en = {
  chooseDate: 'Choose a date',
  today: 'Today',
  home: 'Home',
  away: 'Away',
  myTeamPlays: 'My team plays',
  matchup: '{{homeTeam}} vs {{awayTeam}}',
  status: { scheduled: 'Scheduled', live: 'Live', final: 'Final', postponed: 'Postponed' },
  stage: { regular: 'Regular season', playoffs: 'Playoffs', finals: 'Finals' },
  loadFailedTitle: "Couldn't load the games",
  teamsFailedTitle: "Couldn't load the teams",
  resultPending: 'Result pending',
};

export const ko = {
  chooseDate: '날짜 선택',
  today: '오늘',
  home: '홈',
  away: '원정',
  myTeamPlays: '마이팀 경기',
  matchup: '{{homeTeam}} 대 {{awayTeam}}',
  status: { scheduled: '경기 예정', live: '경기 중', final: '경기 종료', postponed: '연기·취소' },
  stage: { regular: '정규시즌', playoffs: '플레이오프', finals: '챔피언결정전' },
  loadFailedTitle: '경기 일정을 불러오지 못했어요',
  teamsFailedTitle: '팀 목록을 불러오지 못했어요',
  resultPending: '결과 기다리는 중',
};
