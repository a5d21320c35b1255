import { once } from 'node:events';
import { buffer as readBuffer } from 'node:stream/consumers';
import { callbackify } from 'node:util';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const CODE_PATTERN = /\b\d{6}\b/;

/**
 * Starts an SMTP server on a free loopback port that delivers nothing. `mails` collects
 * `{ recipients, from, subject, text, code }` for each message, and `onMail` receives the same.
 */
export const startMailServer = async ({ onMail } = {}) => {
  const mails = [];

  const receiveMail = async (stream, { envelope }) => {
    const { from, subject, text = '' } = await PostalMime.parse(await readBuffer(stream));
    const recipients = envelope.rcptTo.map(({ address }) => address);
    const mail = { recipients, from, subject, text, code: CODE_PATTERN.exec(text)?.[0] };
    mails.push(mail);
    onMail?.(mail);
  };

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: callbackify(receiveMail),
  });
  const server = smtpServer.listen(0, HOST);
  await once(server, 'listening');

  return {
    url: `smtp://${HOST}:${server.address().port}`,
    mails,
    getLastCode: (email) => mails.findLast(({ recipients }) => recipients.includes(email))?.code,
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
};
