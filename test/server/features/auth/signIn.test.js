import assert from 'node:assert/strict';
import { test } from 'node:test';
import { occupyPort } from '../../../dev/support/occupyPort.js';
import { registerTestServer } from '../../support/registerTestServer.js';
import { countOutcomes } from '../../support/sendRequest.js';
import { spawnTestServer } from '../../support/spawnTestServer.js';
import { advanceDatabaseTime, countRows } from '../../support/testDatabase.js';
import { startTestServer } from '../../support/testServer.js';
import { requestCode, signInUser, verifyCode } from '../../support/testUsers.js';

const EMAIL = 'mina@example.com';

const { server, database, databaseUrl } = await registerTestServer();

const receiveCode = async () => {
  assert.equal((await requestCode(server, EMAIL)).outcome, '204');
  return server.getLastCode(EMAIL);
};

const getVerifyOutcome = async (code) => (await verifyCode(server, EMAIL, code)).outcome;

/** Calls `sendToServer` `requestCount` times at once, alternating between `servers`. */
const sendConcurrently = (requestCount, servers, sendToServer) =>
  Promise.all(
    Array.from({ length: requestCount }, (_, index) =>
      sendToServer(servers[index % servers.length]),
    ),
  );

const sendWrongCodes = (code, requestCount, servers = [server]) =>
  sendConcurrently(requestCount, servers, (target) =>
    verifyCode(target, EMAIL, code === '000000' ? '000001' : '000000'),
  );

const startServerWithoutMail = async (context) =>
  startTestServer(context, databaseUrl, {
    SMTP_URL: `smtp://127.0.0.1:${await occupyPort(context)}`,
  });

for (const [language, expectedText] of [
  ['en', 'Enter this code in BuzzerLog'],
  ['ko', '인증 코드를 입력해 주세요'],
  [undefined, '인증 코드를 입력해 주세요'],
]) {
  test(`the mail for language ${language} has its text and one six-digit number`, async () => {
    await requestCode(server, EMAIL, language);
    const { text } = server.mails.at(-1);
    assert.ok(text.includes(expectedText));
    assert.equal(text.match(/\d{6}/g).length, 1);
  });
}

test('the mail goes from MAIL_FROM to the trimmed, lower-cased address', async () => {
  await requestCode(server, ' Mina@Example.COM ');
  const { from, recipients } = server.mails.at(-1);
  assert.deepEqual(from, { name: 'BuzzerLog', address: 'no-reply@buzzerlog.test' });
  assert.deepEqual(recipients, [EMAIL]);
});

for (const email of ['mina', `${EMAIL},joon@example.com`, `${EMAIL}\r\nBcc: x`, [EMAIL], null]) {
  test(`the address ${JSON.stringify(email)} is refused`, async () => {
    assert.equal((await requestCode(server, email)).outcome, '400 VALIDATION_FAILED');
  });
}

test('of 10 simultaneous uses of a code, one succeeds', async () => {
  const code = await receiveCode();
  const responses = await sendConcurrently(10, [server], () => verifyCode(server, EMAIL, code));
  assert.deepEqual(countOutcomes(responses), { 200: 1, '400 CODE_INVALID': 9 });
});

test('a code does not sign in another address', async () => {
  const { outcome } = await verifyCode(server, 'joon@example.com', await receiveCode());
  assert.equal(outcome, '400 CODE_INVALID');
});

for (const [age, expectedOutcome] of [
  ['9 minutes', '200'],
  ['10 minutes', '400 CODE_INVALID'],
]) {
  test(`a code that is ${age} old gets ${expectedOutcome}`, async () => {
    const code = await receiveCode();
    await advanceDatabaseTime(database, age);
    assert.equal(await getVerifyOutcome(code), expectedOutcome);
  });
}

for (const [wrongCount, expectedOutcome] of [
  [4, '200'],
  [5, '400 CODE_INVALID'],
]) {
  test(`the correct code after ${wrongCount} wrong ones gets ${expectedOutcome}`, async () => {
    const code = await receiveCode();
    await sendWrongCodes(code, wrongCount);
    assert.equal(await getVerifyOutcome(code), expectedOutcome);
  });
}

test('of 50 simultaneous wrong codes on two processes, 5 are checked', async (context) => {
  const servers = [server, await spawnTestServer(context, databaseUrl)];
  const responses = await sendWrongCodes(await receiveCode(), 50, servers);
  assert.deepEqual(countOutcomes(responses), { '400 CODE_INVALID': 50 });
  assert.equal(await countRows(database, 'sign_in_failures'), 5);
});

test('of 20 simultaneous code requests on two processes, one is sent', async (context) => {
  const servers = [server, await spawnTestServer(context, databaseUrl)];
  const responses = await sendConcurrently(20, servers, (target) => requestCode(target, EMAIL));
  assert.deepEqual(countOutcomes(responses), { 204: 1, '429 RATE_LIMITED': 19 });
});

test('a resend after 60 s invalidates the earlier code', async () => {
  const earlierCode = await receiveCode();
  await advanceDatabaseTime(database, '60 seconds');
  assert.equal(await getVerifyOutcome(await receiveCode()), '200');
  assert.equal(await getVerifyOutcome(earlierCode), '400 CODE_INVALID');
});

test('another process sends a sixth code only after an hour', async (context) => {
  const secondServer = await spawnTestServer(context, databaseUrl);
  for (let codeCount = 0; codeCount < 5; codeCount += 1) {
    await getVerifyOutcome(await receiveCode());
  }
  await advanceDatabaseTime(database, '55 minutes');
  assert.equal((await requestCode(secondServer, EMAIL)).outcome, '429 RATE_LIMITED');
  await advanceDatabaseTime(database, '5 minutes');
  assert.equal((await requestCode(secondServer, EMAIL)).outcome, '204');
});

for (const [delay, expectedOutcome] of [
  ['23 hours', '429 RATE_LIMITED'],
  ['24 hours', '200'],
]) {
  test(`${delay} after 10 failures, another process gives ${expectedOutcome}`, async (context) => {
    await sendWrongCodes(await receiveCode(), 5);
    await advanceDatabaseTime(database, '60 seconds');
    await sendWrongCodes(await receiveCode(), 5);
    await advanceDatabaseTime(database, delay);
    const secondServer = await spawnTestServer(context, databaseUrl);
    const { outcome } = await verifyCode(secondServer, EMAIL, await receiveCode());
    assert.equal(outcome, expectedOutcome);
  });
}

test('attempts without a pending code do not lock an address out', async () => {
  await sendWrongCodes(null, 20);
  assert.equal(await getVerifyOutcome(await receiveCode()), '200');
});

test('a failed send is UNAVAILABLE and counts toward no limit', async (context) => {
  const faultyServer = await startServerWithoutMail(context);
  for (let requestCount = 0; requestCount < 6; requestCount += 1) {
    assert.equal((await requestCode(faultyServer, EMAIL)).outcome, '503 UNAVAILABLE');
  }
  assert.equal((await requestCode(server, EMAIL)).outcome, '204');
});

test('a failed resend keeps the earlier code valid', async (context) => {
  const code = await receiveCode();
  await advanceDatabaseTime(database, '60 seconds');
  await requestCode(await startServerWithoutMail(context), EMAIL);
  assert.equal(await getVerifyOutcome(code), '200');
});

test('a failed send is logged without an e-mail address or IP address', async (context) => {
  const faultyServer = await startServerWithoutMail(context);
  await requestCode(faultyServer, EMAIL);
  assert.match(faultyServer.logLines.join(''), /"route":"\/auth\/request"/);
  assert.doesNotMatch(faultyServer.logLines.join(''), /example\.com|127\.0\.0\.1/);
});

test('a second sign-in returns the same user', async () => {
  const { userId } = await signInUser(server, EMAIL);
  assert.match(userId, /^[0-9a-f-]{36}$/);
  assert.equal((await signInUser(server, EMAIL)).userId, userId);
});
