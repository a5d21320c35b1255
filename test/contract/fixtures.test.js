import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildFixture } from '../fakeServer/buildFixture.js';
import { fetchJson, readRefusal } from '../server/support/testServer.js';
import { CONTRACT_SERVERS } from './support/contractServers.js';

const FIXTURES = [
  buildFixture(),
  buildFixture({ homeTeamId: 'lg', awayTeamId: 'sk', tipoff: '2026-12-31T14:00:00+09:00' }),
  buildFixture({ date: '2027-02-01', status: 'scheduled' }),
  buildFixture({ date: '2025-10-18' }),
];
const CORRECTED_FIXTURES = FIXTURES.with(0, buildFixture({ awayScore: 66 }));
const INVALID_QUERIES = [
  '',
  'date=2027-02-30',
  'season=2026-28',
  'date=2026-12-31&season=2026-27',
  'season=2026-27&season=2026-27',
];

const fetchIds = async (url) => (await fetchJson(url)).map(({ id }) => id);

for (const [serverName, startServer] of Object.entries(CONTRACT_SERVERS)) {
  describe(`${serverName} server`, () => {
    test('GET /teams lists the ten clubs', async (context) => {
      const { url } = await startServer(context, []);
      assert.equal(
        (await fetchIds(`${url}/teams`)).join(),
        'sk,samsung,lg,kt,kcc,db,mobis,jkj,sono,kogas',
      );
    });

    test('a Team has its current and former names in both languages', async (context) => {
      const { url } = await startServer(context, []);
      const teams = await fetchJson(`${url}/teams`);
      assert.deepEqual(
        teams.find(({ id }) => id === 'jkj'),
        {
          id: 'jkj',
          name: 'Anyang Jung Kwan Jang Red Boosters',
          nameKo: '안양 정관장 레드부스터스',
          shortName: 'Jung Kwan Jang',
          shortNameKo: '정관장',
          city: 'Anyang',
          cityKo: '안양',
          initials: 'JKJ',
          color: '#C8102E',
          arenaId: 'anyang',
          arena: 'Anyang Jung Kwan Jang Arena',
          arenaKo: '안양 정관장 아레나',
          badgeUrl: null,
          formerNames: [
            {
              throughSeason: '2022-23',
              name: 'Anyang KGC',
              nameKo: '안양 KGC 인삼공사',
              shortName: 'KGC',
              shortNameKo: 'KGC',
              city: 'Anyang',
              cityKo: '안양',
              initials: 'KGC',
            },
          ],
        },
      );
    });

    test('a Fixture has every documented field and no other', async (context) => {
      const { url } = await startServer(context, FIXTURES);
      assert.deepEqual(await fetchJson(`${url}/fixtures?date=2025-10-18`), [
        {
          id: '20251018-jkj-samsung',
          date: '2025-10-18',
          tipoff: '2025-10-18T19:00:00+09:00',
          homeTeamId: 'jkj',
          awayTeamId: 'samsung',
          arenaId: 'anyang',
          arena: 'Anyang Jung Kwan Jang Arena',
          arenaKo: '안양 정관장 아레나',
          homeScore: 100,
          awayScore: 64,
          status: 'final',
          season: '2025-26',
          seasonStage: 'regular',
          quarter: null,
          gameClock: null,
          endedAt: null,
          reportedAt: null,
        },
      ]);
    });

    test('GET /fixtures?season= lists that season by tip-off', async (context) => {
      const { url } = await startServer(context, FIXTURES);
      assert.deepEqual(await fetchIds(`${url}/fixtures?season=2026-27`), [
        '20261231-lg-sk',
        '20261231-jkj-samsung',
        '20270201-jkj-samsung',
      ]);
    });

    test('GET /fixtures?date= lists that date by tip-off', async (context) => {
      const { url } = await startServer(context, FIXTURES);
      assert.deepEqual(await fetchIds(`${url}/fixtures?date=2026-12-31`), [
        '20261231-lg-sk',
        '20261231-jkj-samsung',
      ]);
    });

    for (const query of [
      'season=2011-12',
      'season=1999-00',
      'date=2026-12-30',
      'date=2012-01-01',
    ]) {
      test(`GET /fixtures?${query} without games is an empty list`, async (context) => {
        const { url } = await startServer(context, FIXTURES);
        assert.deepEqual(await fetchJson(`${url}/fixtures?${query}`), []);
      });
    }

    for (const query of INVALID_QUERIES) {
      test(`GET /fixtures?${query} is VALIDATION_FAILED`, async (context) => {
        const { url } = await startServer(context, []);
        assert.deepEqual(await readRefusal(await fetch(`${url}/fixtures?${query}`)), [
          400,
          'VALIDATION_FAILED',
        ]);
      });
    }

    test('an unknown route is NOT_FOUND', async (context) => {
      const { url } = await startServer(context, []);
      assert.deepEqual(await readRefusal(await fetch(`${url}/players`)), [404, 'NOT_FOUND']);
    });

    test('GET /seasons lists the newest season first', async (context) => {
      const { url } = await startServer(context, FIXTURES);
      const seasons = await fetchJson(`${url}/seasons`);
      assert.deepEqual(
        seasons.map(({ season }) => season),
        ['2026-27', '2025-26'],
      );
    });

    test('a corrected score changes updatedAt of its season only', async (context) => {
      const { url, setFixtures } = await startServer(context, FIXTURES);
      const previousSeasons = await fetchJson(`${url}/seasons`);
      await setFixtures(CORRECTED_FIXTURES);
      const seasons = await fetchJson(`${url}/seasons`);
      const changedSeasons = seasons.filter(
        ({ updatedAt }, index) => updatedAt !== previousSeasons[index].updatedAt,
      );
      assert.deepEqual(
        changedSeasons.map(({ season }) => season),
        ['2026-27'],
      );
    });

    test('X-Season-Updated-At equals updatedAt in GET /seasons', async (context) => {
      const { url } = await startServer(context, FIXTURES);
      const [{ updatedAt }] = await fetchJson(`${url}/seasons`);
      const { headers } = await fetch(`${url}/fixtures?season=2026-27`);
      assert.equal(headers.get('x-season-updated-at'), updatedAt);
    });

    test('a season without fixtures has no X-Season-Updated-At', async (context) => {
      const { url } = await startServer(context, FIXTURES);
      const { headers } = await fetch(`${url}/fixtures?season=2011-12`);
      assert.equal(headers.get('x-season-updated-at'), null);
    });

    for (const [title, fixtures, expectedStatus] of [
      ['an unchanged', FIXTURES, 304],
      ['a changed', CORRECTED_FIXTURES, 200],
    ]) {
      test(`If-None-Match for ${title} season gives ${expectedStatus}`, async (context) => {
        const { url, setFixtures } = await startServer(context, FIXTURES);
        const seasonUrl = `${url}/fixtures?season=2026-27`;
        const etag = (await fetch(seasonUrl)).headers.get('etag');
        await setFixtures(fixtures);
        const response = await fetch(seasonUrl, { headers: { 'if-none-match': etag } });
        assert.equal(response.status, expectedStatus);
      });
    }
  });
}
