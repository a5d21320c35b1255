export const en = {
  title: 'Home',
  nextGame: 'Next game · {{side}}',
  opponent: 'vs {{team}}',
  offSeasonTitle: 'No upcoming games',
  offSeasonMessage:
    "Your team's next game shows here once it's scheduled. Until then, log the ones you've been to.",
  checkIn: "I'm at this game",
  checkInAfterGame: "I was at today's game",
  checkedIn: "Today's ticket is saved.",
  addDetails: "Add details to today's ticket",
  winRate: 'My win rate',
  latestTickets: 'Latest tickets',
};

export const ko = {
  title: '홈',
  nextGame: '다음 경기 · {{side}}',
  opponent: '{{team}}전',
  offSeasonTitle: '예정된 경기가 없어요',
  offSeasonMessage: '새 일정이 나오면 여기에 보여 드릴게요. 그동안 지난 직관을 기록해 보세요.',
  checkIn: '지금 직관 중이에요',
  checkInAfterGame: '오늘 경기 직관했어요',
  checkedIn: '오늘의 티켓을 저장했어요.',
  addDetails: '오늘의 티켓 채우기',
  winRate: '내 직관 승률',
  latestTickets: '최근 티켓',
};
