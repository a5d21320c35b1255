export const en = {
  title: 'Settings',
  onboardingTitle: "Who's your team?",
  onboardingMessage:
    'Your win rate counts the games where you cheered for them. You can change this later.',
  start: 'Get started',
  myTeam: 'My team',
  myTeamMessage: 'Your tickets stay. Your win rate is recalculated for the team you pick.',
  display: 'Display',
  language: 'Language',
  theme: 'Theme',
  themeMode: { system: 'System', light: 'Light', dark: 'Dark' },
};

export const ko = {
  title: '설정',
  onboardingTitle: '어느 팀을 응원하나요?',
  onboardingMessage: '마이팀을 응원한 경기로 직관 승률을 계산해요. 나중에 바꿀 수 있어요.',
  start: '시작하기',
  myTeam: '마이팀',
  myTeamMessage: '티켓은 그대로 남고, 직관 승률은 고른 팀 기준으로 다시 계산해요.',
  display: '화면',
  language: '언어',
  theme: '테마',
  themeMode: { system: '시스템 설정', light: '라이트', dark: '다크' },
};
