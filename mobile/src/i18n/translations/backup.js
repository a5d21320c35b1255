export const en = {
  title: 'Backup and restore',
  save: 'Save backup file',
  restore: 'Restore from a file',
  openRestore: 'Restore a backup',
  privacyNote:
    'BuzzerLog never uploads the file, and it holds no sign-in details. It has no password, so keep it somewhere private.',
  saveIntro: {
    title: 'Keep your tickets safe',
    message: 'Your tickets are only on this phone. Save them in one file to take to your next one.',
  },
  restoreIntro: {
    title: 'Coming from another phone?',
    message: 'Save a backup file in Settings on that phone, then choose the file here.',
  },
  contents: { title: 'On this phone', tickets: 'Tickets', photos: 'Photos', stickers: 'Stickers' },
  progress: {
    saving: 'Making your backup',
    reading: 'Checking the backup',
    restoring: 'Restoring your tickets',
    keepOpen: 'Keep BuzzerLog open until this finishes.',
    stillRunning: 'You can leave when this finishes.',
  },
  preview: {
    title: 'Restore this backup?',
    savedOn: 'Saved {{date}}',
    message: 'No ticket is deleted. If a game is already on this phone, the newer edit is kept.',
    addedCount: 'New tickets',
    updatedCount: 'Tickets to update',
    keptCount: 'Tickets left as they are',
    photoCount: 'Photos',
    tagCount: 'New companions and food',
    confirm: 'Restore',
  },
  saved: {
    title_one: '{{count}} ticket backed up',
    title_other: '{{count}} tickets backed up',
    message: 'Keep a copy outside this phone, such as in a cloud drive.',
    omitted_one: "{{count}} damaged ticket couldn't be included.",
    omitted_other: "{{count}} damaged tickets couldn't be included.",
    omittedPhotos_one: '{{count}} photo is missing or too large. Its ticket was saved without it.',
    omittedPhotos_other:
      '{{count}} photos are missing or too large. Their tickets were saved without them.',
  },
  restored: {
    title: 'Backup restored',
    message: 'Tickets: {{addedCount}} added, {{updatedCount}} updated.',
  },
  unchanged: {
    title: 'Already up to date',
    message: 'That backup has nothing new for this phone.',
  },
  error: {
    damaged: 'This file is damaged or incomplete. Copy or download it again. Nothing was changed.',
    extractionFailed:
      "Couldn't unpack this file. It may be damaged, or your phone may be out of storage. Nothing was changed.",
    foreign:
      "This isn't a BuzzerLog backup. Look for a zip file whose name starts with BuzzerLog. Nothing was changed.",
    invalidRecords:
      "This backup has tickets that aren't valid. Save a new backup on the other phone. Nothing was changed.",
    newerVersion:
      'This backup is from a newer BuzzerLog. Update the app and try again. Nothing was changed.',
    tooLarge:
      'This backup is too large. The limits are 5,000 tickets, 50 MB a photo and 4 GB in all. Nothing was changed.',
    unsafePath:
      "This file points to files outside the backup, so it isn't safe to restore. Choose another backup. Nothing was changed.",
    restoreFailed:
      "Couldn't restore. Check your phone's free storage and try again. Nothing was changed.",
    saveFailed:
      "Couldn't save the backup. Check the free storage on your phone and where you're saving it, then try again.",
  },
};

export const ko = {
  title: '백업·복원',
  save: '백업 파일 저장',
  restore: '파일에서 복원',
  openRestore: '백업 복원하기',
  privacyNote:
    '버저로그는 백업 파일을 어디에도 올리지 않고, 로그인 정보도 담지 않아요. 비밀번호가 없는 파일이니 나만 보는 곳에 보관해 주세요.',
  saveIntro: {
    title: '소중한 티켓을 백업해 두세요',
    message: '티켓은 이 휴대폰에만 있어요. 파일 하나로 저장해 두면 새 휴대폰으로 옮길 수 있어요.',
  },
  restoreIntro: {
    title: '새 휴대폰인가요?',
    message: '이전 휴대폰의 설정에서 백업 파일을 저장한 뒤, 여기에서 그 파일을 골라 주세요.',
  },
  contents: { title: '이 휴대폰의 기록', tickets: '티켓', photos: '사진', stickers: '스티커' },
  progress: {
    saving: '백업 파일을 만들고 있어요',
    reading: '백업 파일을 확인하고 있어요',
    restoring: '티켓을 복원하고 있어요',
    keepOpen: '끝날 때까지 앱을 닫지 말아 주세요.',
    stillRunning: '끝난 뒤에 나갈 수 있어요.',
  },
  preview: {
    title: '이 백업을 복원할까요?',
    savedOn: '{{date}} 백업',
    message: '티켓은 지워지지 않아요. 이미 있는 경기는 나중에 수정한 내용이 남아요.',
    addedCount: '새 티켓',
    updatedCount: '업데이트할 티켓',
    keptCount: '그대로 두는 티켓',
    photoCount: '사진',
    tagCount: '새 직관 메이트·먹거리',
    confirm: '복원하기',
  },
  saved: {
    title_other: '티켓 {{count}}장을 백업했어요',
    message: '클라우드 드라이브처럼 휴대폰 밖에도 보관해 주세요.',
    omitted_other: '손상된 티켓 {{count}}장은 담지 못했어요.',
    omittedPhotos_other: '사진 {{count}}장은 파일이 없거나 너무 커서 티켓만 저장했어요.',
  },
  restored: {
    title: '백업을 복원했어요',
    message: '티켓 {{addedCount}}장 추가, {{updatedCount}}장 업데이트',
  },
  unchanged: {
    title: '이미 최신 상태예요',
    message: '이 백업에서 새로 가져올 내용이 없어요.',
  },
  error: {
    damaged:
      '파일이 손상됐거나 일부가 빠져 있어요. 다시 복사하거나 내려받아 주세요. 기록은 그대로예요.',
    extractionFailed:
      '압축을 풀지 못했어요. 파일이 손상됐거나 저장 공간이 부족할 수 있어요. 기록은 그대로예요.',
    foreign:
      '버저로그 백업 파일이 아니에요. 이름이 BuzzerLog로 시작하는 zip 파일을 골라 주세요. 기록은 그대로예요.',
    invalidRecords:
      '올바르지 않은 티켓이 들어 있어요. 이전 휴대폰에서 다시 백업해 주세요. 기록은 그대로예요.',
    newerVersion:
      '새 버전의 앱에서 만든 백업이에요. 앱을 업데이트하고 다시 시도해 주세요. 기록은 그대로예요.',
    tooLarge:
      '백업이 너무 커요. 티켓 5,000장, 사진 한 장 50MB, 전체 4GB까지 가능해요. 기록은 그대로예요.',
    unsafePath:
      '백업 밖의 파일을 가리키고 있어 안전하지 않아요. 다른 백업을 골라 주세요. 기록은 그대로예요.',
    restoreFailed: '복원하지 못했어요. 저장 공간을 확인하고 다시 시도해 주세요. 기록은 그대로예요.',
    saveFailed:
      '백업을 저장하지 못했어요. 휴대폰과 저장할 곳의 남은 공간을 확인하고 다시 시도해 주세요.',
  },
};
