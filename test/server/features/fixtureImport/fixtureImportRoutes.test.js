import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json as readJson } from 'node:stream/consumers';
import { beforeEach, test } from 'node:test';
import fc from 'fast-check';
import { PROPERTY_SEED } from '../../../common/support/assertProperty.js';
import { buildFixture } from '../../../fakeServer/buildFixture.js';
import { buildLeagueRow, LIVE_FIELDS } from '../../support/buildLeagueRow.js';
import { ADMIN_TOKEN } from '../../support/serverEnvironment.js';
import { createTestDatabase, deleteFixtures } from '../../support/testDatabase.js';
import { putFixtures, readRefusal, startTestServer } from '../../support/testServer.js';

const { database, databaseUrl } = await createTestDatabase();
beforeEach(() => deleteFixtures(database));

test('PUT /admin/fixtures returns the summary of both row shapes', async (context) => {
  const { url } = await startTestServer(context, databaseUrl);
  const response = await putFixtures(url, [buildLeagueRow(), buildFixture({ date: '2027-01-02' })]);
  assert.deepEqual(await response.json(), {
    createdCount: 2,
    updatedCount: 0,
    unchangedCount: 0,
    skippedCount: 0,
    unknownArenas: [],
  });
});

for (const token of ['', 'incorrect-token']) {
  test(`the token "${token}" is UNAUTHORIZED before the body is parsed`, async (context) => {
    const { url } = await startTestServer(context, databaseUrl);
    const response = await putFixtures(url, null, { token, body: '[' });
    assert.deepEqual(await readRefusal(response), [401, 'UNAUTHORIZED']);
  });
}

test('the route does not exist without ADMIN_TOKEN', async (context) => {
  const { url } = await startTestServer(context, databaseUrl, { ADMIN_TOKEN: '' });
  assert.deepEqual(await readRefusal(await putFixtures(url, [])), [404, 'NOT_FOUND']);
});

for (const body of ['', '[', '{}', 'null', '[null]', '[[]]', '[{}]']) {
  test(`the body "${body}" is VALIDATION_FAILED`, async (context) => {
    const { url } = await startTestServer(context, databaseUrl);
    const response = await putFixtures(url, null, { body });
    assert.deepEqual(await readRefusal(response), [400, 'VALIDATION_FAILED']);
  });
}

test('a score sent as a string is not coerced', async (context) => {
  const { url } = await startTestServer(context, databaseUrl);
  const response = await putFixtures(url, [buildFixture({ homeScore: '100' })]);
  assert.equal(
    (await response.json()).error.message,
    'request body, row 1: homeScore must be an integer from 0 to 999, received "100"',
  );
});

test('a body of exactly 5 MB is accepted', async (context) => {
  const { url } = await startTestServer(context, databaseUrl);
  const response = await putFixtures(url, null, { body: '[]'.padEnd(5_242_880) });
  assert.equal(response.status, 200);
});

test('a Content-Length over 5 MB is refused before the body is sent', async (context) => {
  const { url } = await startTestServer(context, databaseUrl);
  const request = createRequest(`${url}/admin/fixtures`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${ADMIN_TOKEN}`,
      'content-type': 'application/json',
      'content-length': 5_242_881,
    },
  });
  request.flushHeaders();
  const [response] = await once(request, 'response');
  const { error } = await readJson(response);
  request.destroy();
  assert.deepEqual([response.statusCode, error.code], [413, 'PAYLOAD_TOO_LARGE']);
});

test('any value in any field is either imported or refused with 400', async (context) => {
  const { url } = await startTestServer(context, databaseUrl);
  const validRows = [
    buildFixture(),
    buildFixture({ status: 'live' }),
    buildLeagueRow(),
    buildLeagueRow(LIVE_FIELDS),
  ];
  const anyValue = fc.oneof(
    fc.jsonValue(),
    fc.integer(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\0', '\ud800', '9999-12-31', '24:00', 'constructor'),
  );
  const anyRow = fc
    .constantFrom(...validRows)
    .chain((row) =>
      fc
        .tuple(fc.constantFrom(...Object.keys(row)), anyValue)
        .map(([field, value]) => ({ ...row, [field]: value })),
    );
  const property = fc.asyncProperty(anyRow, async (row) => {
    await deleteFixtures(database);
    assert.match(String((await putFixtures(url, [row])).status), /^(200|400)$/);
  });
  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 300 });
});
