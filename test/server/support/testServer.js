import { loadConfig } from '../../../server/src/config.js';
import { startServer } from '../../../server/src/startServer.js';

export const ADMIN_TOKEN = 'test-admin-token-0123456789abcdef';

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

/** Starts the real backend for the test `context`. `logLines` collects its log. */
export const startTestServer = async (context, databaseUrl, environment = {}) => {
  const logLines = [];
  const config = loadConfig({ DATABASE_URL: databaseUrl, PORT: '0', ADMIN_TOKEN, ...environment });
  const server = await startServer(config, { logStream: { write: (line) => logLines.push(line) } });
  context.after(server.close);
  return { url: server.url, logLines };
};
