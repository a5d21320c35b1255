export const en = {
  readFailedTitle: "Couldn't open your records",
  readFailedMessage: 'Nothing was deleted. Try again, or restart your phone.',
  newerSchemaTitle: 'Update BuzzerLog',
  newerSchemaMessage: 'Your records were saved by a newer version. Update the app to open them.',
  writeFailed: "Couldn't save. Check your phone's free storage and try again.",
  refreshFailed: "Couldn't save the latest results. Check your phone's free storage.",
  unreadable_one: "{{count}} saved item couldn't be read. It's still on your phone.",
  unreadable_other: "{{count}} saved items couldn't be read. They're still on your phone.",
};

export const ko = {
  readFailedTitle: '기록을 열지 못했어요',
  readFailedMessage: '기록은 지워지지 않았어요. 다시 시도하거나 휴대폰을 재시작해 주세요.',
  newerSchemaTitle: '버저로그를 업데이트해 주세요',
  newerSchemaMessage: '새 버전의 앱에서 저장한 기록이에요. 앱을 업데이트하면 열 수 있어요.',
  writeFailed: '저장하지 못했어요. 저장 공간을 확인하고 다시 시도해 주세요.',
  refreshFailed: '최신 경기 결과를 저장하지 못했어요. 저장 공간을 확인해 주세요.',
  unreadable_other: '저장된 항목 {{count}}개를 읽지 못했어요. 휴대폰에는 그대로 남아 있어요.',
};
