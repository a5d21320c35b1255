import { startMailServer } from '../../../dev/startMailServer.js';
import { loadConfig } from '../../../server/src/config.js';
import { startServer } from '../../../server/src/startServer.js';
import { ADMIN_TOKEN, buildServerEnvironment } from './serverEnvironment.js';

export const putFixtures = (url, rows, { token = ADMIN_TOKEN, body = JSON.stringify(rows) } = {}) =>
  fetch(`${url}/admin/fixtures`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body,
  });

export const fetchJson = async (url) => (await fetch(url)).json();

/** Returns `[status, error.code]`. */
export const readRefusal = async (response) => [
  response.status,
  (await response.json()).error.code,
];

/** Starts an SMTP server for the test `context`, and returns it with a backend's environment. */
export const prepareServerEnvironment = async (context, databaseUrl, overrides) => {
  const mailServer = await startMailServer();
  context.after(mailServer.close);
  const environment = {
    ...buildServerEnvironment({ databaseUrl, smtpUrl: mailServer.url }),
    ...overrides,
  };
  return { environment, mailServer };
};

/**
 * Starts the real backend for the test `context`. `logLines` collects its log and `mails` its mail.
 * `getLastCode(email)` returns the last sign-in code that it mailed to an address.
 */
export const startTestServer = async (context, databaseUrl, overrides) => {
  const { environment, mailServer } = await prepareServerEnvironment(
    context,
    databaseUrl,
    overrides,
  );
  const logLines = [];
  const logStream = { write: (line) => logLines.push(line) };
  const { url, close } = await startServer(loadConfig(environment), { logStream });
  context.after(close);
  return { url, close, logLines, mails: mailServer.mails, getLastCode: mailServer.getLastCode };
};
