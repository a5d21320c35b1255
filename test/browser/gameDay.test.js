import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildFixture } from '../fakeServer/buildFixture.js';
import { completeSignIn } from './support/accountActions.js';
import { completeOnboarding, pressButton, waitForText } from './support/appActions.js';
import { registerHarness } from './support/registerHarness.js';

describe("the preview's scripted game", async () => {
  const harness = await registerHarness({
    dateTime: '2027-01-08T12:00:00+09:00',
    fixtures: [buildFixture({ date: '2027-01-08', status: 'scheduled' })],
  });

  /** Turns both switches on, logs today's game and starts a scripted win. */
  const startScriptedWin = async () => {
    const page = await harness.openPage({ viewport: { width: 1280, height: 900 } });
    const app = page.frameLocator('iframe');
    await completeOnboarding(app, 'Anyang');
    await pressButton(app, 'Settings');
    await app.getByRole('switch', { name: 'Live score' }).click();
    await completeSignIn(app, harness, 'ara@example.com');
    await app.getByRole('switch', { name: 'Result notifications' }).click();
    await pressButton(app, 'Back');
    await pressButton(app, "I'm at this game");
    await pressButton(page, 'Play a win');
    await waitForText(app, 'LIVE');
    return { page, app, lockScreenScore: page.getByRole('figure', { name: 'Live score' }) };
  };

  test('ends in a notification that opens the ticket', async () => {
    const { page, app, lockScreenScore } = await startScriptedWin();

    await pressButton(page, 'Skip to the buzzer');
    await page.getByRole('button', { name: 'Jung Kwan Jang won!' }).click();

    await app.getByRole('heading', { name: 'Ticket', exact: true }).waitFor();
    assert.equal(await lockScreenScore.count(), 0);
  });

  test('leaves no result after the next refresh', async () => {
    const { page, app } = await startScriptedWin();
    await pressButton(page, 'Skip to the buzzer');
    await waitForText(app, '100.0%');

    await pressButton(page, 'Run the background refresh');

    await waitForText(app, '—');
    assert.equal(await app.getByText('91', { exact: true }).count(), 0);
  });

  test('can turn stale on Home and on the lock screen', async () => {
    const { page, app, lockScreenScore } = await startScriptedWin();

    await page.getByRole('switch', { name: 'No report for 10 minutes' }).click();

    await waitForText(lockScreenScore, 'stale');
    assert.equal(await app.getByText('stale', { exact: true }).count(), 1);
  });

  test('leaves the lock screen after Stop', async () => {
    const { page, app, lockScreenScore } = await startScriptedWin();

    await pressButton(page, 'Stop');

    await waitForText(app, 'Show on lock screen');
    assert.equal(await lockScreenScore.count(), 0);
  });
});
