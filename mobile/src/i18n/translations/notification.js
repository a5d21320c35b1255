export const en = {
  title: 'Game day',
  results: 'Result notifications',
  win: '{{team}} won!',
  loss: '{{team}} lost',
  seeTicket: 'See your ticket.',
  addGame: 'Were you there? Log it.',
  allowInSettings: 'Allow in Settings',
  denied: 'Notifications are off for BuzzerLog.',
  allowAutoStart: 'Allow alarms & reminders',
  autoStartDenied: 'Until then, you start the score by tapping a reminder at tip-off.',
  android: {
    liveHint: 'Keeps updating on your lock screen until the final buzzer.',
    resultHint:
      'At the buzzer while the live score or the app is running. Otherwise it can be hours late, or missed.',
    lockScreenDenied: 'Live score notifications are off.',
  },
  ios: {
    liveHint:
      'Updates while the app is open. On the lock screen, tap refresh for the latest score (iOS 17 or later).',
    resultHint:
      'At the buzzer while the app is open. While locked it can be hours late, or missed.',
    lockScreenDenied: 'Live Activities are off. They need iOS 16.2 or later.',
  },
};

export const ko = {
  title: '경기 알림',
  results: '경기 결과 알림',
  win: '{{team}} 승리!',
  loss: '{{team}} 패배',
  seeTicket: '티켓을 확인해 보세요.',
  addGame: '직관했다면 기록해 보세요.',
  allowInSettings: '설정에서 허용하기',
  denied: '버저로그 알림이 꺼져 있어요.',
  allowAutoStart: '알람 및 리마인더 허용하기',
  autoStartDenied: '허용하기 전에는 경기 시작 알림을 눌러야 점수가 표시돼요.',
  android: {
    liveHint: '경기가 끝날 때까지 잠금 화면에 점수를 보여 드려요.',
    resultHint:
      '실시간 점수나 앱이 켜져 있으면 바로 알려 드려요. 그 밖에는 몇 시간 늦거나 오지 않을 수 있어요.',
    lockScreenDenied: '실시간 점수 알림이 꺼져 있어요.',
  },
  ios: {
    liveHint:
      '앱이 열려 있을 때 점수가 업데이트돼요. 잠금 화면에서는 새로고침을 눌러 주세요(iOS 17 이상).',
    resultHint:
      '앱이 열려 있으면 바로 알려 드려요. 잠겨 있으면 몇 시간 늦거나 오지 않을 수 있어요.',
    lockScreenDenied: '실시간 현황이 꺼져 있어요. iOS 16.2 이상이 필요해요.',
  },
};
