import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig, loadDatabaseUrl } from '../../server/src/config.js';

const DATABASE_URL = 'postgres://user:password@localhost/buzzerlog';

test('loadConfig gives defaults to unset and empty variables', () => {
  assert.deepEqual(loadConfig({ DATABASE_URL, ADMIN_TOKEN: '' }), {
    databaseUrl: DATABASE_URL,
    host: '127.0.0.1',
    port: 3000,
    adminToken: null,
    logLevel: 'info',
  });
});

for (const [name, value] of [
  ['DATABASE_URL', 'mysql://localhost/buzzerlog'],
  ['HOST', 'http://localhost/'],
  ['PORT', '65536'],
  ['PORT', '80a'],
  ['ADMIN_TOKEN', 'x'.repeat(31)],
  ['LOG_LEVEL', 'verbose'],
]) {
  test(`loadConfig rejects ${name}=${value}`, () => {
    assert.throws(() => loadConfig({ DATABASE_URL, [name]: value }), {
      message: new RegExp(`^${name} is invalid`),
    });
  });
}

test('loadConfig names every faulty variable without its value', () => {
  assert.throws(() => loadConfig({ ADMIN_TOKEN: 'secret' }), {
    message:
      'DATABASE_URL is missing: expected a URL such as postgres://user:password@host:5432/database\n' +
      'ADMIN_TOKEN is invalid: expected at least 32 printable ASCII characters without spaces',
  });
});

test('loadDatabaseUrl ignores the other variables', () => {
  assert.equal(loadDatabaseUrl({ DATABASE_URL, PORT: 'invalid' }), DATABASE_URL);
});
