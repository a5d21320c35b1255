import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { PROPERTY_SEED } from '../../common/support/assertProperty.js';
import { buildFixture } from '../../fakeServer/buildFixture.js';
import { ANY_TEXT, ANY_VALUE, corruptBytes, replaceField } from '../support/arbitraries.js';
import { registerTestServer } from '../support/registerTestServer.js';
import { ADMIN_TOKEN } from '../support/serverEnvironment.js';
import { dumpDatabase } from '../support/testDatabase.js';
import { createRankedUser } from '../support/testUsers.js';

const PROPERTY_OPTIONS = { seed: PROPERTY_SEED, numRuns: 50 };
const FIXTURE = buildFixture({ status: 'scheduled' });

const VALID_BODY_BY_ROUTE = {
  'PUT /admin/fixtures': [buildFixture({ date: '2027-01-02' }), buildFixture()],
  'POST /auth/request': { email: 'mina@example.com', language: 'en' },
  'POST /auth/verify': { email: 'mina@example.com', code: '123456' },
  'PUT /profile': { nickname: '승리요정', wins: 30, losses: 10 },
  'POST /invites': { fixtureId: FIXTURE.id },
  'POST /devices': { pushToken: 'push-token', platform: 'ios', liveActivityToken: 'live-token' },
  'POST /live-watch': { fixtureId: FIXTURE.id },
  'POST /usage': {
    installId: '8f14e45f-ceea-467a-9575-d0b2a5c3e7f1',
    attendanceCount: 40,
    day: '2026-12-31',
  },
};
const ROUTES_WITHOUT_BODY = [
  'POST /auth/logout',
  'POST /invites/unknown/accept',
  'DELETE /account',
  'DELETE /profile',
  'DELETE /friends/8f14e45f-ceea-467a-9575-d0b2a5c3e7f1',
  'DELETE /devices',
  'DELETE /live-watch',
];
const ROUTES_WITH_PARAMETER = [
  'GET /health?:value',
  'GET /teams?:value',
  'GET /seasons?:value',
  'GET /account?:value',
  'GET /ranking?:value',
  'GET /fixtures?date=:value',
  'GET /fixtures?season=:value',
  'GET /invites/:value',
  'GET /invite/:value',
  'GET /invite/unknown?lang=:value',
  'POST /invites/:value/accept',
  'DELETE /friends/:value',
];

const ANY_CONTENT_TYPE = fc.oneof(
  { weight: 9, arbitrary: fc.constant('application/json') },
  fc.constantFrom('text/plain', 'application/x-www-form-urlencoded', 'multipart/form-data', ';'),
);
const ANY_PARAMETER = fc.oneof(
  ANY_TEXT.map((text) => encodeURIComponent(text.toWellFormed())),
  fc.constantFrom('%', '%ff', '1&date=2&season=3&lang=4'),
);

const corruptBody = (validBody) =>
  fc.oneof(
    { weight: 3, arbitrary: replaceField(validBody).map((body) => JSON.stringify(body)) },
    ANY_VALUE.map((value) => JSON.stringify(value)),
    corruptBytes(JSON.stringify(validBody)),
  );

const { server, database } = await registerTestServer({ fixtures: [FIXTURE] });

const assertSuccessOrCleanRefusal = async (route, body, contentType = 'application/json') => {
  const [method, path] = route.split(' ');
  const token = path.startsWith('/admin') ? ADMIN_TOKEN : (await createRankedUser(database)).token;
  const previousDump = await dumpDatabase(database);

  const response = await fetch(server.url + path, {
    method,
    headers: { authorization: `Bearer ${token}`, 'content-type': contentType },
    body,
  });

  assert.ok(response.status < 500, `${response.status} ${await response.text()}`);
  if (!response.ok) {
    assert.equal(await dumpDatabase(database), previousDump);
  }
};

for (const route of [...Object.keys(VALID_BODY_BY_ROUTE), ...ROUTES_WITHOUT_BODY]) {
  test(`${route} accepts any body or refuses it with 4xx and no write`, async () => {
    const anyBody = corruptBody(VALID_BODY_BY_ROUTE[route] ?? { unknownField: 1 });
    const property = fc.asyncProperty(anyBody, ANY_CONTENT_TYPE, (body, contentType) =>
      assertSuccessOrCleanRefusal(route, body, contentType),
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
}

for (const route of ROUTES_WITH_PARAMETER) {
  test(`${route} accepts any value or refuses it with 4xx and no write`, async () => {
    const property = fc.asyncProperty(ANY_PARAMETER, (value) =>
      assertSuccessOrCleanRefusal(route.replace(':value', value)),
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
}
