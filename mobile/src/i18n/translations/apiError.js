// Keys are ApiError codes. A code without an entry is shown as UNAVAILABLE.

export const en = {
  NETWORK_ERROR: 'Check your connection and try again.',
  KEYCHAIN_ERROR: "Couldn't read your sign-in. Restart your phone, or sign out and in again.",
  UNAVAILABLE: "BuzzerLog couldn't do that right now. Try again in a moment.",
  UNAUTHORIZED:
    'You were signed out, perhaps because you signed in on another phone. Your tickets are still here.',
  RATE_LIMITED: 'Too many tries. Wait a while and try again.',
  CODE_INVALID: 'That code is wrong or has expired. Check it, or get a new one.',
};

export const ko = {
  NETWORK_ERROR: '인터넷 연결을 확인하고 다시 시도해 주세요.',
  KEYCHAIN_ERROR: '로그인 정보를 읽지 못했어요. 휴대폰을 재시작하거나 다시 로그인해 주세요.',
  UNAVAILABLE: '지금은 처리할 수 없어요. 잠시 후 다시 시도해 주세요.',
  UNAUTHORIZED: '로그아웃됐어요. 다른 휴대폰에서 로그인했을 수 있어요. 티켓은 그대로 있어요.',
  RATE_LIMITED: '너무 여러 번 시도했어요. 잠시 후 다시 시도해 주세요.',
  CODE_INVALID: '인증 코드가 틀렸거나 만료됐어요. 다시 확인하거나 새 코드를 받아 주세요.',
};
