const MAIL_TEXTS = {
  en: {
    subject: 'Your BuzzerLog sign-in code',
    instruction: 'Enter this code in BuzzerLog to sign in:',
    validity: "It works once, for 10 minutes. Don't share it with anyone.",
    disclaimer: "If you didn't ask for it, you can ignore this email.",
  },
  ko: {
    subject: '버저로그 인증 코드',
    instruction: '버저로그 앱에 아래 인증 코드를 입력해 주세요.',
    validity: '10분 동안 한 번만 쓸 수 있어요. 다른 사람에게 알려 주지 마세요.',
    disclaimer: '요청한 적이 없다면 이 메일은 무시해도 돼요.',
  },
};

export const MAIL_LANGUAGES = Object.keys(MAIL_TEXTS);

/** Returns `{ subject, text }`. The code is the only six-digit number, which phones autofill. */
export const buildCodeMail = (code, language) => {
  const { subject, instruction, validity, disclaimer } = MAIL_TEXTS[language];
  return {
    subject: `${subject}: ${code}`,
    text: `${instruction}\n\n${code}\n\n${validity}\n${disclaimer}\n`,
  };
};
