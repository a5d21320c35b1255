export const en = {
  title: 'Calendar',
  previousMonth: 'Previous month',
  nextMonth: 'Next month',
  log: '+ Log',
  tickets: 'Tickets this month',
  noTickets: 'None yet. Tap a game to log it.',
};

export const ko = {
  title: '캘린더',
  previousMonth: '이전 달',
  nextMonth: '다음 달',
  log: '+ 기록',
  tickets: '이달의 티켓',
  noTickets: '아직 없어요. 경기를 누르면 기록할 수 있어요.',
};
