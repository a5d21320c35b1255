export const en = {
  share: 'Share',
  shareImage: 'Share image',
  shareFailed: "Couldn't share the image. Please try again.",
  format: 'Image format',
  formats: { ticket: 'Ticket', story: 'Story' },
  hideCompanions: "Hide companions' names",
  save: 'Save to photos',
  saved: 'Saved to your photos.',
  saveFailed: "Couldn't save the image. Check your free space and try again.",
  permissionTitle: 'Allow saving to photos',
  permissionSteps: {
    ios: 'BuzzerLog isn\'t allowed to add photos. In Settings, tap Photos and choose "Add Photos Only". Then come back and save again.',
    android:
      "BuzzerLog isn't allowed to add photos. In Settings, tap Permissions and turn on Storage. Then come back and save again.",
  },
  openSettings: 'Open Settings',
};

export const ko = {
  share: '공유',
  shareImage: '이미지 공유하기',
  shareFailed: '이미지를 공유하지 못했어요. 다시 시도해 주세요.',
  format: '이미지 형식',
  formats: { ticket: '티켓', story: '스토리' },
  hideCompanions: '직관 메이트 이름 숨기기',
  save: '사진에 저장',
  saved: '사진에 저장했어요.',
  saveFailed: '이미지를 저장하지 못했어요. 저장 공간을 확인하고 다시 시도해 주세요.',
  permissionTitle: '사진 저장을 허용해 주세요',
  permissionSteps: {
    ios: '사진을 추가할 권한이 없어요. 설정에서 ‘사진’을 누르고 ‘사진 추가만’을 고른 뒤, 돌아와서 다시 저장해 주세요.',
    android:
      '사진을 추가할 권한이 없어요. 설정에서 ‘권한’을 누르고 ‘저장공간’을 켠 뒤, 돌아와서 다시 저장해 주세요.',
  },
  openSettings: '설정 열기',
};
