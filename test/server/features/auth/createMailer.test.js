import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMailer } from '../../../../server/src/features/auth/createMailer.js';

const getTransportOptions = (smtpUrl) =>
  createMailer({ smtpUrl, mailFrom: 'no-reply@buzzerlog.test' }).options;

for (const [smtpUrl, expectedRequireTls] of [
  ['smtp://mail.buzzerlog.test:587', true],
  ['smtp://127.0.0.1.buzzerlog.test', true],
  ['smtp://127.0.0.1:2525', false],
  ['smtp://[::1]:2525', false],
  ['smtp://localhost:2525', false],
]) {
  test(`requireTLS is ${expectedRequireTls} for ${smtpUrl}`, () => {
    assert.equal(getTransportOptions(smtpUrl).requireTLS, expectedRequireTls);
  });
}

test('the credentials of SMTP_URL are percent-decoded', () => {
  const { auth } = getTransportOptions('smtps://app%40buzzerlog.test:p%2Fss@mail.buzzerlog.test');
  assert.deepEqual(auth, { user: 'app@buzzerlog.test', pass: 'p/ss' });
});
