// The keys of `errors` are API error codes. A code without an entry is shown as UNAVAILABLE.
export const PAGE_TEXTS = {
  ko: {
    appName: '버저로그',
    languageName: '한국어',
    datePattern: 'M월 d일 (EEE)',
    badge: '초대장',
    formatGameHeadline: (nickname) => `${nickname} 님이 같이 직관 가자고 해요`,
    formatFriendHeadline: (nickname) => `${nickname} 님이 친구 하자고 해요`,
    acceptMessage: '앱에서 수락하면 친구가 되고 서로의 직관 승률을 볼 수 있어요.',
    home: '홈',
    away: '원정',
    date: '일시',
    arena: '경기장',
    postponed: '연기된 경기',
    openInApp: '앱에서 열기',
    fallbackTitle: '앱이 열리지 않나요?',
    fallbackMessage: '버저로그를 설치한 다음, 이 링크를 복사해서 친구 탭에 붙여넣어 주세요.',
    retry: '다시 시도',
    tagline: '직관한 KBL 경기를 티켓으로 모아요.',
    errors: {
      INVITE_NOT_FOUND: {
        headline: '찾을 수 없는 초대예요',
        message: '링크가 잘렸거나 취소됐을 수 있어요. 친구에게 새 링크를 받아 주세요.',
      },
      INVITE_USED: {
        headline: '이미 사용된 링크예요',
        message: '링크는 한 명만 쓸 수 있어요. 친구에게 새 링크를 받아 주세요.',
      },
      INVITE_EXPIRED: {
        headline: '기간이 지난 링크예요',
        message: '링크는 7일 동안 쓸 수 있어요. 친구에게 새 링크를 받아 주세요.',
      },
      RATE_LIMITED: {
        headline: '지금은 접속이 많아요',
        message: '1분 뒤에 다시 시도해 주세요.',
      },
      UNAVAILABLE: {
        headline: '초대장을 열지 못했어요',
        message: '잠시 후 다시 시도해 주세요.',
      },
    },
  },
  en: {
    appName: 'BuzzerLog',
    languageName: 'English',
    datePattern: 'EEE, MMM d ·',
    badge: 'Invite',
    formatGameHeadline: (nickname) => `${nickname} invited you to a game`,
    formatFriendHeadline: (nickname) => `${nickname} wants to be friends`,
    acceptMessage: "Accept in the app to become friends and see each other's win rates.",
    home: 'Home',
    away: 'Away',
    date: 'Date',
    arena: 'Arena',
    postponed: 'Postponed',
    openInApp: 'Open in app',
    fallbackTitle: "App didn't open?",
    fallbackMessage: 'Install BuzzerLog, then copy this link and paste it in the Friends tab.',
    retry: 'Try again',
    tagline: 'Keep every KBL game you attend as a ticket.',
    errors: {
      INVITE_NOT_FOUND: {
        headline: "This invite doesn't exist.",
        message: 'The link may be incomplete or withdrawn. Ask your friend for a new one.',
      },
      INVITE_USED: {
        headline: 'Invite link already used.',
        message: 'A link works for one person. Ask your friend for a new one.',
      },
      INVITE_EXPIRED: {
        headline: 'This link has expired.',
        message: 'A link lasts 7 days. Ask your friend for a new one.',
      },
      RATE_LIMITED: {
        headline: "It's busy right now.",
        message: 'Try again in a minute.',
      },
      UNAVAILABLE: {
        headline: "Couldn't open the invite.",
        message: 'Try again in a moment.',
      },
    },
  },
};
