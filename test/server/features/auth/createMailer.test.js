import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startMailServer } from '../../../../dev/startMailServer.js';
import {
  buildTransportOptions,
  createMailer,
} from '../../../../server/src/features/auth/createMailer.js';

for (const [smtpUrl, expectedRequireTls] of [
  ['smtp://mail.buzzerlog.test:587', true],
  ['smtp://127.0.0.1.buzzerlog.test', true],
  ['smtp://127.0.0.1:2525', false],
  ['smtp://[::1]:2525', false],
  ['smtp://localhost:2525', false],
]) {
  test(`requireTLS is ${expectedRequireTls} for ${smtpUrl}`, () => {
    assert.equal(buildTransportOptions(smtpUrl).requireTLS, expectedRequireTls);
  });
}

test('the credentials of SMTP_URL are percent-decoded', () => {
  const { auth } = buildTransportOptions('smtps://app%40buzzerlog.test:p%2Fss@mail.buzzerlog.test');
  assert.deepEqual(auth, { user: 'app@buzzerlog.test', pass: 'p/ss' });
});

test('a send fails after 6 s in total, although no step has timed out', async (context) => {
  const mailServer = await startMailServer();
  context.after(mailServer.close);
  const mailer = createMailer({ smtpUrl: mailServer.url, mailFrom: 'no-reply@buzzerlog.test' });

  context.mock.timers.enable({ apis: ['setTimeout'] });
  const sendResult = mailer.sendMail({ to: 'mina@example.com', text: '123456' });
  context.mock.timers.tick(6000);
  context.mock.timers.reset();

  await assert.rejects(sendResult, { name: 'TimeoutError' });
});
