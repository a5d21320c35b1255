import fc from 'fast-check';
import {
  listStickerKeys,
  STICKER_GROUPS,
} from '../../../../mobile/src/features/sticker/stickerCatalog';
import {
  calculateHandleTransform,
  constrainTransform,
  createBox,
  findBoxAt,
  getHandlePoint,
  isOnHandle,
} from '../../../../mobile/src/features/sticker/stickerGeometry';

const MINIMUM_SIDE = 44;

// Centred on (180, 270).
const buildBox = (overrides) => ({
  id: 'back',
  x: 0.5,
  y: 0.5,
  scale: 1,
  rotation: 0,
  size: { width: 108, height: 54 },
  ...overrides,
});

const listCorners = ({ x, y, scale, rotation }, { width, height }) =>
  [
    [-1, -1],
    [-1, 1],
    [1, -1],
    [1, 1],
  ].map(([signX, signY]) => {
    const angle = Math.atan2(signY * height, signX * width) + rotation;
    const distance = (scale * Math.hypot(width, height)) / 2;
    return { x: x * 360 + distance * Math.cos(angle), y: y * 540 + distance * Math.sin(angle) };
  });

test.each([
  [0.1, 0.3],
  [1.5, 1.5],
  [8, 3],
])('constrainTransform turns scale %d into %d', (scale, expectedScale) => {
  expect(constrainTransform(buildBox({ scale })).scale).toBe(expectedScale);
});

test('constrainTransform stops a sticker where its edges meet the card edges', () => {
  expect(constrainTransform(buildBox({ x: -2, y: 2 }))).toMatchObject({ x: 0.15, y: 0.95 });
});

test('constrainTransform keeps every corner of every sticker on the card', () => {
  const number = fc.double({ min: -7, max: 7, noNaN: true });
  const stickerKey = fc.constantFrom(...STICKER_GROUPS.flatMap(listStickerKeys));
  const placements = fc.record({
    stickerKey,
    x: number,
    y: number,
    scale: number,
    rotation: number,
  });

  fc.assert(
    fc.property(placements, (placement) => {
      const box = createBox(placement);
      for (const corner of listCorners(constrainTransform(box), box.size)) {
        expect(Math.abs(corner.x - 180)).toBeLessThan(180.001);
        expect(Math.abs(corner.y - 270)).toBeLessThan(270.001);
      }
    }),
    { numRuns: 1000 },
  );
});

test('findBoxAt returns the front one of two overlapping stickers', () => {
  const boxes = [buildBox(), buildBox({ id: 'front' })];

  expect(findBoxAt(boxes, { x: 180, y: 270 }, MINIMUM_SIDE).id).toBe('front');
});

test('findBoxAt follows the rotation', () => {
  const boxes = [buildBox({ rotation: Math.PI / 4 })];

  expect(findBoxAt(boxes, { x: 215, y: 305 }, MINIMUM_SIDE).id).toBe('back');
  expect(findBoxAt(boxes, { x: 215, y: 235 }, MINIMUM_SIDE)).toBeUndefined();
});

test('findBoxAt gives the smallest sticker a full touch target', () => {
  expect(findBoxAt([buildBox({ scale: 0.3 })], { x: 180, y: 291 }, MINIMUM_SIDE).id).toBe('back');
});

test('getHandlePoint keeps the handle of a small sticker in the corner on the card', () => {
  const box = buildBox({ x: 0.95, y: 0.98, scale: 0.3 });

  expect(getHandlePoint(box, MINIMUM_SIDE)).toEqual({ x: 360, y: 540 });
});

test('isOnHandle leaves the centre of a small sticker in the corner for moving it', () => {
  const box = buildBox({ x: 0.96, y: 0.98, scale: 0.3 });

  expect(isOnHandle(box, { x: 346, y: 530 }, MINIMUM_SIDE)).toBe(false);
});

test('calculateHandleTransform doubles the scale at twice the distance from the centre', () => {
  const transform = calculateHandleTransform(buildBox(), { x: 230, y: 270 }, { x: 280, y: 270 });

  expect(transform).toEqual({ scale: 2, rotation: 0 });
});

test('calculateHandleTransform rotates by the angle around the centre', () => {
  const transform = calculateHandleTransform(buildBox(), { x: 230, y: 270 }, { x: 180, y: 320 });

  expect(transform).toEqual({ scale: 1, rotation: Math.PI / 2 });
});
