export const en = {
  title: 'Ticket',
  number: 'No. {{number}}',
  date: 'Date',
  arena: 'Arena',
  companions: 'With',
  foods: 'Ate',
  photo: 'Ticket photo',
  stamp: { win: 'WIN', loss: 'LOSS', pending: 'Result pending', void: 'Game called off' },
  deleteTitle: 'Delete this ticket?',
  deleteMessage: "Everything on it is deleted too. This can't be undone.",
  deleteConfirm: 'Delete ticket',
  otherTeam: "You cheered for {{team}}, so this game doesn't count toward your win rate.",
};

export const ko = {
  title: '티켓',
  number: 'No. {{number}}',
  date: '일시',
  arena: '경기장',
  companions: '직관 메이트',
  foods: '먹거리',
  photo: '티켓 사진',
  stamp: { win: 'WIN', loss: 'LOSS', pending: '결과\n기다리는 중', void: '경기\n연기·취소' },
  deleteTitle: '이 티켓을 삭제할까요?',
  deleteMessage: '티켓에 담긴 내용도 함께 지워지고 되돌릴 수 없어요.',
  deleteConfirm: '티켓 삭제',
  otherTeam: '마이팀이 아닌 {{team}} 응원 기록이라 직관 승률에는 들어가지 않아요.',
};
