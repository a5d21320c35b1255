export const en = {
  title: 'Live score',
  quarter: 'Q{{number}}',
  overtime: 'OT{{number}}',
  tipoff: 'Tip-off',
  tipoffReminder: 'Tip-off! Tap to follow the score on your lock screen.',
  stale: 'stale',
  refresh: 'Refresh score',
  stop: 'Stop',
  lastUpdate: 'Last update {{time}}',
  showOnLockScreen: 'Show on lock screen',
  promptTitle: 'Your team is playing now',
  promptMessage: 'Follow the score here and on your lock screen.',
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
  lastUpdate: '{{time}} 기준',
  showOnLockScreen: '잠금 화면에서 보기',
  promptTitle: '마이팀이 경기 중이에요',
  promptMessage: '홈과 잠금 화면에서 점수를 실시간으로 보세요.',
};
