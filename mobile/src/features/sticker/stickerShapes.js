import { hasShape, isArrayOf, isString } from '../../utils/shape';

export const MAX_STICKER_COUNT = 20;
export const MIN_STICKER_SCALE = 0.3;
export const MAX_STICKER_SCALE = 3;

const isNumberBetween = (minimum, maximum) => (value) =>
  Number.isFinite(value) && value >= minimum && value <= maximum;

// `stickerKey` may be any string: a record can come from a version that has more stickers.
const isPlacement = hasShape({
  id: isString,
  stickerKey: isString,
  x: isNumberBetween(0, 1),
  y: isNumberBetween(0, 1),
  scale: isNumberBetween(MIN_STICKER_SCALE, MAX_STICKER_SCALE),
  rotation: Number.isFinite,
  z: Number.isInteger,
});

export const isPlacementList = (value) =>
  isArrayOf(isPlacement)(value) && value.length <= MAX_STICKER_COUNT;
