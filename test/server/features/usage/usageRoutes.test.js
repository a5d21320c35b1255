import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { registerTestServer } from '../../support/registerTestServer.js';
import { sendRequest } from '../../support/sendRequest.js';

const INSTALL_ID = '7f1d2c3b-4a59-4687-9a0b-1c2d3e4f5a6b';

const { server, database } = await registerTestServer({ environment: { LOG_LEVEL: 'debug' } });
beforeEach(() => database.query('DELETE FROM usage_counts'));

const postUsage = (overrides) =>
  sendRequest(server, 'POST /usage', {
    body: { installId: INSTALL_ID, attendanceCount: 16, day: '2027-01-02', ...overrides },
  });

const selectUsageRows = async () => (await database.query('SELECT * FROM usage_counts')).rows;

test('a row has only the day, the install id and the count', async () => {
  await postUsage({ nickname: 'Mina' });
  assert.deepEqual(await selectUsageRows(), [
    { day: '2027-01-02', install_id: INSTALL_ID, attendance_count: 16 },
  ]);
});

test('a second report of a day replaces the first', async () => {
  await postUsage();
  await postUsage({ attendanceCount: 17 });
  assert.deepEqual(
    (await selectUsageRows()).map((row) => row.attendance_count),
    [17],
  );
});

test('a report is not logged, even at the debug level', async () => {
  const lineCount = server.logLines.length;
  assert.equal((await postUsage()).outcome, '204');
  assert.deepEqual(server.logLines.slice(lineCount), []);
});

for (const overrides of [
  { installId: 'mina@example.com' },
  { attendanceCount: -1 },
  { day: '2027-02-30' },
  { day: '0000-01-01' },
]) {
  test(`POST /usage refuses ${JSON.stringify(overrides)}`, async () => {
    assert.equal((await postUsage(overrides)).outcome, '400 VALIDATION_FAILED');
  });
}
