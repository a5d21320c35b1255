import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { buildFixture } from '../fakeServer/buildFixture.js';
import { pressButton, waitForText } from './support/appActions.js';
import { registerHarness } from './support/registerHarness.js';
import {
  createTicket,
  MATCHUP,
  measureSticker,
  performTouch,
  startTouch,
} from './support/ticketActions.js';

// The width of a square sticker at scale 1, as a fraction of the card.
const BASE_WIDTH = 84 / 360;

const assertNear = (actual, expected, tolerance) =>
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `expected ${expected} ± ${tolerance}, received ${actual}`,
  );

const offsetPoint = ({ x, y }, distance, degrees) => ({
  x: x + distance * Math.cos((degrees * Math.PI) / 180),
  y: y + distance * Math.sin((degrees * Math.PI) / 180),
});

const measureBall = (page) => measureSticker(page, 'Basketball');

const placeBall = async (page) => {
  await createTicket(page);
  await pressButton(page, 'Decorate');
  await page.getByRole('radio', { name: 'Hoops' }).click();
  await pressButton(page, 'Add sticker: Basketball');
  return measureBall(page);
};

/** Moves 80 pixels down, spreads two fingers from 70 to 220 pixels and turns them by 60 degrees. */
const performTwoFingerTouch = (page, center) =>
  performTouch(page, (progress) =>
    [180, 0].map((degrees) =>
      offsetPoint(
        offsetPoint(center, 80 * progress, 90),
        35 + 75 * progress,
        degrees + 60 * progress,
      ),
    ),
  );

describe('decorating a ticket by touch', async () => {
  const harness = await registerHarness({ fixtures: [buildFixture()] });

  const openEditorWithBall = async () => {
    const page = await harness.openPage({ hasTouch: true, reducedMotion: 'reduce' });
    return { page, initial: await placeBall(page) };
  };

  test('two fingers move, scale and rotate a sticker at once', async () => {
    const { page, initial } = await openEditorWithBall();

    await performTwoFingerTouch(page, initial.center);

    // Each gesture loses its activation threshold, which is 45 pixels for a pinch in a browser.
    const { center, width, degrees } = await measureBall(page);
    assertNear(center.y - initial.center.y, 76, 6);
    assertNear(width / BASE_WIDTH, 1.85, 0.15);
    assertNear(degrees, 55, 6);
  });

  test('a sticker is at the same coordinates after a reload at another width', async () => {
    const { page, initial } = await openEditorWithBall();
    await performTwoFingerTouch(page, initial.center);
    const edited = await measureBall(page);
    await pressButton(page, 'Done');
    await waitForText(page, 'Save to photos');

    await page.setViewportSize({ width: 320, height: 640 });
    await page.reload();
    await page.getByRole('button', { name: MATCHUP }).click();

    const reloaded = await measureBall(page);
    assert.notEqual(edited.y, initial.y);
    for (const field of ['x', 'y', 'width', 'degrees']) {
      assertNear(reloaded[field], edited[field], 0.001);
    }
  });

  test('one Undo reverts a whole two-finger touch', async () => {
    const { page, initial } = await openEditorWithBall();
    await performTwoFingerTouch(page, initial.center);

    await pressButton(page, 'Undo');

    assert.deepEqual(await measureBall(page), initial);
  });

  test('the corner handle scales and rotates with one finger', async () => {
    const { page, initial } = await openEditorWithBall();
    const handleDistance = (initial.width * initial.cardWidth) / Math.SQRT2;

    await performTouch(page, (progress) => [
      offsetPoint(initial.center, handleDistance * (1 + progress), 45 + 90 * progress),
    ]);

    const { width, degrees } = await measureBall(page);
    assertNear(width / BASE_WIDTH, 2, 0.05);
    assertNear(degrees, 90, 2);
  });

  test('a sticker dragged off the card stops at its edge', async () => {
    const { page, initial } = await openEditorWithBall();

    await performTouch(page, (progress) => [offsetPoint(initial.center, 190 * progress, 180)]);

    assertNear((await measureBall(page)).x, BASE_WIDTH / 2, 0.001);
  });

  test('a tap beside a sticker deselects it, and a tap on it selects it', async () => {
    const { page, initial } = await openEditorWithBall();
    const { x, y } = initial.center;

    await page.touchscreen.tap(x, y + 150);
    await page.getByRole('button', { name: 'Delete sticker', disabled: true }).waitFor();
    await page.touchscreen.tap(x, y);
    await pressButton(page, 'Delete sticker');

    assert.equal(await page.getByRole('img', { name: 'Sticker: Basketball' }).count(), 0);
  });

  test('React commits nothing while a sticker is dragged', async () => {
    const page = await harness.openPage({ hasTouch: true, reducedMotion: 'reduce' });
    // React reports each commit to the hook of its developer tools.
    await page.addInitScript(() => {
      window.commitCount = 0;
      window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: () => (window.commitCount += 1),
      };
    });
    await page.reload();
    const initial = await placeBall(page);
    const initialCommitCount = await page.evaluate(() => window.commitCount);

    await startTouch(page, (progress) => [offsetPoint(initial.center, 100 * progress, 90)]);

    assertNear((await measureBall(page)).center.y - initial.center.y, 96, 6);
    assert.notEqual(initialCommitCount, 0);
    assert.equal(await page.evaluate(() => window.commitCount), initialCommitCount);
  });
});
