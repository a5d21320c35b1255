import { startMailServer } from '../../../dev/startMailServer.js';
import { loadConfig } from '../../../server/src/config.js';
import { startServer } from '../../../server/src/startServer.js';

export const ADMIN_TOKEN = 'test-admin-token-0123456789abcdef';

/** The required variables other than DATABASE_URL. `smtpUrl` is that of a test's own server. */
export const buildRequiredVariables = (smtpUrl) => ({
  PUBLIC_URL: 'https://buzzerlog.test',
  SMTP_URL: smtpUrl,
  MAIL_FROM: 'BuzzerLog <no-reply@buzzerlog.test>',
  AUTH_CODE_SECRET: 'test-code-secret-0123456789abcdef',
});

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
    ...buildRequiredVariables(mailServer.url),
    DATABASE_URL: databaseUrl,
    PORT: '0',
    ADMIN_TOKEN,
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
