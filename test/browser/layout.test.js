import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildFixture } from '../fakeServer/buildFixture.js';
import { pressButton } from './support/appActions.js';
import { registerHarness } from './support/registerHarness.js';
import { createTicket, MATCHUP } from './support/ticketActions.js';

// Each button opens a screen above its tab.
const BUTTON_NAMES_BY_TAB = {
  Home: [MATCHUP, 'Add game', 'Settings'],
  Records: ['Calendar'],
  Stats: ['See all', 'My form', 'Splits', 'Arena stamps', 'Badges'],
  Friends: [],
};

const findClippedTexts = (page) =>
  page
    .locator('div[dir="auto"]:visible')
    .evaluateAll((texts) =>
      texts
        .filter((text) => text.scrollWidth > text.clientWidth + 1)
        .map((text) => text.textContent),
    );

const findSmallButtons = (page) =>
  page
    .getByRole('button')
    .evaluateAll((buttons) =>
      buttons
        .filter((button) => Math.min(button.offsetWidth, button.offsetHeight) < 44)
        .map((button) => button.ariaLabel ?? button.textContent),
    );

describe('the main screens at 320 wide', async () => {
  const harness = await registerHarness({ fixtures: [buildFixture()] });

  /** Opens each screen, and resolves to everything that `findProblems(page)` returned. */
  const inspectScreens = async (findProblems) => {
    const page = await harness.openPage({ viewport: { width: 320, height: 640 } });
    await createTicket(page);
    await pressButton(page, 'Back');
    const problems = [];
    for (const [tabName, buttonNames] of Object.entries(BUTTON_NAMES_BY_TAB)) {
      await page.getByRole('tab', { name: tabName }).click();
      problems.push(...(await findProblems(page)));
      for (const name of buttonNames) {
        await page.getByRole('button', { name }).click();
        await page.getByRole('button', { name: 'Back', exact: true }).waitFor();
        problems.push(...(await findProblems(page)));
        await pressButton(page, 'Back');
      }
    }
    return problems;
  };

  test('no text is wider than its box', async () => {
    assert.deepEqual(await inspectScreens(findClippedTexts), []);
  });

  test('every button is at least 44 by 44', async () => {
    assert.deepEqual(await inspectScreens(findSmallButtons), []);
  });
});
