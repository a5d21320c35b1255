export const en = {
  title: 'Privacy',
  summary: 'BuzzerLog has no ads and no trackers. This is everything it keeps, and where.',
  group: {
    phone: 'Only on this phone',
    server: 'On our server, if you sign in',
    anonymous: 'On our server, without your name',
    control: 'Erasing your data',
  },
  tickets: {
    label: 'Tickets',
    description:
      "The games you logged, companions, food, seats, memos, photos and stickers. The app never uploads them, and they're left out of your phone's cloud backup.",
  },
  settings: {
    label: 'My team and stats',
    description: 'Your team, lucky charms and app settings.',
  },
  account: {
    label: 'Email address',
    description:
      'Stored with hashed copies of your sign-in code and session, and used only to sign you in. Friends never see it.',
  },
  profile: {
    label: 'Nickname and totals',
    description:
      'Your nickname and your numbers of wins and losses, only while the ranking is on. Turning it off deletes them.',
  },
  friends: {
    label: 'Friends and invites',
    description:
      'Who your friends are, and each invite with its game and who accepted it. Anyone with your link can see your nickname and that game.',
  },
  alerts: {
    label: 'Live scores and results',
    description:
      "While either is on: a random id for this phone, and whether it runs iOS or Android. With Live score on, also the one game you're following (your team's, or one you logged) until it ends.",
  },
  usage: {
    label: 'Usage count',
    description:
      "Once a day: the date, how many tickets you have, and a random id for this installation. It isn't linked to your account.",
  },
  deletion: {
    label: 'Account and app',
    description:
      'Deleting your account in Settings erases everything about you from our server. Deleting the app erases your tickets.',
  },
};

export const ko = {
  title: '개인정보',
  summary: '버저로그에는 광고도 추적 도구도 없어요. 무엇을 어디에 저장하는지 모두 알려 드려요.',
  group: {
    phone: '이 휴대폰에만 저장해요',
    server: '로그인하면 서버에 저장해요',
    anonymous: '익명으로 서버에 저장해요',
    control: '내 정보 지우기',
  },
  tickets: {
    label: '티켓',
    description:
      '기록한 경기, 직관 메이트, 먹거리, 좌석, 메모, 사진, 스티커예요. 앱이 어디에도 올리지 않고, 휴대폰의 클라우드 백업에서도 빠져요.',
  },
  settings: { label: '마이팀과 통계', description: '마이팀, 승리 부적, 앱 설정이에요.' },
  account: {
    label: '이메일 주소',
    description:
      '해시 처리한 인증 코드, 로그인 정보와 함께 저장하고 로그인에만 써요. 친구에게는 보이지 않아요.',
  },
  profile: {
    label: '닉네임과 승패',
    description: '랭킹에 참여하는 동안만 닉네임과 승패 합계를 저장해요. 참여를 끄면 지워져요.',
  },
  friends: {
    label: '친구와 초대',
    description:
      '친구 관계, 그리고 초대마다 경기와 수락한 사람을 저장해요. 링크를 가진 사람은 내 닉네임과 그 경기를 볼 수 있어요.',
  },
  alerts: {
    label: '실시간 점수와 결과 알림',
    description:
      '켜 둔 동안 이 휴대폰의 무작위 ID와 iOS·Android 구분을 저장하고, 실시간 점수로 보는 경기(마이팀 경기나 기록한 경기) 하나는 끝날 때까지만 저장해요.',
  },
  usage: {
    label: '사용 통계',
    description:
      '하루에 한 번 날짜, 티켓 수, 설치할 때 만든 무작위 ID를 보내요. 계정과는 연결되지 않아요.',
  },
  deletion: {
    label: '계정과 앱',
    description:
      '설정에서 계정을 삭제하면 서버에 있는 내 정보가 모두 지워져요. 앱을 삭제하면 티켓이 지워져요.',
  },
};
