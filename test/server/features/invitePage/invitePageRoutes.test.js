import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { buildFixture } from '../../../fakeServer/buildFixture.js';
import { registerTestServer } from '../../support/registerTestServer.js';
import { sendRequest } from '../../support/sendRequest.js';
import { startTcpProxy } from '../../support/startTcpProxy.js';
import { advanceDatabaseTime } from '../../support/testDatabase.js';
import { putFixtures, startTestServer } from '../../support/testServer.js';
import { createInviteToken, createRankedUser } from '../../support/testUsers.js';

const FIXTURE = buildFixture({ status: 'scheduled' });

const { server, database, databaseUrl } = await registerTestServer({
  fixtures: [FIXTURE],
  environment: { APP_STORE_URL: 'https://store.test/buzzerlog' },
});
let token;

beforeEach(async () => {
  token = await createInviteToken(server, await createRankedUser(database), FIXTURE.id);
});

const fetchPage = async ({ acceptLanguage = 'en-US', query = '', url = server.url } = {}) => {
  const response = await fetch(`${url}/invite/${token}${query}`, {
    headers: { 'accept-language': acceptLanguage },
  });
  const html = await response.text();
  return { status: response.status, html, headline: /<h1>(.*)<\/h1>/.exec(html)[1] };
};

const readMetaContent = (html, property) =>
  new RegExp(`property="${property}" content="([^"]*)"`).exec(html)[1];

const fetchRefusal = async (url) => {
  const englishPage = await fetchPage({ url });
  const koreanPage = await fetchPage({ url, acceptLanguage: 'ko' });
  return [englishPage.status, englishPage.headline, koreanPage.headline];
};

for (const [options, expectedHeadline] of [
  [{ acceptLanguage: 'en-US,ko;q=0.5' }, 'Mina invited you to a game'],
  [{ acceptLanguage: 'ko-KR,en;q=0.5' }, 'Mina 님이 같이 직관 가자고 해요'],
  [{ acceptLanguage: '*' }, 'Mina 님이 같이 직관 가자고 해요'],
  [{ acceptLanguage: 'ja' }, 'Mina invited you to a game'],
  [{ acceptLanguage: 'ko', query: '?lang=en' }, 'Mina invited you to a game'],
]) {
  test(`${JSON.stringify(options)} gives the headline "${expectedHeadline}"`, async () => {
    assert.equal((await fetchPage(options)).headline, expectedHeadline);
  });
}

for (const [acceptLanguage, expectedSummary] of [
  ['en', 'Anyang Jung Kwan Jang Red Boosters vs Seoul Samsung Thunders · Thu, Dec 31 · 19:00'],
  ['ko', '안양 정관장 레드부스터스 vs 서울 삼성 썬더스 · 12월 31일 (목) 19:00'],
]) {
  test(`the link preview describes the game in ${acceptLanguage}`, async () => {
    const { html } = await fetchPage({ acceptLanguage });
    assert.equal(readMetaContent(html, 'og:description'), expectedSummary);
  });
}

test('the image of the link preview is served under PUBLIC_URL', async () => {
  const { origin, pathname } = new URL(readMetaContent((await fetchPage()).html, 'og:image'));
  const { headers } = await fetch(server.url + pathname, { method: 'HEAD' });
  assert.deepEqual([origin, headers.get('content-type')], ['https://buzzerlog.test', 'image/png']);
});

test('the button opens the invite in the app', async () => {
  assert.ok((await fetchPage()).html.includes(`href="buzzerlog://invite/${token}">Open in app<`));
});

test('only a configured store is linked', async () => {
  const { html } = await fetchPage();
  assert.ok(html.includes('href="https://store.test/buzzerlog">App Store<'));
  assert.doesNotMatch(html, /Google Play/);
});

test('a postponed game is marked', async () => {
  await putFixtures(server.url, [{ ...FIXTURE, status: 'postponed' }]);
  assert.match((await fetchPage()).html, />Postponed</);
});

test('markup in a nickname stays text in the page and its link preview', async () => {
  const sender = await createRankedUser(database, { nickname: '<b>"x"</b>' });
  token = await createInviteToken(server, sender);
  const { html, headline } = await fetchPage();
  assert.equal(headline, '&lt;b&gt;&quot;x&quot;&lt;/b&gt; wants to be friends');
  assert.equal(readMetaContent(html, 'og:title'), headline);
  assert.doesNotMatch(html, /<b>/);
});

test('an unknown link has a message', async () => {
  token = 'abc';
  assert.deepEqual(await fetchRefusal(), [
    404,
    'This invite doesn&#39;t exist.',
    '찾을 수 없는 초대예요',
  ]);
});

test('a used link has a message', async () => {
  const user = await createRankedUser(database);
  await sendRequest(server, `POST /invites/${token}/accept`, { user });
  assert.deepEqual(await fetchRefusal(), [
    410,
    'Invite link already used.',
    '이미 사용된 링크예요',
  ]);
});

test('an expired link has a message', async () => {
  await advanceDatabaseTime(database, '168 hours');
  assert.deepEqual(await fetchRefusal(), [410, 'This link has expired.', '기간이 지난 링크예요']);
});

test('a database outage has a message', async (context) => {
  const proxy = await startTcpProxy(context, databaseUrl);
  proxy.setMode('reset');
  const { url } = await startTestServer(context, proxy.url);
  assert.deepEqual(await fetchRefusal(url), [
    503,
    'Couldn&#39;t open the invite.',
    '초대장을 열지 못했어요',
  ]);
});
