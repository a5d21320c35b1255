import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig, loadDatabaseUrl } from '../../server/src/config.js';
import { buildRequiredVariables } from './support/serverEnvironment.js';

const DATABASE_URL = 'postgres://user:password@localhost/buzzerlog';
const ENVIRONMENT = { DATABASE_URL, ...buildRequiredVariables('smtps://mail.buzzerlog.test') };

test('loadConfig gives defaults to unset and empty variables', () => {
  const { host, port, adminToken, trustedProxies, logLevel } = loadConfig({
    ...ENVIRONMENT,
    ADMIN_TOKEN: '',
  });
  assert.deepEqual(
    { host, port, adminToken, trustedProxies, logLevel },
    { host: '127.0.0.1', port: 3000, adminToken: null, trustedProxies: null, logLevel: 'info' },
  );
});

test('loadConfig removes the trailing slash of PUBLIC_URL', () => {
  const { publicUrl } = loadConfig({ ...ENVIRONMENT, PUBLIC_URL: 'https://buzzerlog.test/' });
  assert.equal(publicUrl, 'https://buzzerlog.test');
});

for (const name of ['DATABASE_URL', 'PUBLIC_URL', 'SMTP_URL', 'MAIL_FROM', 'AUTH_CODE_SECRET']) {
  test(`loadConfig requires ${name}`, () => {
    assert.throws(() => loadConfig({ ...ENVIRONMENT, [name]: undefined }), {
      message: new RegExp(`^${name} is missing`),
    });
  });
}

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://localhost/buzzerlog'],
  ['HOST', 'http://localhost/'],
  ['PORT', '65536'],
  ['PORT', '80a'],
  ['PUBLIC_URL', 'buzzerlog.test'],
  ['PUBLIC_URL', 'https://buzzerlog.test/?from=chat'],
  ['SMTP_URL', 'https://mail.buzzerlog.test'],
  ['SMTP_URL', 'smtp://mail.buzzerlog.test?ignoreTLS=true'],
  ['SMTP_URL', 'smtp://user:100%@mail.buzzerlog.test'],
  ['MAIL_FROM', 'BuzzerLog'],
  ['MAIL_FROM', 'a@buzzerlog.test, b@buzzerlog.test'],
  ['AUTH_CODE_SECRET', 'x'.repeat(31)],
  ['ADMIN_TOKEN', 'x'.repeat(31)],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '1'],
  ['TRUST_PROXY', '10.0.0.0/33'],
  ['APPLE_TEAM_ID', 'ABCDE12345.com.buzzerlog'],
  ['ANDROID_CERT_FINGERPRINTS', '14:6D:E9'],
  ['APP_STORE_URL', 'apps.buzzerlog.test'],
  ['LOG_LEVEL', 'verbose'],
]) {
  test(`loadConfig rejects ${name}=${value}`, () => {
    assert.throws(() => loadConfig({ ...ENVIRONMENT, [name]: value }), {
      message: new RegExp(`^${name} is invalid`),
    });
  });
}

test('loadConfig names every faulty variable without its value', () => {
  assert.throws(() => loadConfig({ ...ENVIRONMENT, DATABASE_URL: '', ADMIN_TOKEN: 'secret' }), {
    message:
      'DATABASE_URL is missing: expected a URL such as postgres://user:password@host:5432/database\n' +
      'ADMIN_TOKEN is invalid: expected at least 32 printable ASCII characters without spaces',
  });
});

test('loadDatabaseUrl ignores the other variables', () => {
  assert.equal(loadDatabaseUrl({ DATABASE_URL, PORT: 'invalid' }), DATABASE_URL);
});
