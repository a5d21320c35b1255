export const en = {
  title: 'Arena stamps',
  progress: '{{collectedCount}} of {{totalCount}} collected',
  hint: 'Go to a game to get the stamp of its arena, whichever team you cheer for.',
  visits_one: '{{count}} visit',
  visits_other: '{{count}} visits',
  firstVisit: 'First on {{date}}',
  notVisited: 'Not visited yet',
};

export const ko = {
  title: '경기장 스탬프',
  progress: '{{totalCount}}곳 중 {{collectedCount}}곳 방문',
  hint: '어느 팀을 응원했든 직관한 경기장의 스탬프가 찍혀요.',
  visits_other: '{{count}}회 방문',
  firstVisit: '첫 방문 {{date}}',
  notVisited: '아직 방문 전이에요',
};
