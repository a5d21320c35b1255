import { addPhoto, completeOnboarding, openGameForm, saveGame } from './appActions.js';

export const MATCHUP = 'Jung Kwan Jang vs Samsung';

const TOUCH_STEP_COUNT = 40;

/** Logs the default test fixture, with `photo` if given, and ends on its ticket. */
export const createTicket = async (page, photo) => {
  await completeOnboarding(page, 'Anyang');
  await openGameForm(page, { date: '2026-12-31', matchup: MATCHUP });
  if (photo) {
    await addPhoto(page, photo);
  }
  await saveGame(page);
};

/**
 * Puts fingers down one after the other, and moves them through `getPoints(progress)` from 0 to 1.
 * Resolves to a function that lifts them.
 */
export const startTouch = async (page, getPoints) => {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, points) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });

  const startPoints = getPoints(0);
  for (let count = 1; count <= startPoints.length; count += 1) {
    await dispatchTouch('touchStart', startPoints.slice(0, count));
  }
  for (let step = 1; step <= TOUCH_STEP_COUNT; step += 1) {
    await dispatchTouch('touchMove', getPoints(step / TOUCH_STEP_COUNT));
  }
  return () => dispatchTouch('touchEnd', []);
};

export const performTouch = async (page, getPoints) => {
  const endTouch = await startTouch(page, getPoints);
  await endTouch();
};

/** Returns a drawn sticker's page `center`, its `degrees`, and `x`, `y` and `width` as fractions of the card. */
export const measureSticker = (page, name) =>
  page.getByRole('img', { name: `Sticker: ${name}` }).evaluate(async (sticker) => {
    // An animated style is applied in the frame after its event.
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const card = sticker.closest('[data-testid="ticket-card"]').getBoundingClientRect();
    const bounds = sticker.getBoundingClientRect();
    const center = { x: bounds.x + bounds.width / 2, y: bounds.y + bounds.height / 2 };
    const { transform, width } = getComputedStyle(sticker);
    const { a, b } = new DOMMatrix(transform);
    return {
      center,
      x: (center.x - card.x) / card.width,
      y: (center.y - card.y) / card.height,
      width: (parseFloat(width) * Math.hypot(a, b)) / card.width,
      degrees: (Math.atan2(b, a) * 180) / Math.PI,
      cardWidth: card.width,
    };
  });
