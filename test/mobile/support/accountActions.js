import { act, screen, waitFor } from '@testing-library/react-native';
import { setSwitch } from './settingsActions';
import { enterText, openTab, pressButton } from './userActions';

export const openSignIn = async () => {
  await openTab('Friends');
  await pressButton('Sign in to compete');
};

export const requestCode = async (email) => {
  await enterText('Email address', email);
  await pressButton('Send code');
};

export const openCodeStep = async (email) => {
  await requestCode(email);
  await screen.findByLabelText('6-digit code');
};

/** Completes both steps of the open sign-in screen. */
export const completeSignIn = async ({ server }, email) => {
  await openCodeStep(email);
  await enterText('6-digit code', server.accounts.findCode(email));
  await waitFor(() => expect(screen.queryAllByLabelText('6-digit code').length).toBe(0));
};

export const agreeToRanking = async (nickname) => {
  await enterText('Nickname', nickname);
  await pressButton('Agree and join');
};

/** Sets the ranking switch of the open Settings screen. */
export const setRankingSwitch = (isOn) => setSwitch('Take part in the ranking', isOn);

export const confirmSignOut = async () => {
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
};

export const openLink = ({ services }, url) => act(async () => services.links.openUrl(url));
