import { pressButton } from './appActions.js';

/** Completes the open sign-in screen with the code that the harness's SMTP server receives. */
export const completeSignIn = async (app, harness, email) => {
  await app.getByRole('textbox', { name: 'Email address' }).fill(email);
  await pressButton(app, 'Send code');
  const codeInput = app.getByRole('textbox', { name: '6-digit code' });
  await codeInput.waitFor();
  await codeInput.fill(harness.getLastCode(email));
  await codeInput.waitFor({ state: 'detached' });
};

export const agreeToRanking = async (app, nickname) => {
  await app.getByRole('textbox', { name: 'Nickname' }).fill(nickname);
  await pressButton(app, 'Agree and join');
};

export const openFriendsTab = (app) => app.getByRole('tab', { name: 'Friends' }).click();
