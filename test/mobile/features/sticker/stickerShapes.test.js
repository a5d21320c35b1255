import { isPlacementList } from '../../../../mobile/src/features/sticker/stickerShapes';
import { buildPlacement } from '../../support/ticketActions';

test.each([
  { x: -0.1 },
  { y: 1.1 },
  { scale: 0.29 },
  { scale: 3.01 },
  { rotation: null },
  { z: 0.5 },
  { stickerKey: 7 },
])('isPlacementList refuses %j', (overrides) => {
  expect(isPlacementList([buildPlacement(overrides)])).toBe(false);
});

test.each([
  [20, true],
  [21, false],
])('isPlacementList of %d placements is %s', (length, expected) => {
  const placements = Array.from({ length }, (_, z) => buildPlacement({ id: `placement-${z}`, z }));

  expect(isPlacementList(placements)).toBe(expected);
});
