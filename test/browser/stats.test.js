import assert from 'node:assert/strict';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { completeOnboarding, pressButton, waitForText } from './support/appActions.js';
import { registerHarness } from './support/registerHarness.js';

const { KBL_RECORDS_DIR } = process.env;
const SUITE_OPTIONS = { skip: !KBL_RECORDS_DIR && 'KBL_RECORDS_DIR is not set' };
const SPLIT_TITLES = ['Home and away', 'By opponent', 'By arena', 'By weekday'];
const TOTALS_PATTERN = /, (\d+)–(\d+), [\d.]+%$/;

const logRegularSeason = async (page) => {
  await completeOnboarding(page, 'Seoul SK');
  await pressButton(page, 'Add several games');
  await page.getByRole('radio', { name: '2024-25' }).click();
  await page.getByRole('checkbox', { name: 'Finals' }).first().waitFor();
  const rows = page
    .getByRole('checkbox', { name: /WIN|LOSS/ })
    .filter({ hasNotText: /Playoffs|Finals/ });
  for (const row of await rows.all()) {
    await row.click();
  }
  await pressButton(page, 'Save 54 games');
  await waitForText(page, '54 tickets saved.');
};

const readRowLabels = async (container) => {
  const rows = container.getByLabel(TOTALS_PATTERN).filter({ visible: true });
  await rows.first().waitFor();
  return rows.evaluateAll((elements) => elements.map((element) => element.ariaLabel));
};

const sumTotals = (rowLabels) => {
  const totals = { wins: 0, losses: 0 };
  for (const [, wins, losses] of rowLabels.map((label) => label.match(TOTALS_PATTERN))) {
    totals.wins += Number(wins);
    totals.losses += Number(losses);
  }
  return totals;
};

describe("SK's whole 2024-25 regular season on the real records", SUITE_OPTIONS, async () => {
  const harness = await registerHarness({ fixturePaths: [join(KBL_RECORDS_DIR, 'seasons')] });

  const openStatsScreen = async (title) => {
    const page = await harness.openPage();
    await logRegularSeason(page);
    await page.getByRole('tab', { name: 'Stats' }).click();
    await page.getByRole('button', { name: title }).click();
    await page.getByRole('heading', { name: title }).waitFor();
    return page;
  };

  test("my 41-13 and 75.9% equal the team's regular-season rate", async () => {
    const page = await openStatsScreen('My form');

    assert.deepEqual(await readRowLabels(page), [
      'With me there, 41–13, 75.9%',
      'Seoul SK, 41–13, 75.9%',
    ]);
  });

  test('every split sums to 41-13', async () => {
    const page = await openStatsScreen('Splits');

    for (const title of SPLIT_TITLES) {
      const rowLabels = await readRowLabels(page.getByRole('group', { name: title }));
      assert.deepEqual(sumTotals(rowLabels), { wins: 41, losses: 13 }, title);
    }
  });
});
