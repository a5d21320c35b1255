export const en = {
  title: 'Live score',
  quarter: 'Q{{number}}',
  overtime: 'OT{{number}}',
  tipoff: 'Tip-off',
  tipoffReminder: 'Tip-off! Tap to follow the score on your lock screen.',
  stale: 'stale',
  refresh: 'Refresh score',
  stop: 'Stop',
};

export const ko = {
  title: '실시간 점수',
  quarter: '{{number}}쿼터',
  overtime: '{{number}}차 연장',
  tipoff: '경기 시작',
  tipoffReminder: '경기가 시작돼요! 누르면 잠금 화면에서 점수를 볼 수 있어요.',
  stale: '점수 업데이트가 늦어지고 있어요',
  refresh: '점수 새로고침',
  stop: '그만 보기',
};
