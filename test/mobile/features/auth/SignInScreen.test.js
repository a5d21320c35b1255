import { screen, waitFor } from '@testing-library/react-native';
import { buildErrorResponse } from '../../../fakeServer/buildErrorResponse';
import {
  completeSignIn,
  openCodeStep,
  openSignIn,
  requestCode,
} from '../../support/accountActions';
import { findRequests } from '../../support/accountTestData';
import { launchApp, restartApp } from '../../support/renderApp';
import { enterText, openTab, pressButton } from '../../support/userActions';

const EMAIL = 'ara@example.com';

const launchSignIn = async () => {
  const device = await launchApp();
  await openSignIn();
  return device;
};

test('the code is requested for the normalized address in the language of the app', async () => {
  const { server } = await launchApp({ language: 'ko' });
  await openTab('친구');
  await pressButton('로그인하고 겨루기');

  await enterText('이메일 주소', ' Ara@Example.com ');
  await pressButton('인증 코드 받기');

  await screen.findByLabelText('인증 코드 6자리');
  expect(findRequests(server, 'POST /auth/request')[0].body).toEqual({
    email: 'ara@example.com',
    language: 'ko',
  });
});

test('an invalid address shows an error and sends no request', async () => {
  const { server } = await launchSignIn();

  await requestCode('ara@example');

  expect(await screen.findByText('Enter an address like name@example.com.')).toBeVisible();
  expect(findRequests(server, 'POST /auth/request')).toEqual([]);
});

test('a failed mail shows an error and keeps the typed address', async () => {
  const { server } = await launchSignIn();
  server.interceptOnce('POST /auth/request', () => buildErrorResponse('UNAVAILABLE', 'no SMTP'));

  await requestCode(EMAIL);

  expect(await screen.findByText(/Try again in a moment/)).toBeVisible();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('ara@example.com');
});

test('a rate-limited user can still enter the code that they have', async () => {
  const { server } = await launchSignIn();
  server.accounts.createCode(EMAIL);

  await requestCode(EMAIL);
  await pressButton('I already have a code');
  await enterText('6-digit code', server.accounts.findCode(EMAIL));

  expect(await screen.findByText('Ranking is off')).toBeVisible();
});

test('pasting the text of the mail signs in with its code', async () => {
  const { server } = await launchSignIn();
  await openCodeStep(EMAIL);

  await enterText(
    '6-digit code',
    `Your code is ${server.accounts.findCode(EMAIL)}. It lasts 10 minutes.`,
  );

  expect(await screen.findByText('Ranking is off')).toBeVisible();
});

test('a refused code shows an error', async () => {
  const { server } = await launchSignIn();
  await openCodeStep(EMAIL);
  server.accounts.deleteCode(EMAIL);

  await enterText('6-digit code', '123456');

  expect(await screen.findByText(/^That code is wrong or has expired/)).toBeVisible();
});

test('a retry succeeds when the connection dropped after the code was consumed', async () => {
  const { server } = await launchSignIn();
  await openCodeStep(EMAIL);
  server.interceptOnce('GET /account', () => null);
  await enterText('6-digit code', server.accounts.findCode(EMAIL));
  await screen.findByText('Check your connection and try again.');

  await pressButton('Confirm code');

  expect(await screen.findByText('Ranking is off')).toBeVisible();
});

test('Resend is not offered until 60 seconds have passed', async () => {
  const { services } = await launchSignIn();
  await openCodeStep(EMAIL);

  services.clock.setNow('2027-01-08T12:00:59+09:00');

  await screen.findByText('Resend code in 1 s');
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();
});

test('Resend requests another code and restarts its timer', async () => {
  const { server, services } = await launchSignIn();
  await openCodeStep(EMAIL);
  services.clock.setNow('2027-01-08T12:01:00+09:00');
  server.accounts.deleteCode(EMAIL);

  await pressButton('Resend code');

  expect(await screen.findByText('Resend code in 60 s')).toBeVisible();
  expect(findRequests(server, 'POST /auth/request')).toHaveLength(2);
});

test('the token is stored in the keychain and not in the database', async () => {
  const device = await launchSignIn();

  await completeSignIn(device, EMAIL);

  const { token, userId } = device.server.accounts.findUserByEmail(EMAIL);
  expect(device.services.keychain.session).toEqual({ token, userId });
  expect([...device.services.database.textsByKey.values()].join()).not.toContain(token);
});

test('a new account uploads no profile', async () => {
  const device = await launchSignIn();

  await completeSignIn(device, EMAIL);
  await restartApp(device);

  await waitFor(() => expect(findRequests(device.server, 'GET /ranking')).toHaveLength(1));
  expect(findRequests(device.server, 'PUT /profile')).toEqual([]);
});
