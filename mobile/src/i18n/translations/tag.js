export const en = {
  title: 'Companions and food',
  useCount_one: '{{count}} game',
  useCount_other: '{{count}} games',
  emptyTitle: 'Nothing here yet',
  emptyMessage: 'Names you add to a ticket show up here, ready to rename, merge or delete.',
  name: 'Name',
  mergeInto: 'Merge into',
  merge: {
    title: 'Merge into “{{replacementName}}”?',
    message: 'Every ticket with “{{name}}” will show “{{replacementName}}” instead.',
    confirm: 'Merge',
  },
  delete: {
    title: 'Delete “{{name}}”?',
    message: 'The name is removed from every ticket. The tickets stay.',
    confirm: 'Delete name',
  },
};

export const ko = {
  title: '직관 메이트·먹거리 관리',
  useCount_other: '{{count}}경기',
  emptyTitle: '아직 적어 둔 이름이 없어요',
  emptyMessage: '티켓에 적은 이름을 여기에서 바꾸거나 합치고 지울 수 있어요.',
  name: '이름',
  mergeInto: '다른 이름에 합치기',
  merge: {
    title: '“{{replacementName}}”에 합칠까요?',
    message: '모든 티켓에서 이름이 바뀌어요: {{name}} → {{replacementName}}',
    confirm: '합치기',
  },
  delete: {
    title: '“{{name}}” 이름을 삭제할까요?',
    message: '모든 티켓에서 이 이름만 빠지고, 티켓은 그대로 남아요.',
    confirm: '이름 삭제',
  },
};
