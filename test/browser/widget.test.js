import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildFixture } from '../fakeServer/buildFixture.js';
import { completeOnboarding, waitForText } from './support/appActions.js';
import { registerHarness } from './support/registerHarness.js';

describe("the preview's widget", async () => {
  const harness = await registerHarness({
    dateTime: '2027-01-08T22:00:00+09:00',
    fixtures: [buildFixture({ date: '2027-01-08' })],
  });

  test('shows "WIN!" and the score on a win day', async () => {
    const page = await harness.openPage({ viewport: { width: 1280, height: 900 } });
    const widget = page.getByRole('figure', { name: 'Small widget' });

    await completeOnboarding(page.frameLocator('iframe'), 'Anyang');
    await waitForText(widget, 'WIN!');

    assert.match(await widget.innerText(), /100 : 64/);
  });
});
