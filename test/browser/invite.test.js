import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildFixture } from '../fakeServer/buildFixture.js';
import { agreeToRanking, completeSignIn, openFriendsTab } from './support/accountActions.js';
import {
  completeOnboarding,
  openGameForm,
  pressButton,
  saveGame,
  waitForText,
} from './support/appActions.js';
import { registerHarness } from './support/registerHarness.js';

const FIXTURES = [
  buildFixture(),
  buildFixture({ date: '2027-01-10', awayTeamId: 'db', status: 'scheduled' }),
];
const SENDER_NICKNAME = '<b>"x"</b>';

const readRankingLabels = async (page) => {
  const rows = page.getByLabel(/^(Rank \d|Not ranked yet),/);
  await rows.nth(1).waitFor();
  return rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
};

describe('two users against the real backend, PostgreSQL and SMTP', async () => {
  const harness = await registerHarness({ fixtures: FIXTURES });

  const openPageWithOneWin = async () => {
    const page = await harness.openPage();
    await completeOnboarding(page, 'Anyang');
    await openGameForm(page, { date: '2026-12-31', matchup: 'Jung Kwan Jang vs Samsung' });
    await saveGame(page);
    await pressButton(page, 'Back');
    return page;
  };

  const createInviteUrl = async (page) => {
    await openFriendsTab(page);
    await pressButton(page, 'Sign in to compete');
    await completeSignIn(page, harness, 'sender@example.com');
    await pressButton(page, 'Invite to a game');
    await agreeToRanking(page, SENDER_NICKNAME);
    await page.getByRole('button', { name: 'Jung Kwan Jang vs DB, Sun, Jan 10' }).click();
    return page.getByText('/invite/').innerText();
  };

  test('a new user opens an invite, signs in and accepts, and both rankings list each other', async () => {
    const senderPage = await openPageWithOneWin();
    const inviteUrl = await createInviteUrl(senderPage);
    const recipientPage = await harness.openPage();

    await recipientPage.goto(inviteUrl);
    await recipientPage.getByRole('radio', { name: 'Wonju' }).click();
    await pressButton(recipientPage, 'Get started');
    await waitForText(recipientPage, '<b>"x"</b> invited you to a game');
    await pressButton(recipientPage, 'Accept');
    await completeSignIn(recipientPage, harness, 'recipient@example.com');
    await agreeToRanking(recipientPage, '보미');

    assert.deepEqual(await readRankingLabels(recipientPage), [
      'Rank 1, <b>"x"</b>, 100.0%, 1–0',
      'Not ranked yet, 보미, You, —, 0–0',
    ]);
    await senderPage.reload();
    await openFriendsTab(senderPage);
    assert.deepEqual(await readRankingLabels(senderPage), [
      'Rank 1, <b>"x"</b>, You, 100.0%, 1–0',
      'Not ranked yet, 보미, —, 0–0',
    ]);
  });
});
