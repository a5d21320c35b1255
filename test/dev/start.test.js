import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { occupyPort } from './support/occupyPort.js';

const SCRIPT_PATH = path.resolve(import.meta.dirname, '../../dev/start.js');

const runWithoutDatabase = async (testContext, { args = [], environment } = {}) => {
  const databaseUrl = `postgres://fan:secret@127.0.0.1:${await occupyPort(testContext)}/postgres`;
  return promisify(execFile)(process.execPath, [SCRIPT_PATH, ...args], {
    env: { DATABASE_URL: databaseUrl, ...environment },
  });
};

test('an unreachable database gets one line that names DATABASE_URL', async (t) => {
  await assert.rejects(runWithoutDatabase(t), {
    code: 1,
    stdout: '',
    stderr: /^Cannot use PostgreSQL .*set DATABASE_URL.*\n$/,
  });
});

test('an unknown option gets the usage', async (t) => {
  await assert.rejects(runWithoutDatabase(t, { args: ['--fixture', 'records'] }), {
    code: 1,
    stderr: /Usage: npm run dev -- \[--fixtures PATH\]/,
  });
});

test('an invalid PREVIEW_PORT is refused by name', async (t) => {
  await assert.rejects(runWithoutDatabase(t, { environment: { PREVIEW_PORT: '80a' } }), {
    code: 1,
    stderr: 'PREVIEW_PORT is invalid: expected an integer from 0 to 65535\n',
  });
});
