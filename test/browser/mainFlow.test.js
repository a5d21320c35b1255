import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildFixture } from '../fakeServer/buildFixture.js';
import {
  addCompanion,
  addFood,
  addPhoto,
  completeOnboarding,
  openGameForm,
  pressButton,
  saveGame,
  waitForText,
} from './support/appActions.js';
import { registerHarness } from './support/registerHarness.js';

const FIXTURE = buildFixture({
  date: '2026-12-31',
  homeTeamId: 'jkj',
  awayTeamId: 'samsung',
  homeScore: 100,
  awayScore: 64,
});
const MATCHUP = 'Jung Kwan Jang vs Samsung';
const TICKET_PATTERN = /100 : 64.*Dec 31, 2026.*With Mina.*Ate tteokbokki.*WIN/s;

const readTicket = async (page) => {
  await waitForText(page, 'No. 001');
  return page.locator('body').ariaSnapshot();
};

const readWinRate = (page) => page.getByRole('button', { name: 'My win rate' }).innerText();

const openTicket = (page) => page.getByRole('button', { name: MATCHUP }).click();

describe('logging a game against the real backend', async () => {
  const harness = await registerHarness({ fixtures: [FIXTURE] });

  const fillGameForm = async (pageOptions) => {
    const page = await harness.openPage(pageOptions);
    await completeOnboarding(page, 'Anyang');
    await openGameForm(page, { date: '2026-12-31', matchup: MATCHUP });
    await addCompanion(page, 'Mina');
    await addFood(page, 'tteokbokki');
    return page;
  };

  test('saving a win shows a WIN ticket with the official score', async () => {
    const page = await fillGameForm();
    await saveGame(page);

    assert.match(await readTicket(page), TICKET_PATTERN);
  });

  test('Home shows 100.0% after one win', async () => {
    const page = await fillGameForm();
    await saveGame(page);
    await pressButton(page, 'Back');

    assert.match(await readWinRate(page), /100\.0%/);
  });

  test('the win rate and the ticket persist after a reload', async () => {
    const page = await fillGameForm();
    await saveGame(page);
    await page.reload();

    assert.match(await readWinRate(page), /100\.0%/);
    await openTicket(page);
    assert.match(await readTicket(page), TICKET_PATTERN);
  });

  test('a photo persists after a reload', async () => {
    const page = await fillGameForm();
    const buffer = await page.screenshot({ clip: { x: 0, y: 0, width: 48, height: 32 } });
    await addPhoto(page, { name: 'court.png', mimeType: 'image/png', buffer });
    await saveGame(page);
    await page.reload();
    await openTicket(page);

    const photoSize = await page
      .getByRole('img', { name: 'Ticket photo' })
      .evaluate(async (image) => {
        await image.decode();
        return [image.naturalWidth, image.naturalHeight];
      });
    assert.deepEqual(photoSize, [48, 32]);
  });

  test('a ticket in Los Angeles shows the tip-off in Korean time', async () => {
    const page = await fillGameForm({ timezoneId: 'America/Los_Angeles' });
    await saveGame(page);

    assert.match(await readTicket(page), /Thu, Dec 31, 2026 · 19:00/);
  });
});
